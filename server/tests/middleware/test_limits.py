import http.client
import json

import httpx

from creneau.schemas.common import MAX_ID_LENGTH
from creneau.schemas.routing import MAX_SPOT_ID_COUNT
from tests.support.api import run_app
from tests.support.process import run_server

JSON_HEADERS = {"content-type": "application/json"}


def build_body(size):
    return b'{"events": []}'.ljust(size)


def test_accepts_a_body_of_the_maximum_size(client, settings):
    body = build_body(settings.max_body_bytes)

    assert client.post("/analytics", content=body, headers=JSON_HEADERS).status_code == 204


def test_refuses_a_larger_body(client, settings):
    body = build_body(settings.max_body_bytes + 1)

    response = client.post("/analytics", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "bodyTooLarge")


def test_refuses_a_larger_body_of_unannounced_size(client, settings):
    chunks = iter([build_body(settings.max_body_bytes), b" "])

    response = client.post("/analytics", content=chunks, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "bodyTooLarge")


def test_refuses_a_larger_body_without_waiting_for_it(environment):
    with run_server(environment) as server:
        connection = http.client.HTTPConnection(server.url.removeprefix("http://"), timeout=60)
        connection.request("POST", "/analytics", headers={"content-length": str(10**9)})

        assert connection.getresponse().status == 413


def test_the_default_body_limit_holds_the_largest_distances_request(settings):
    spot_ids = ["s" * MAX_ID_LENGTH] * MAX_SPOT_ID_COUNT

    assert len(json.dumps({"spotIds": spot_ids})) < settings.max_body_bytes


def test_accepts_a_query_of_the_maximum_length(client, settings):
    assert client.get("/health?" + "a" * settings.max_query_bytes).status_code == 200


def test_refuses_a_longer_query(client, settings):
    response = client.get("/health?" + "a" * (settings.max_query_bytes + 1))

    assert (response.status_code, response.json()["code"]) == (414, "queryTooLong")


def test_refuses_requests_over_the_rate_and_says_when_to_retry(settings):
    with run_app(settings, max_requests_per_minute=2) as client:
        responses = [client.get("/health") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[2].json()["code"] == "rateLimited"
    assert 1 <= int(responses[2].headers["retry-after"]) <= 60


def test_the_rate_is_counted_per_client_behind_a_trusted_proxy(environment):
    with run_server(environment | {"MAX_REQUESTS_PER_MINUTE": "1"}) as server:
        responses = [
            httpx.get(f"{server.url}/health", headers={"x-forwarded-for": address}, timeout=60)
            for address in ("192.0.2.1", "192.0.2.2", "192.0.2.1")
        ]

    assert [response.status_code for response in responses] == [200, 200, 429]
