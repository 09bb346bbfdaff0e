"""Database engines and schema migrations."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection, NullPool, create_engine
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from creneau.config import ConfigurationError

_ENGINE_OPTIONS: dict[str, Any] = {
    # Bound parameters would otherwise appear in error messages.
    "hide_parameters": True,
    "connect_args": {
        "connect_timeout": 3,
        # Without this, a query to a host that vanished waits about 15 minutes. In milliseconds.
        "tcp_user_timeout": 10_000,
        # Timestamps are served as they are read.
        "options": "-c timezone=UTC",
    },
}


def create_server_engine(database_url: str) -> AsyncEngine:
    """Create a worker's connection pool. It is small because requests are served from memory."""
    return create_async_engine(
        database_url,
        pool_size=4,
        max_overflow=2,
        pool_timeout=5,
        pool_pre_ping=True,
        **_ENGINE_OPTIONS,
    )


@contextmanager
def begin_transaction(database_url: str) -> Iterator[Connection]:
    """Open a command's synchronous connection, and commit if the block succeeds."""
    engine = create_engine(database_url, poolclass=NullPool, **_ENGINE_OPTIONS)
    try:
        connection = engine.connect()
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise ConfigurationError(f"DATABASE_URL is unreachable: {reason}") from None
    with connection, connection.begin():
        yield connection


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "creneau:migrations")
    return config


def upgrade_schema(connection: Connection) -> None:
    command.upgrade(create_alembic_config(connection), "head")


def check_schema(connection: Connection) -> None:
    """Raise ConfigurationError unless the database is at this release's latest migration."""
    expected = ScriptDirectory.from_config(create_alembic_config(connection)).get_current_head()
    actual = MigrationContext.configure(connection).get_current_revision()
    if actual != expected:
        raise ConfigurationError(
            f"DATABASE_URL is at schema revision {actual}, expected {expected}. "
            "Run `creneau migrate`."
        )
