from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import inspect

from creneau.database import begin_transaction, create_alembic_config
from creneau.models import Base
from tests.support.database import create_migrated_database


def test_the_migrations_produce_the_models(database_url):
    with begin_transaction(database_url) as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_the_migrations_can_be_reverted():
    with create_migrated_database() as database_url, begin_transaction(database_url) as connection:
        command.downgrade(create_alembic_config(connection), "base")

        assert inspect(connection).get_table_names() == ["alembic_version"]
