import time
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime

import pytest
from django.db import connection

from leemark.accounts.models import User
from leemark.revisions.models import RevisionCounter
from leemark.revisions.services import open_revision_log
from tests.accounts.factories import UserFactory
from tests.accounts.sign_in import EMAIL, get_other_code, get_profile, request_code
from tests.clients import create_api_client
from tests.logbook.factories import CatchFactory


@pytest.fixture
def device_user(db):
    return UserFactory(email=None)


@pytest.fixture
def email_user(db):
    return UserFactory(email=EMAIL)


def add_email(user, code, *, confirm_merge=False):
    body = {"email": EMAIL, "code": code, "confirmMerge": confirm_merge}
    return create_api_client(user).post("/me/email", body)


def test_unused_email_is_added_to_the_same_account(device_user):
    profile = add_email(device_user, request_code()).json()["user"]

    assert (profile["id"], profile["email"]) == (str(device_user.id), EMAIL)


def test_merge_requires_confirmation(device_user, email_user):
    response = add_email(device_user, request_code())

    assert response.json()["code"] == "merge_confirmation_required"
    assert User.objects.count() == 2


def test_incorrect_code_does_not_reveal_that_the_account_exists(device_user, email_user):
    response = add_email(device_user, get_other_code(request_code()))

    assert response.json()["code"] == "code_incorrect"


def test_confirmation_reuses_the_code_and_signs_in_to_the_email_account(device_user, email_user):
    code = request_code()
    add_email(device_user, code)

    credentials = add_email(device_user, code, confirm_merge=True).json()

    assert get_profile(credentials["access"]).json()["id"] == str(email_user.id)
    assert User.objects.get() == email_user


def test_merge_moves_the_logbook(device_user, email_user):
    catch = CatchFactory(user=device_user, session__user=device_user)

    add_email(device_user, request_code(), confirm_merge=True)

    catch.refresh_from_db()
    assert (catch.user, catch.session.user) == (email_user, email_user)


def test_merge_keeps_pro_and_the_used_trial(email_user):
    pro_until = datetime(2100, 1, 1, tzinfo=UTC)
    device_user = UserFactory(email=None, pro_until=pro_until, trial_used=True)

    add_email(device_user, request_code(), confirm_merge=True)

    email_user.refresh_from_db()
    assert (email_user.pro_until, email_user.trial_used) == (pro_until, True)


def test_two_email_accounts_never_merge(user, email_user):
    response = add_email(user, request_code(), confirm_merge=True)

    assert response.json()["code"] == "email_already_set"
    assert User.objects.count() == 2


def wait_until_a_query_is_blocked():
    deadline = time.monotonic() + 30
    with connection.cursor() as cursor:
        while time.monotonic() < deadline:
            cursor.execute(
                "SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
            )
            if cursor.fetchone():
                return
            time.sleep(0.01)
    raise TimeoutError("No query waited for a lock of this connection within 30 s.")


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("syncing_account", ["device_user", "email_user"])
def test_merge_waits_for_a_sync_in_progress(request, device_user, email_user, syncing_account):
    syncing_user, code = request.getfixturevalue(syncing_account), request_code()
    RevisionCounter.objects.create(user=syncing_user)

    def confirm_merge():
        try:
            return add_email(device_user, code, confirm_merge=True)
        finally:
            connection.close()

    with ThreadPoolExecutor() as executor, open_revision_log(syncing_user):
        catch = CatchFactory(user=syncing_user)
        merge = executor.submit(confirm_merge)
        wait_until_a_query_is_blocked()

    assert merge.result().status_code == 200
    assert email_user.catches.get() == catch
