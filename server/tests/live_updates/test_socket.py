import socket
from datetime import timedelta

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import transaction
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from leemark.live_updates import consumers
from leemark.live_updates.services import send_to_user
from tests.accounts.factories import UserFactory
from tests.sync.devices import Device

pytestmark = pytest.mark.django_db(transaction=True)

UNAUTHORIZED_CLOSE = {"type": "websocket.close", "code": 4401}
TIMEOUT_SECONDS = 10


@pytest.fixture
async def communicator():
    communicator = WebsocketCommunicator(application, "/live-updates")
    await communicator.connect(TIMEOUT_SECONDS)
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def authenticate_socket(communicator, token):
    await communicator.send_json_to({"access": str(token)})
    assert await communicator.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}


async def test_sync_notifies_the_other_devices(communicator, user):
    await authenticate_socket(communicator, AccessToken.for_user(user))

    await database_sync_to_async(Device(user).create_record)("sessions")

    message = await communicator.receive_json_from(TIMEOUT_SECONDS)
    assert message == {"type": "recordsChanged", "revision": 1}


async def test_only_committed_messages_for_the_user_arrive(communicator, user):
    await authenticate_socket(communicator, AccessToken.for_user(user))

    @database_sync_to_async
    def send_messages():
        send_to_user(UserFactory().id, {"type": "forAnotherUser"})
        with transaction.atomic():
            send_to_user(user.id, {"type": "rolledBack"})
            transaction.set_rollback(True)
        send_to_user(user.id, {"type": "committed"})

    await send_messages()

    assert await communicator.receive_json_from(TIMEOUT_SECONDS) == {"type": "committed"}


@pytest.mark.parametrize("text", ['{"access": "invalid"}', '{"access": null}', "[]", "not JSON"])
async def test_bad_first_message_closes_the_socket(communicator, text):
    await communicator.send_to(text)

    assert await communicator.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_socket_without_a_token_is_closed(monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    communicator = WebsocketCommunicator(application, "/live-updates")
    await communicator.connect(TIMEOUT_SECONDS)

    assert await communicator.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE
    await communicator.disconnect()


async def test_socket_closes_when_its_token_expires(communicator, user):
    token = AccessToken.for_user(user)
    token.set_exp(lifetime=timedelta(seconds=3))
    await authenticate_socket(communicator, token)

    assert await communicator.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


async def test_socket_closes_when_the_account_is_deleted(communicator, user):
    await authenticate_socket(communicator, AccessToken.for_user(user))

    await database_sync_to_async(user.delete)()

    assert await communicator.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED_CLOSE


def test_sync_succeeds_while_redis_is_down(user, settings, caplog):
    device = Device(user)
    # The test binds this port and does not listen, so connections to it are refused.
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        layer = settings.CHANNEL_LAYERS["default"] | {
            "CONFIG": {"hosts": [closed_port.getsockname()]}
        }
        settings.CHANNEL_LAYERS = {"default": layer}

        session_id = device.create_record("sessions")

    assert session_id in device.records
    assert "Dropped event" in caplog.text
