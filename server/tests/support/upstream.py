"""An upstream feed on a loopback port, whose response a test chooses."""

import json
import threading
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from email.message import Message
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

from tests.support.builders import Json


@dataclass(frozen=True)
class UpstreamResponse:
    body: bytes = b""
    status_code: int = 200
    headers: dict[str, str] = field(default_factory=dict)
    header_delay_seconds: float = 0
    # If set, the body is sent one byte at a time with this delay before each.
    byte_delay_seconds: float = 0


class FakeUpstream(ThreadingHTTPServer):
    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), _RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}/feed"
        self.response = UpstreamResponse(status_code=503)
        # The headers of each request.
        self.requests: list[Message] = []
        self.stop_event = threading.Event()

    def set_snapshot(self, snapshot: Json) -> None:
        self.response = UpstreamResponse(json.dumps(snapshot).encode())


class _RequestHandler(BaseHTTPRequestHandler):
    server: FakeUpstream

    def do_GET(self) -> None:
        response = self.server.response
        self.server.requests.append(self.headers)
        self.server.stop_event.wait(response.header_delay_seconds)
        # The server under test hangs up on a slow or oversized response.
        with suppress(ConnectionError):
            self.send_response(response.status_code)
            for name, value in {"content-length": len(response.body), **response.headers}.items():
                self.send_header(name, str(value))
            self.end_headers()
            self._send_body(response)

    def _send_body(self, response: UpstreamResponse) -> None:
        if not response.byte_delay_seconds:
            self.wfile.write(response.body)
            return
        for byte in response.body:
            self.server.stop_event.wait(response.byte_delay_seconds)
            self.wfile.write(bytes([byte]))

    def log_message(self, *_: object) -> None:
        """Keep requests out of the test output."""


@contextmanager
def run_upstream() -> Iterator[FakeUpstream]:
    with FakeUpstream() as upstream:
        threading.Thread(target=upstream.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield upstream
        finally:
            upstream.stop_event.set()
            upstream.shutdown()
