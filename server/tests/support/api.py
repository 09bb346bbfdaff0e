"""The application running in the test's process."""

from collections.abc import Iterator
from contextlib import contextmanager

from fastapi.testclient import TestClient

from creneau.config import ServerSettings
from creneau.main import create_app
from tests.support.builders import Json


@contextmanager
def run_app(settings: ServerSettings, **overrides: object) -> Iterator[TestClient]:
    """Start one worker with `settings` and `overrides`. It fetches upstream once as it starts."""
    with TestClient(create_app(settings.model_copy(update=overrides))) as client:
        yield client


def run_fetch(client: TestClient) -> None:
    """Run the scheduled fetch now, and return when it has finished."""
    client.portal.call(client.app.state.feed_fetcher.fetch_feed)


def run_refresh(client: TestClient) -> None:
    """Load another worker's ingests now."""
    client.portal.call(client.app.state.feed_store.refresh_feed)


def get_feed_content(client: TestClient) -> Json:
    """Return the full feed without serverTime, so that two responses can be compared."""
    feed = client.get("/feed").raise_for_status().json()
    del feed["serverTime"]
    return feed
