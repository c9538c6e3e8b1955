import json

from asgiref.testing import ApplicationCommunicator
from django.conf import settings

from config.asgi import application


async def test_oversized_body_is_refused_before_it_ends():
    headers = {b"content-length": b"1000000000", b"content-type": b"application/json"}
    scope = {"type": "http", "http_version": "1.1", "method": "POST", "path": "/auth/refresh"}
    communicator = ApplicationCommunicator(
        application, scope | {"query_string": b"", "headers": headers.items()}
    )
    first_part = bytes(settings.DATA_UPLOAD_MAX_MEMORY_SIZE + 1)

    await communicator.send_input({"type": "http.request", "body": first_part, "more_body": True})

    start = await communicator.receive_output(timeout=30)
    body = await communicator.receive_output(timeout=30)
    await communicator.wait(timeout=30)
    assert (start["status"], json.loads(body["body"])["code"]) == (413, "payload_too_large")
