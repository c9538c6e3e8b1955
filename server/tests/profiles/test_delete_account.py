import pytest
from django.apps import apps
from django.contrib.auth.models import Permission
from django.contrib.contenttypes.models import ContentType
from django.db import connection, models
from django.test.utils import CaptureQueriesContext

from leemark.accounts.models import SignInCode, User
from leemark.profiles.services import delete_account
from tests.accounts.factories import UserFactory
from tests.accounts.sign_in import get_profile, refresh_token, request_code, verify_code
from tests.logbook.factories import CatchFactory
from tests.profiles.account_data import create_account_data

USER_RELATIONS = [
    field
    for model in apps.get_models(include_auto_created=True)
    for field in model._meta.concrete_fields
    if field.related_model is User
]


def find_dependent_models(target=User):
    """Return Leemark's models whose rows belong to `target`, directly or through another model."""
    direct_models = {
        model
        for model in apps.get_models()
        for field in model._meta.concrete_fields
        if field.related_model is target and model.__module__.startswith("leemark.")
    } - {target}
    return direct_models.union(*map(find_dependent_models, direct_models))


@pytest.mark.parametrize("field", USER_RELATIONS, ids=str)
def test_every_relation_to_user_cascades(field):
    assert field.remote_field.on_delete is models.CASCADE


def test_fixture_has_a_row_in_every_model_that_refers_to_a_user(user):
    create_account_data(user)

    assert {model for model in find_dependent_models() if not model._base_manager.exists()} == set()


def test_no_row_or_file_remains(api_client, user, settings, django_capture_on_commit_callbacks):
    other_user, area = create_account_data(user)

    with django_capture_on_commit_callbacks(execute=True):
        api_client.delete("/me")

    remaining_rows = {
        row
        for model in apps.get_models(include_auto_created=True)
        if model not in (ContentType, Permission)
        for row in model._base_manager.all()
    }
    assert remaining_rows == {other_user, area}
    assert [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()] == []


def test_tokens_are_refused(api_client, user):
    credentials = verify_code(request_code(user.email), user.email).json()

    api_client.delete("/me")

    assert get_profile(credentials["access"]).status_code == 401
    assert refresh_token(credentials["refresh"]).status_code == 401


def test_other_accounts_are_kept(api_client):
    catch = CatchFactory()

    api_client.delete("/me")

    assert catch.user.catches.get() == catch


def test_admin_site_deletes_an_account(client, user):
    request_code(user.email)
    client.force_login(UserFactory(is_staff=True, is_superuser=True))

    client.post(f"/admin/accounts/user/{user.id}/delete/", {"post": "yes"})

    assert not SignInCode.objects.exists()
    assert not User.objects.filter(id=user.id).exists()


def test_query_count_does_not_depend_on_the_size_of_the_logbook(db):
    def count_queries(catch_count):
        user = UserFactory()
        session = CatchFactory(user=user).session
        CatchFactory.create_batch(catch_count - 1, user=user, session=session)
        with CaptureQueriesContext(connection) as queries:
            delete_account(user=user)
        return len(queries)

    # Django's collector deletes 100 rows per query.
    assert count_queries(101) == count_queries(1)
