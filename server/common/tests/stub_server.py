"""A loopback HTTP server that stands in for an external service."""

import contextlib
import json
import threading
from dataclasses import dataclass
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import parse_qsl, urlsplit


@dataclass
class StubRequest:
    method: str
    path: str
    query: dict[str, str]
    headers: Message
    body: bytes

    @property
    def json(self):
        return json.loads(self.body)


@dataclass
class StubResponse:
    """`body` is sent unchanged if it is bytes, and as JSON otherwise."""

    body: Any = None
    status: int = 200
    delay_s: float = 0


class StubServer(ThreadingHTTPServer):
    """Records `requests` and answers each with `handler(request)`."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), StubRequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.requests = []
        self.handler = lambda request: StubResponse(status=404)
        self.stopped = threading.Event()
        threading.Thread(target=self.serve_forever, args=[0.01], daemon=True).start()

    def respond_with(self, body=None, status=200, delay_s=0):
        self.handler = lambda request: StubResponse(body, status, delay_s)

    def stop(self):
        self.stopped.set()
        self.shutdown()
        self.server_close()


class StubRequestHandler(BaseHTTPRequestHandler):
    def handle_request(self):
        url = urlsplit(self.path)
        request_body = self.rfile.read(int(self.headers.get("Content-Length", 0)))
        query = dict(parse_qsl(url.query))
        request = StubRequest(self.command, url.path, query, self.headers, request_body)
        self.server.requests.append(request)
        response = self.server.handler(request)
        self.server.stopped.wait(response.delay_s)
        # The client disconnects first in timeout tests.
        with contextlib.suppress(ConnectionError):
            self.write_response(response)

    do_GET = do_POST = handle_request

    def write_response(self, response):
        body = response.body
        if not isinstance(body, bytes):
            body = json.dumps(body).encode()
        self.send_response(response.status)
        self.send_header("Content-Type", "application/json")
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *args):
        pass
