import json
import os
from collections.abc import Callable, Iterator
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from creneau.config import ServerSettings
from creneau.services.routing.street_import import build_graphs
from tests.support.api import run_app, run_fetch
from tests.support.builders import Json
from tests.support.database import clear_database, create_migrated_database
from tests.support.streets import GRID_OSM_PATH
from tests.support.upstream import FakeUpstream, run_upstream


@pytest.fixture(autouse=True)
def clear_settings_variables(monkeypatch: pytest.MonkeyPatch) -> None:
    """Keep the developer's own settings, DATABASE_URL above all, away from the tests."""
    for name in ServerSettings.model_fields:
        monkeypatch.delenv(name.upper(), raising=False)


@pytest.fixture(scope="session")
def data_directory() -> Path:
    if not os.environ.get("TEST_DATA_DIRECTORY"):
        pytest.skip("TEST_DATA_DIRECTORY is not set")
    return Path(os.environ["TEST_DATA_DIRECTORY"])


@pytest.fixture
def real_snapshot(data_directory: Path) -> Json:
    return json.loads((data_directory / "batignolles" / "feed.json").read_bytes())


@pytest.fixture(scope="session")
def session_database_url() -> Iterator[str]:
    with create_migrated_database() as database_url:
        yield database_url


@pytest.fixture
def database_url(session_database_url: str) -> str:
    """A migrated database with no rows.

    It is cleared rather than rolled back: workers follow each other's commits on separate sessions.
    """
    clear_database(session_database_url)
    return session_database_url


@pytest.fixture
def upstream() -> Iterator[FakeUpstream]:
    with run_upstream() as fake_upstream:
        yield fake_upstream


@pytest.fixture(scope="session")
def graph_directory(tmp_path_factory: pytest.TempPathFactory) -> Path:
    """The graphs of the street grid drawn in support/streets.osm."""
    directory = tmp_path_factory.mktemp("graphs")
    build_graphs(GRID_OSM_PATH, directory)
    return directory


@pytest.fixture
def environment(database_url: str, upstream: FakeUpstream, graph_directory: Path) -> dict[str, str]:
    """The required settings, for a command or a server process."""
    return {
        "DATABASE_URL": database_url,
        "FEED_URL": upstream.url,
        "GRAPH_DIRECTORY": str(graph_directory),
    }


@pytest.fixture
def settings(environment: dict[str, str]) -> ServerSettings:
    """Settings under which only the test triggers a fetch, and a busy machine never times out."""
    variables = environment | {"FETCH_INTERVAL_SECONDS": "3600", "FETCH_TIMEOUT_SECONDS": "60"}
    return ServerSettings(**{name.lower(): value for name, value in variables.items()})


@pytest.fixture
def client(settings: ServerSettings) -> Iterator[TestClient]:
    """A worker that has ingested nothing yet."""
    with run_app(settings) as test_client:
        yield test_client


@pytest.fixture
def ingest_snapshot(client: TestClient, upstream: FakeUpstream) -> Callable[[Json], None]:
    """Publish a snapshot upstream, and return when `client` has fetched it."""

    def ingest(snapshot: Json) -> None:
        upstream.set_snapshot(snapshot)
        run_fetch(client)

    return ingest


@pytest.fixture
def anyio_backend() -> str:
    return "asyncio"
