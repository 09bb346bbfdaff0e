from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest
from sqlalchemy import insert, text
from typer.testing import CliRunner

from creneau.cli import app
from creneau.database import begin_transaction, check_schema
from creneau.models.analytics import DailyEventCount
from tests.support.database import create_empty_database, create_migrated_database
from tests.support.process import find_free_port

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def run_command(environment, *arguments):
    return CliRunner().invoke(app, arguments, env=environment, catch_exceptions=False)


@pytest.fixture(autouse=True)
def forbid_server_start(monkeypatch):
    monkeypatch.setattr("uvicorn.run", lambda *_, **__: pytest.fail("The server started."))


@pytest.fixture
def empty_database_url():
    with create_empty_database() as database_url:
        yield database_url


def test_migrate_needs_only_the_database_and_can_be_repeated(empty_database_url):
    results = [run_command({"DATABASE_URL": empty_database_url}, "migrate") for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 0]
    with begin_transaction(empty_database_url) as connection:
        check_schema(connection)


def test_migrate_names_a_revision_that_this_release_does_not_know():
    with create_migrated_database() as database_url:
        with begin_transaction(database_url) as connection:
            connection.execute(text("UPDATE alembic_version SET version_num = '9999'"))

        result = run_command({"DATABASE_URL": database_url}, "migrate")

    assert result.exit_code == 1
    assert "9999" in result.stderr


@pytest.mark.parametrize("name", ["DATABASE_URL", "FEED_URL", "GRAPH_DIRECTORY"])
def test_serve_stops_on_a_missing_setting(environment, name):
    result = run_command(environment | {name: None}, "serve")

    assert (result.exit_code, result.stderr) == (1, f"Error: {name} is not set.\n")


@pytest.mark.parametrize("command", ["serve", "migrate", "print-analytics"])
def test_an_unreachable_database_is_named_without_its_password(environment, command):
    database_url = f"postgresql://user:secret@127.0.0.1:{find_free_port()}/creneau"

    result = run_command(environment | {"DATABASE_URL": database_url}, command)

    assert result.exit_code == 1
    assert "DATABASE_URL is unreachable" in result.stderr
    assert "secret" not in result.output


def test_serve_stops_on_a_database_that_is_not_migrated(environment, empty_database_url):
    result = run_command(environment | {"DATABASE_URL": empty_database_url}, "serve")

    assert result.exit_code == 1
    assert "Run `creneau migrate`" in result.stderr


def test_serve_stops_on_a_directory_without_graphs(environment, tmp_path):
    result = run_command(environment | {"GRAPH_DIRECTORY": str(tmp_path)}, "serve")

    assert result.exit_code == 1
    assert "GRAPH_DIRECTORY" in result.stderr


def test_print_analytics_lists_the_requested_days(database_url):
    today = datetime.now(UTC).date()
    rows = [
        {"day": today, "event_name": "appOpened", "event_count": 12},
        {"day": today - timedelta(days=7), "event_name": "alertShown", "event_count": 3},
    ]
    with begin_transaction(database_url) as connection:
        connection.execute(insert(DailyEventCount), rows)

    result = run_command({"DATABASE_URL": database_url}, "print-analytics", "--days", "7")

    _, *lines = result.stdout.splitlines()
    assert [line.split() for line in lines] == [[str(today), "appOpened", "12"]]


def test_print_analytics_says_when_there_are_no_events(database_url):
    result = run_command({"DATABASE_URL": database_url}, "print-analytics")

    assert result.stdout.startswith("No events since")


def test_the_committed_openapi_document_is_up_to_date():
    assert run_command({}, "print-openapi").stdout == OPENAPI_PATH.read_text(encoding="utf-8")
