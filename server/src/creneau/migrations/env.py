from alembic import context
from sqlalchemy import Connection

from creneau.config import DatabaseSettings, load_settings
from creneau.database import begin_transaction
from creneau.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


# `creneau migrate` passes its connection; the `alembic` command has none.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with begin_transaction(load_settings(DatabaseSettings).database_url) as connection:
        run_migrations(connection)
