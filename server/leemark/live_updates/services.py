import asyncio
import logging
from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis.exceptions import RedisError

from leemark.core.json_codec import encode_json

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 1
BROADCAST_GROUP_NAME = "broadcast"


def get_group_name(user_id: UUID | str) -> str:
    return f"user.{user_id}"


def build_message_event(message: Mapping[str, Any]) -> dict[str, str]:
    return {"type": "forward_message", "text": encode_json(message).decode()}


def send_to_user(user_id: UUID, message: Mapping[str, Any]) -> None:
    """Send `message`, which has a `type`, to the user's connected devices after the commit."""
    send_to_users([user_id], message)


def send_to_users(user_ids: Iterable[UUID], message: Mapping[str, Any]) -> None:
    publish_on_commit(list(map(get_group_name, user_ids)), build_message_event(message))


def broadcast_message(message: Mapping[str, Any]) -> None:
    """Send `message` to every authenticated socket after the commit."""
    publish_on_commit([BROADCAST_GROUP_NAME], build_message_event(message))


def disconnect_user(user_id: UUID) -> None:
    publish_on_commit([get_group_name(user_id)], {"type": "close_unauthorized"})


def publish_on_commit(group_names: list[str], event: dict[str, str]) -> None:
    transaction.on_commit(lambda: async_to_sync(publish_event)(group_names, event))


async def publish_event(group_names: list[str], event: dict[str, str]) -> None:
    """Publish on a best-effort basis: devices also pull on foreground and on reconnection."""
    try:
        for group_name in group_names:
            async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
                await get_channel_layer().group_send(group_name, event)
    except (RedisError, TimeoutError) as error:
        logger.warning("Dropped event %s for group_name=%s: %r", event["type"], group_name, error)
