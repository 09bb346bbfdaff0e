import gzip
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select, text
from typer.testing import CliRunner

from creneau.cli import app
from creneau.database import begin_transaction
from creneau.models.address import Address
from creneau.repositories.addresses import replace_addresses
from tests.support.addresses import build_address, build_csv, build_csv_row, store_addresses
from tests.support.process import wait_until

VALID_CONTENT = build_csv(build_csv_row(numero=1), build_csv_row(numero=2)).encode()


@pytest.fixture
def run_import(database_url, tmp_path):
    def run(content: bytes):
        path = tmp_path / "addresses.csv"
        path.write_bytes(content)
        return CliRunner().invoke(
            app, ["import-addresses", str(path)], env={"DATABASE_URL": database_url}
        )

    return run


def list_stored_numbers(database_url: str) -> list[int]:
    with begin_transaction(database_url) as connection:
        return list(connection.scalars(select(Address.number).order_by(Address.number)))


@pytest.mark.parametrize(
    "content", [VALID_CONTENT, gzip.compress(VALID_CONTENT)], ids=["plain", "gzipped"]
)
def test_replaces_the_previous_addresses(run_import, database_url, content):
    store_addresses(database_url, [build_address(number=99)])

    result = run_import(content)

    assert result.exit_code == 0
    assert list_stored_numbers(database_url) == [1, 2]


def test_shows_the_progress_of_both_steps(run_import):
    result = run_import(VALID_CONTENT)

    assert [line.split()[0] for line in result.stderr.splitlines() if "100%" in line] == [
        "Reading",
        "Writing",
    ]


def test_reports_the_skipped_rows(run_import):
    result = run_import(build_csv(build_csv_row(), build_csv_row(lat="north")).encode())

    assert "Skipped line 3: lat 'north' is not a number" in result.stderr
    assert result.stdout == "Addresses imported: 1. Rows skipped: 1.\n"


def test_lists_only_the_first_skipped_rows(run_import):
    rows = [build_csv_row()] * 300 + [build_csv_row(lat="")] * 25

    result = run_import(build_csv(*rows).encode())

    assert result.stderr.count("Skipped line") == 20
    assert "Skipped 5 more." in result.stderr


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"", "is empty", id="empty"),
        pytest.param(b'{"zones": []}', "missing columns", id="wrong"),
        pytest.param(VALID_CONTENT[:-12], "truncated", id="truncated"),
        pytest.param(gzip.compress(VALID_CONTENT)[:-9], "truncated", id="truncated gzip"),
    ],
)
def test_an_unusable_file_changes_nothing(run_import, database_url, content, expected_message):
    store_addresses(database_url, [build_address(number=99)])

    result = run_import(content)

    assert result.exit_code == 1
    assert expected_message in result.stderr
    assert list_stored_numbers(database_url) == [99]


def test_an_interrupted_write_changes_nothing(database_url):
    def generate_addresses():
        yield build_address(number=1)
        raise KeyboardInterrupt

    store_addresses(database_url, [build_address(number=99)])

    with pytest.raises(KeyboardInterrupt):
        store_addresses(database_url, generate_addresses())

    assert list_stored_numbers(database_url) == [99]


def test_the_later_of_two_concurrent_imports_replaces_the_earlier(database_url):
    is_blocking_another_session = text(
        "SELECT true FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))"
    )

    with ThreadPoolExecutor() as executor, begin_transaction(database_url) as connection:
        replace_addresses(connection, [build_address(number=1)])
        executor.submit(store_addresses, database_url, [build_address(number=2)])
        wait_until(lambda: connection.scalar(is_blocking_another_session))

    assert list_stored_numbers(database_url) == [2]
