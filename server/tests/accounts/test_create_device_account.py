import pytest

from leemark.accounts.models import RefreshToken
from leemark.accounts.throttling import DeviceAccountThrottle
from tests.accounts.sign_in import create_device_account, get_profile

pytestmark = pytest.mark.django_db


def test_access_token_authenticates_a_free_account_without_email():
    credentials = create_device_account()

    profile = get_profile(credentials["access"]).json()

    assert profile == credentials["user"]
    assert (profile["email"], profile["tier"]) == (None, "free")


def test_refresh_token_is_not_stored_in_plain_text():
    credentials = create_device_account()

    assert credentials["refresh"] not in str(RefreshToken.objects.values().get())


def test_address_is_throttled(anonymous_client):
    for _ in range(DeviceAccountThrottle().num_requests):
        create_device_account()

    response = anonymous_client.post("/auth/device", {})

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_succeeds_while_redis_is_unreachable(anonymous_client, settings, tmp_path):
    cache = settings.CACHES["default"]
    settings.CACHES = {
        "default": {"BACKEND": cache["BACKEND"], "LOCATION": f"unix://{tmp_path}/missing.sock"}
    }

    assert anonymous_client.post("/auth/device", {}).status_code == 200
