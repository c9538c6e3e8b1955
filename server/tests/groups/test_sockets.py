import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from rest_framework_simplejwt.tokens import AccessToken

from config.asgi import application
from leemark.live_updates.services import send_to_user
from tests.live_updates.test_socket import TIMEOUT_SECONDS, authenticate_socket

pytestmark = pytest.mark.django_db(transaction=True)

SENTINEL = {"type": "sentinel"}


@pytest.fixture
async def collect_messages(group, member):
    """Return a function that runs an action and returns what the member's open socket received."""
    communicator = WebsocketCommunicator(application, "/live-updates")
    await communicator.connect(TIMEOUT_SECONDS)
    await authenticate_socket(communicator, AccessToken.for_user(member.user))

    async def run_action(action):
        await database_sync_to_async(action)()
        await database_sync_to_async(send_to_user)(member.user.id, SENTINEL)
        messages = []
        while (message := await communicator.receive_json_from(TIMEOUT_SECONDS)) != SENTINEL:
            messages.append(message)
        return messages

    yield run_action
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)


async def test_member_is_told_of_a_share_its_edit_and_its_deletion(collect_messages, group, owner):
    catch_id = await database_sync_to_async(owner.create_catch)()

    for action in (
        lambda: owner.share_record(owner.get_session_id(catch_id), group),
        lambda: owner.update_record("catches", catch_id, lengthCm=50),
        lambda: owner.delete_record("catches", catch_id),
    ):
        assert await collect_messages(action) == [{"type": "feedChanged", "groupId": group["id"]}]


async def test_public_share_reaches_every_socket(collect_messages, outsider):
    messages = await collect_messages(
        lambda: outsider.share_record(outsider.create_catch(), is_public=True)
    )

    assert messages == [{"type": "feedChanged", "groupId": None}]


async def test_former_member_gets_no_message_and_no_photo(collect_messages, group, owner, member):
    catch_id = await database_sync_to_async(owner.create_catch)()
    photo_path = await database_sync_to_async(owner.upload_photo)(catch_id)
    download_photo = database_sync_to_async(lambda: member.client.get(photo_path).status_code)
    await collect_messages(lambda: owner.share_record(catch_id, group))
    assert await download_photo() == 200
    removal_messages = await collect_messages(
        lambda: owner.call_api("delete", f"/groups/{group['id']}/members/{member.user_id}")
    )

    later_messages = await collect_messages(lambda: owner.share_record(owner.create_catch(), group))

    assert {"type": "groupsChanged"} in removal_messages
    assert later_messages == []
    assert await download_photo() == 404
