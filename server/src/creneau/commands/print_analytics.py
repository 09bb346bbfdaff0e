from datetime import UTC, datetime, timedelta
from typing import Annotated

import rich
import typer
from rich.table import Column, Table

from creneau.commands.errors import exit_on_error
from creneau.config import DatabaseSettings, load_settings
from creneau.database import begin_transaction, check_schema
from creneau.repositories.analytics import list_event_counts


def print_analytics(
    days: Annotated[int, typer.Option(min=1, max=36_500, help="Number of days to cover.")] = 30,
) -> None:
    """Print the daily counts of analytics events."""
    first_day = datetime.now(UTC).date() - timedelta(days=days - 1)
    with exit_on_error():
        settings = load_settings(DatabaseSettings)
        with begin_transaction(settings.database_url) as connection:
            check_schema(connection)
            rows = list_event_counts(connection, first_day)

    if not rows:
        typer.echo(f"No events since {first_day}.")
        return
    table = Table("Day (UTC)", "Event", Column("Count", justify="right"), box=None)
    for day, event_name, event_count in rows:
        table.add_row(day.isoformat(), event_name, str(event_count))
    rich.print(table)
