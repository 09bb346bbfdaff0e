import pytest
from fastapi.testclient import TestClient

from creneau.main import create_api

JSON_HEADERS = {"content-type": "application/json"}


@pytest.mark.parametrize(
    ("method", "path", "status_code", "code"),
    [("GET", "/missing", 404, "notFound"), ("DELETE", "/feed", 405, "methodNotAllowed")],
)
def test_a_routing_error_has_the_error_shape(client, method, path, status_code, code):
    response = client.request(method, path)

    assert response.status_code == status_code
    assert response.json() == {"code": code, "message": response.reason_phrase, "parameter": None}


@pytest.mark.parametrize("body", [b"", b'{"events": [', b"[]", b"null"])
def test_a_body_that_is_not_a_json_object_gets_a_422_that_names_it(client, body):
    response = client.post("/analytics", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["parameter"]) == (422, "body")


@pytest.mark.parametrize(
    "body",
    [b"\xff\xfe\xfd", b'{"events": [], "\\ud800": 1}', b'{"events": NaN}', b"[" * 100_000],
    ids=["not UTF-8", "lone surrogate", "NaN", "deep nesting"],
)
def test_an_undecodable_body_is_a_client_error(client, body):
    response = client.post("/analytics", content=body, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)
    assert response.json().keys() == {"code", "message", "parameter"}


def test_a_validation_error_does_not_quote_the_input(client):
    body = {"origin": {"lat": 48.8812345, "lng": 200}, "travelMode": "driving", "spotIds": []}

    response = client.post("/distances", json=body)

    assert response.json()["parameter"] == "origin.lng"
    assert "48.88" not in response.text
    assert "200" not in response.text


def test_an_unexpected_exception_is_a_500_without_its_message():
    app = create_api()

    @app.get("/failure")
    async def raise_error() -> None:
        raise ValueError("48.8812345")

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert (response.status_code, response.json()["code"]) == (500, "internalError")
    assert "48.88" not in response.text
