from datetime import timedelta

import pytest

from leemark.accounts.models import RefreshToken, SignInCode, User
from leemark.accounts.tasks import delete_expired_credentials
from tests.accounts.sign_in import (
    create_device_account,
    get_profile,
    refresh_token,
    request_code,
    verify_code,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def credentials(time_machine):
    time_machine.move_to("2027-05-17T06:00:00Z", tick=False)
    return create_device_account()


def test_access_token_expires_after_fifteen_minutes(credentials, time_machine):
    time_machine.shift(timedelta(minutes=15))

    assert get_profile(credentials["access"]).status_code == 401


def test_refresh_can_be_retried(credentials):
    refresh_token(credentials["refresh"])

    access = refresh_token(credentials["refresh"]).json()["access"]

    assert get_profile(access).json()["id"] == credentials["user"]["id"]


def test_refresh_token_expires_after_180_days(credentials, time_machine):
    time_machine.shift(timedelta(days=180))

    response = refresh_token(credentials["refresh"])

    assert (response.status_code, response.json()["code"]) == (401, "refresh_token_invalid")


def test_use_restarts_the_lifetime(credentials, time_machine):
    time_machine.shift(timedelta(days=179))
    refresh_token(credentials["refresh"])
    time_machine.shift(timedelta(days=179))

    assert refresh_token(credentials["refresh"]).status_code == 200


def test_disabled_account_cannot_refresh(credentials):
    User.objects.update(is_active=False)

    assert refresh_token(credentials["refresh"]).status_code == 401


def test_sign_out_revokes_only_that_device(anonymous_client):
    tokens = [verify_code(request_code()).json()["refresh"] for _ in range(2)]

    anonymous_client.post("/auth/sign-out", {"refresh": tokens[0]})

    assert [refresh_token(token).status_code for token in tokens] == [401, 200]


def test_cleanup_deletes_only_expired_credentials(credentials, time_machine):
    request_code("old@example.com")
    time_machine.shift(timedelta(days=180))
    current_user_id = verify_code(request_code()).json()["user"]["id"]

    delete_expired_credentials()

    assert str(RefreshToken.objects.get().user_id) == current_user_id
    assert SignInCode.objects.get().email == "angler@example.com"
