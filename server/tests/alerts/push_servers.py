"""Loopback stand-ins for APNs and FCM, written from their references. They verify signatures."""

import json
import socketserver
import threading
from contextlib import contextmanager
from dataclasses import dataclass
from http.server import BaseHTTPRequestHandler
from urllib.parse import parse_qs

import jwt
from h2.config import H2Configuration
from h2.connection import H2Connection
from h2.events import DataReceived, RequestReceived, StreamEnded

FCM_ACCESS_TOKEN = "fcm-access-token"


@dataclass
class PushRequest:
    path: str
    headers: dict
    payload: dict


class PushServer(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, handler_class, public_key):
        super().__init__(("127.0.0.1", 0), handler_class)
        self.url = f"http://127.0.0.1:{self.server_address[1]}"
        self.public_key = public_key
        self.accepted_requests = []
        self.token_request_count = 0
        # Each (status, headers, body) answers one push.
        self.errors = []

    def accept_push(self, request):
        if self.errors:
            return self.errors.pop(0)
        self.accepted_requests.append(request)
        return 200, {}, {}


@contextmanager
def run_server(handler_class, public_key):
    with PushServer(handler_class, public_key) as server:
        threading.Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        yield server
        server.shutdown()


class ApnsHandler(socketserver.BaseRequestHandler):
    """Accepts only HTTP/2, without TLS, and one stream at a time per connection."""

    def handle(self):
        connection = H2Connection(H2Configuration(client_side=False, header_encoding="utf-8"))
        connection.initiate_connection()
        while data := self.request.recv(65536):
            for event in connection.receive_data(data):
                if isinstance(event, RequestReceived):
                    headers, content = dict(event.headers), b""
                elif isinstance(event, DataReceived):
                    content += event.data
                elif isinstance(event, StreamEnded):
                    status, _, body = self.build_response(headers, content)
                    connection.send_headers(event.stream_id, [(":status", str(status))])
                    response_content = json.dumps(body).encode() if body else b""
                    connection.send_data(event.stream_id, response_content, end_stream=True)
            self.request.sendall(connection.data_to_send())

    def build_response(self, headers, content):
        token = headers["authorization"].removeprefix("bearer ")
        try:
            options = {"require": ["iss", "iat"]}
            jwt.decode(token, self.server.public_key, algorithms=["ES256"], options=options)
        except jwt.InvalidTokenError:
            return 403, {}, {"reason": "InvalidProviderToken"}
        return self.server.accept_push(PushRequest(headers[":path"], headers, json.loads(content)))


class FcmHandler(BaseHTTPRequestHandler):
    """Serves Google's OAuth token endpoint too."""

    def do_POST(self):
        content = self.rfile.read(int(self.headers["Content-Length"])).decode()
        build_response = self.issue_token if self.path == "/token" else self.receive_message
        status, headers, body = build_response(content)
        self.send_response(status)
        for name, value in headers.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())

    def issue_token(self, content):
        self.server.token_request_count += 1
        form = parse_qs(content)
        if form["grant_type"] != ["urn:ietf:params:oauth:grant-type:jwt-bearer"]:
            return 400, {}, {"error": "unsupported_grant_type"}
        claims = jwt.decode(
            form["assertion"][0],
            self.server.public_key,
            algorithms=["RS256"],
            audience=f"{self.server.url}/token",
            options={"require": ["iss", "iat", "exp"]},
        )
        if claims["scope"] != "https://www.googleapis.com/auth/firebase.messaging":
            return 400, {}, {"error": "invalid_scope"}
        return 200, {}, {"access_token": FCM_ACCESS_TOKEN, "expires_in": 3599}

    def receive_message(self, content):
        if self.headers["Authorization"] != f"Bearer {FCM_ACCESS_TOKEN}":
            return build_fcm_error(401, "UNAUTHENTICATED")
        message = json.loads(content)["message"]
        if not all(isinstance(value, str) for value in message["data"].values()):
            return build_fcm_error(400, "INVALID_ARGUMENT")
        return self.server.accept_push(PushRequest(self.path, dict(self.headers), message))

    def log_message(self, *args):
        pass


def build_fcm_error(status, error_code, headers=None):
    detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError"}
    error = {"code": status, "details": [{**detail, "errorCode": error_code}]}
    return status, headers or {}, {"error": error}
