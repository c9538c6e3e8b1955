import pytest

from leemark.alerts.models import PushToken
from tests.alerts.factories import Device


def test_new_token_replaces_the_previous_one(user):
    device = Device(user, "android", "first:token")

    device.register_token("android", "second:token")

    assert PushToken.objects.get().token == "second:token"


def test_token_moves_to_the_latest_sign_in(user, pro_user):
    Device(user, "ios")

    Device(pro_user, "ios")

    assert PushToken.objects.get().device.user == pro_user


def test_sign_out_deletes_only_the_token_of_that_device(user):
    Device(user, "ios", "tablet")

    Device(user, "ios", "phone").sign_out()

    assert PushToken.objects.get().token == "tablet"


def test_signed_out_device_cannot_register(user):
    device = Device(user)
    device.sign_out()

    assert device.register_token("ios", "phone").status_code == 401


@pytest.mark.parametrize(
    ("platform", "token"), [("web", "abc"), ("ios", ""), ("ios", "a/b"), ("ios", "a" * 1025)]
)
def test_invalid_registration_is_refused(user, platform, token):
    assert Device(user).register_token(platform, token).status_code == 400
