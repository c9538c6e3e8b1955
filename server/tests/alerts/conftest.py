import json

import jwt
import pytest
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from leemark.alerts.push import apns, fcm
from tests.alerts.factories import create_subscriber
from tests.alerts.push_servers import ApnsHandler, FcmHandler, run_server
from tests.forecasts.factories import create_town


def encode_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode()


@pytest.fixture(autouse=True)
def freeze_clock(time_machine):
    """Wednesday, 10:00 in Portsmouth. Spring tides last from three to six days ahead."""
    time_machine.move_to("2026-05-13T09:00:00Z", tick=False)


@pytest.fixture
def area(db):
    return create_town("Portsmouth")


@pytest.fixture
def subscriber(area):
    return create_subscriber(area)


@pytest.fixture
def apns_server(settings, tmp_path):
    key = ec.generate_private_key(ec.SECP256R1())
    key_file = tmp_path / "AuthKey.p8"
    key_file.write_text(encode_private_key(key))
    with run_server(ApnsHandler, jwt.Key.load(key.public_key(), "ES256")) as server:
        settings.APNS_URL = server.url
        settings.APNS_KEY_FILE = str(key_file)
        settings.APNS_KEY_ID = "KEY1234567"
        settings.APNS_TEAM_ID = "TEAM123456"
        apns.get_client.cache_clear()
        with apns.get_client():
            yield server


@pytest.fixture(scope="session")
def service_account_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


@pytest.fixture
def fcm_server(settings, tmp_path, service_account_key):
    account_file = tmp_path / "service-account.json"
    with run_server(FcmHandler, jwt.Key.load(service_account_key.public_key(), "RS256")) as server:
        account = {
            "project_id": "leemark-test",
            "private_key_id": "key-1",
            "private_key": encode_private_key(service_account_key),
            "client_email": "push@example.com",
            "token_uri": f"{server.url}/token",
        }
        account_file.write_text(json.dumps(account))
        settings.FCM_URL = server.url
        settings.FCM_SERVICE_ACCOUNT_FILE = str(account_file)
        fcm.get_client.cache_clear()
        with fcm.get_client():
            yield server
