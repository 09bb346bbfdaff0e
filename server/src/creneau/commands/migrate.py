import typer
from alembic.util import CommandError

from creneau.commands.errors import exit_on_error
from creneau.config import DatabaseSettings, load_settings
from creneau.database import begin_transaction, upgrade_schema


def migrate_database() -> None:
    """Bring the database at DATABASE_URL to the latest schema."""
    with exit_on_error(CommandError):
        settings = load_settings(DatabaseSettings)
        with begin_transaction(settings.database_url) as connection:
            upgrade_schema(connection)
    typer.echo("The database schema is up to date.")
