import pytest

from tests.support.builders import build_snapshot


@pytest.fixture
def environment(environment, upstream):
    """Settings for a server process that fetches often, from an upstream with one free spot."""
    upstream.set_snapshot(build_snapshot())
    return environment | {"FETCH_INTERVAL_SECONDS": "0.5", "FETCH_TIMEOUT_SECONDS": "60"}
