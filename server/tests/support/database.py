"""Temporary databases on the PostgreSQL server at TEST_DATABASE_URL."""

import os
import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import NullPool, create_engine, make_url, text

from creneau.database import begin_transaction, upgrade_schema
from creneau.models import Base
from tests.support.process import wait_until

ADMIN_URL = make_url(os.environ.get("TEST_DATABASE_URL", "postgresql://localhost/postgres"))


def execute_admin_statement(statement: str) -> None:
    engine = create_engine(ADMIN_URL, poolclass=NullPool, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.execute(text(statement))


@contextmanager
def create_empty_database() -> Iterator[str]:
    name = f"creneau_test_{uuid.uuid4().hex[:12]}"
    execute_admin_statement(f"CREATE DATABASE {name}")
    try:
        yield ADMIN_URL.set(database=name).render_as_string(hide_password=False)
    finally:
        execute_admin_statement(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def create_migrated_database() -> Iterator[str]:
    with create_empty_database() as database_url:
        with begin_transaction(database_url) as connection:
            upgrade_schema(connection)
        yield database_url


def clear_database(database_url: str) -> None:
    # The session of the previous test's leader ends shortly after that test, not with it.
    wait_until(lambda: count_advisory_locks(database_url) == 0)
    with begin_transaction(database_url) as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@contextmanager
def refuse_connections(database_url: str) -> Iterator[None]:
    """End every session of one test database and refuse new ones, as during an outage."""
    name = make_url(database_url).database
    execute_admin_statement(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
    try:
        execute_admin_statement(
            "SELECT pg_terminate_backend(pid, 30000) FROM pg_stat_activity "
            f"WHERE datname = '{name}'"
        )
        yield
    finally:
        execute_admin_statement(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")


def count_advisory_locks(database_url: str) -> int:
    return _count_locks(database_url, "locktype = 'advisory'")


def count_blocked_sessions(database_url: str) -> int:
    return _count_locks(database_url, "NOT granted")


def _count_locks(database_url: str, condition: str) -> int:
    query = (
        "SELECT count(*) FROM pg_locks JOIN pg_stat_activity USING (pid) "
        f"WHERE datname = current_database() AND {condition}"
    )
    with begin_transaction(database_url) as connection:
        return connection.scalar(text(query))
