import asyncio

import orjson
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.utils import timezone
from rest_framework import serializers
from rest_framework.exceptions import AuthenticationFailed, ValidationError
from rest_framework_simplejwt.authentication import JWTAuthentication

from leemark.core.serializers import ApiSerializer
from leemark.live_updates.services import BROADCAST_GROUP_NAME, get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


class AuthenticationMessageSerializer(ApiSerializer):
    access = serializers.CharField(max_length=2000)


@database_sync_to_async  # type: ignore[untyped-decorator]  # Channels has no type information.
def authenticate_message(text: str) -> tuple[str, float]:
    """Return the user's group name and the remaining lifetime of the token in seconds."""
    access = AuthenticationMessageSerializer.parse(orjson.loads(text))["access"]
    authentication = JWTAuthentication()
    token = authentication.get_validated_token(access.encode())
    user = authentication.get_user(token)
    return get_group_name(user.pk), token["exp"] - timezone.now().timestamp()


class LiveUpdateConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]  # See above.
    """One socket per device. Its first message is `{"access": token}`; later ones are ignored.

    The token is not in the URL, because proxies log URLs.
    """

    group_name: str | None = None
    close_task: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.schedule_close(AUTHENTICATION_TIMEOUT_SECONDS)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.group_name is not None:
            return
        try:
            self.group_name, lifetime_seconds = await authenticate_message(text_data or "")
        except (orjson.JSONDecodeError, ValidationError, AuthenticationFailed):
            await self.close(UNAUTHORIZED_CLOSE_CODE)
            return
        self.schedule_close(lifetime_seconds)
        for group_name in (self.group_name, BROADCAST_GROUP_NAME):
            await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send('{"type":"ready"}')

    async def disconnect(self, code: int) -> None:
        self.cancel_close()
        if self.group_name is not None:
            for group_name in (self.group_name, BROADCAST_GROUP_NAME):
                await self.channel_layer.group_discard(group_name, self.channel_name)

    async def forward_message(self, event: dict[str, str]) -> None:
        await self.send(event["text"])

    async def close_unauthorized(self, event: dict[str, str]) -> None:
        await self.close(UNAUTHORIZED_CLOSE_CODE)

    def schedule_close(self, delay_seconds: float) -> None:
        self.cancel_close()
        self.close_task = asyncio.create_task(self.close_after(delay_seconds))

    def cancel_close(self) -> None:
        if self.close_task is not None:
            self.close_task.cancel()

    async def close_after(self, delay_seconds: float) -> None:
        await asyncio.sleep(delay_seconds)
        await self.close(UNAUTHORIZED_CLOSE_CODE)
