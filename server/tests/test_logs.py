import json
import subprocess
import sys

import httpx

from tests.support.builders import build_snapshot
from tests.support.process import run_server

LAT = "48.8851234"
CLIENT_ADDRESS = "192.0.2.77"

# configure_logging changes the whole process, so it runs in one of its own.
LOG_EXCEPTION_SCRIPT = """
import logging, sys
from creneau.logs import configure_logging

configure_logging("INFO")
try:
    raise ValueError(sys.argv[1])
except ValueError:
    logging.getLogger("uvicorn.error").exception("Exception in ASGI application")
"""


def test_an_exception_is_logged_with_its_type_and_stack_but_not_its_message():
    command = [sys.executable, "-c", LOG_EXCEPTION_SCRIPT, LAT]

    line = subprocess.run(command, capture_output=True, text=True, check=True).stderr

    assert json.loads(line)["exception_type"] == "ValueError"
    assert json.loads(line)["stack"] == ["<string>:7 <module>"]
    assert LAT not in line


def test_the_log_is_json_without_positions_client_addresses_or_secrets(environment, upstream):
    upstream.set_snapshot(build_snapshot())
    environment |= {
        "LOG_LEVEL": "DEBUG",
        "FEED_URL": f"{upstream.url}?key=secret-key",
        "FEED_TOKEN": "secret-token",
    }
    distances_body = {"origin": {"lat": float(LAT), "lng": 2.32}, "spotIds": ["s-1"]}
    headers = {"x-forwarded-for": CLIENT_ADDRESS}

    with (
        run_server(environment) as server,
        httpx.Client(base_url=server.url, headers=headers, timeout=60) as client,
    ):
        responses = [
            client.get(f"/route?from={LAT},2.32&to=48.886,2.32"),
            client.get(f"/route?from={LAT},NaN&to=48.886,2.32"),
            client.post("/distances", json=distances_body | {"travelMode": "driving"}),
            client.post("/distances", json=distances_body),
            client.get(
                f"/missing?from={LAT}", headers={"connection": "upgrade", "upgrade": "websocket"}
            ),
        ]
        log = server.read_log()

    assert [response.status_code for response in responses] == [200, 422, 200, 422, 404]
    assert "snapshot_ingested" in [json.loads(line)["event"] for line in log.splitlines()]
    assert [text for text in (LAT, CLIENT_ADDRESS, "secret") if text in log] == []
