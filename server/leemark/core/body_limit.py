from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from leemark.core.error_responses import describe_error
from leemark.core.errors import PayloadTooLargeError
from leemark.core.json_codec import encode_json

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]


class BodyLimitMiddleware:
    """Answers 413 as soon as a request body is known to exceed `max_bytes`.

    Django's ASGI handler writes a body of any size to a temporary file before it calls a view.
    """

    def __init__(self, application: Application, *, max_bytes: int) -> None:
        self.application = application
        self.max_bytes = max_bytes

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        if int(dict(scope["headers"]).get(b"content-length", 0)) > self.max_bytes:
            await self.send_refusal(send)
            return
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= self.max_bytes:
                return message
            await self.send_refusal(send)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)

    async def send_refusal(self, send: Send) -> None:
        error = PayloadTooLargeError(f"The request body exceeds {self.max_bytes} bytes.")
        headers = [(b"content-type", b"application/json")]
        await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
        await send({"type": "http.response.body", "body": encode_json(describe_error(error))})
