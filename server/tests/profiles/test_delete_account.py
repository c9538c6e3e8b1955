import pytest
from django.apps import apps
from django.core.files.base import ContentFile
from django.db import models

from leemark.accounts.models import SignInCode, User
from tests.accounts.factories import UserFactory
from tests.accounts.sign_in import get_profile, refresh_token, request_code, verify_code
from tests.logbook.factories import CatchFactory
from tests.spots.factories import MarkFactory

USER_RELATIONS = [
    field
    for model in apps.get_models(include_auto_created=True)
    for field in model._meta.concrete_fields
    if field.related_model is User
]


@pytest.mark.parametrize("field", USER_RELATIONS, ids=str)
def test_every_relation_to_user_cascades(field):
    assert field.remote_field.on_delete is models.CASCADE


def test_no_row_refers_to_the_user(api_client, user):
    verify_code(request_code(user.email), user.email)
    CatchFactory(user=user, session__user=user)
    MarkFactory(owner=user)
    user_id = user.id

    api_client.delete("/me")

    assert [
        field
        for field in USER_RELATIONS
        if field.model._base_manager.filter(**{field.attname: user_id}).exists()
    ] == []
    assert not User.objects.filter(id=user_id).exists()


def test_email_address_is_not_retained(api_client, user):
    request_code(user.email)

    api_client.delete("/me")

    assert not SignInCode.objects.exists()


def test_photos_are_deleted(api_client, user, settings, django_capture_on_commit_callbacks):
    CatchFactory(user=user, session__user=user).photo.save("catch.jpg", ContentFile(b"jpeg"))

    with django_capture_on_commit_callbacks(execute=True):
        api_client.delete("/me")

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
