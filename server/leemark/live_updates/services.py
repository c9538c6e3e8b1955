import asyncio
import logging
from collections.abc import Mapping
from typing import Any
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis.exceptions import RedisError

from leemark.core.json_codec import encode_json

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 1


def get_group_name(user_id: UUID | str) -> str:
    return f"user.{user_id}"


def send_to_user(user_id: UUID, message: Mapping[str, Any]) -> None:
    """Send `message`, which has a `type`, to the user's connected devices after the commit."""
    publish_on_commit(user_id, {"type": "forward_message", "text": encode_json(message).decode()})


def disconnect_user(user_id: UUID) -> None:
    publish_on_commit(user_id, {"type": "close_unauthorized"})


def publish_on_commit(user_id: UUID, event: dict[str, str]) -> None:
    transaction.on_commit(lambda: async_to_sync(publish_event)(user_id, event))


async def publish_event(user_id: UUID, event: dict[str, str]) -> None:
    """Publish on a best-effort basis: devices also pull on foreground and on reconnection."""
    try:
        async with asyncio.timeout(PUBLISH_TIMEOUT_SECONDS):
            await get_channel_layer().group_send(get_group_name(user_id), event)
    except (RedisError, TimeoutError) as error:
        logger.warning("Dropped event %s for user_id=%s: %r", event["type"], user_id, error)
