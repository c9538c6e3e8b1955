import json

from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from leemark.logbook.photos import MAX_PHOTO_BYTES


def start_request(headers):
    scope = {"type": "http", "method": "POST", "path": "/sync", "headers": headers}
    return ApplicationCommunicator(application, scope)


async def receive_error(communicator):
    start = await communicator.receive_output(timeout=10)
    body = await communicator.receive_output(timeout=10)
    await communicator.wait(timeout=10)
    return start["status"], json.loads(body["body"])["code"]


async def test_declared_size_is_refused_before_the_body_arrives():
    communicator = start_request([(b"content-length", str(MAX_PHOTO_BYTES + 1).encode())])

    assert await receive_error(communicator) == (413, "payload_too_large")


async def test_chunked_body_is_refused_before_it_ends():
    communicator = start_request([(b"transfer-encoding", b"chunked")])

    for body in (bytes(MAX_PHOTO_BYTES), b"x"):
        await communicator.send_input({"type": "http.request", "body": body, "more_body": True})

    assert await receive_error(communicator) == (413, "payload_too_large")
