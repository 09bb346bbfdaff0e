"""Real server processes on loopback, for the tests and benchmarks that need one."""

import json
import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import httpx

# With its interpreter: `poetry -C` gives the script a relative shebang, which fails elsewhere.
CRENEAU_COMMAND = (Path(sys.executable), Path(sys.executable).with_name("creneau"))

# Reached only on failure, so it can be long enough for a heavily loaded machine.
_TIMEOUT_SECONDS = 90
_POLL_INTERVAL_SECONDS = 0.05
_STARTUP_EVENT = "Application startup complete."


def wait_until[T](get_result: Callable[[], T]) -> T:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + _TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result.__qualname__} stayed false for {_TIMEOUT_SECONDS} s")
        time.sleep(_POLL_INTERVAL_SECONDS)
    return result


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    url: str
    log_path: Path

    def get(self, path: str, **params: str) -> httpx.Response:
        return httpx.get(self.url + path, params=params, timeout=_TIMEOUT_SECONDS)

    def read_log(self) -> str:
        return self.log_path.read_text()

    def list_log_events(self, event_name: str) -> list[dict[str, Any]]:
        # The text after the last newline may be a line that is still being written.
        events = map(json.loads, self.read_log().split("\n")[:-1])
        return [event for event in events if event["event"] == event_name]

    def is_serving(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(
                f"The server exited with {self.process.returncode}:\n{self.read_log()}"
            )
        try:
            self.get("/health")
        except httpx.TransportError:
            return False
        return True


@contextmanager
def run_http_process(
    command: Sequence[str | Path], environment: Mapping[str, str]
) -> Iterator[ServerProcess]:
    """Run `command --port N` in a temporary directory, and wait for its first response."""
    port = find_free_port()
    with TemporaryDirectory() as directory:
        log_path = Path(directory, "server.log")
        with log_path.open("wb") as log_file:
            process = subprocess.Popen(
                [*command, "--port", str(port)],
                env=os.environ | dict(environment),
                cwd=directory,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                process_group=0,
            )
        try:
            server = ServerProcess(process, f"http://127.0.0.1:{port}", log_path)
            wait_until(server.is_serving)
            yield server
        finally:
            # The group holds this process and its workers.
            with suppress(ProcessLookupError):
                os.killpg(process.pid, signal.SIGKILL)
            process.wait()


@contextmanager
def run_server(
    environment: Mapping[str, str], worker_count: int = 1, command: Sequence[Path] = CRENEAU_COMMAND
) -> Iterator[ServerProcess]:
    with run_http_process(
        [*command, "serve", "--workers", str(worker_count)], environment
    ) as server:
        if worker_count > 1:
            # The first response proves only that one worker has started.
            wait_until(lambda: len(server.list_log_events(_STARTUP_EVENT)) >= worker_count)
        yield server
