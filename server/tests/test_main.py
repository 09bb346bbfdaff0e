import pytest

from tests.support.api import run_app

PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.mark.parametrize("path", ["/health", "/feed", "/missing"])
def test_no_response_may_be_cached(client, path):
    assert client.get(path).headers["cache-control"] == "no-store"


@pytest.mark.parametrize(
    ("cors_origins", "expected"),
    [((), None), (("https://example.org",), None), ((PREVIEW_ORIGIN,), PREVIEW_ORIGIN)],
)
def test_only_a_listed_origin_may_read_responses(settings, cors_origins, expected):
    with run_app(settings, cors_origins=cors_origins) as client:
        response = client.get("/health", headers={"origin": PREVIEW_ORIGIN})

    assert response.headers.get("access-control-allow-origin") == expected
