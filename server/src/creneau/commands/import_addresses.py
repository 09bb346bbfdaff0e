from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from creneau.commands.errors import exit_on_error
from creneau.config import DatabaseSettings, load_settings
from creneau.database import begin_transaction, check_schema
from creneau.repositories.addresses import replace_addresses
from creneau.services.geocoding.address_file import AddressFileError, SkippedRow, read_address_file

# Enough to show the pattern and leave the summary on the screen.
MAX_LISTED_ROW_COUNT = 20


def import_addresses(
    file: Annotated[
        Path,
        typer.Argument(
            exists=True, dir_okay=False, help="A Base Adresse Nationale CSV, plain or gzipped."
        ),
    ],
) -> None:
    """Replace all addresses with those of FILE. Running servers load them within seconds."""
    with exit_on_error(AddressFileError, OSError):
        settings = load_settings(DatabaseSettings)
        with (
            begin_transaction(settings.database_url) as connection,
            Progress(console=Console(stderr=True)) as progress,
        ):
            check_schema(connection)
            with progress.open(file, "rb", description="Reading") as stream:
                address_file = read_address_file(stream)
            addresses = progress.track(address_file.addresses, description="Writing")
            replace_addresses(connection, addresses)

    _print_skipped_rows(address_file.skipped_rows)
    typer.echo(
        f"Addresses imported: {len(address_file.addresses):,}. "
        f"Rows skipped: {len(address_file.skipped_rows):,}."
    )


def _print_skipped_rows(skipped_rows: list[SkippedRow]) -> None:
    for skipped_row in skipped_rows[:MAX_LISTED_ROW_COUNT]:
        typer.echo(f"Skipped {skipped_row}", err=True)
    if unlisted_rows := skipped_rows[MAX_LISTED_ROW_COUNT:]:
        typer.echo(f"Skipped {len(unlisted_rows):,} more.", err=True)
