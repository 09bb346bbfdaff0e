"""The `creneau` command."""

import typer

from creneau.commands.import_addresses import import_addresses
from creneau.commands.import_streets import import_streets
from creneau.commands.migrate import migrate_database
from creneau.commands.print_analytics import print_analytics
from creneau.commands.print_openapi import print_openapi
from creneau.commands.serve import serve_api

# Typer's own tracebacks can show local variables, which include credentials.
app = typer.Typer(
    help="Run and maintain the Créneau API.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)

app.command("migrate")(migrate_database)
app.command("serve")(serve_api)
app.command("import-streets")(import_streets)
app.command("import-addresses")(import_addresses)
app.command("print-openapi")(print_openapi)
app.command("print-analytics")(print_analytics)
