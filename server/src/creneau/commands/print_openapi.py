import json

import typer

from creneau.main import create_api


def print_openapi() -> None:
    """Print the OpenAPI document, from which the app's types are generated."""
    typer.echo(json.dumps(create_api().openapi(), indent=2, ensure_ascii=False))
