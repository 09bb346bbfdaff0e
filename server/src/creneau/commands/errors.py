from collections.abc import Iterator
from contextlib import contextmanager

import typer

from creneau.config import ConfigurationError


@contextmanager
def exit_on_error(*error_types: type[Exception]) -> Iterator[None]:
    """Report a ConfigurationError or one of `error_types` without a traceback, and exit with 1."""
    expected_errors: tuple[type[Exception], ...] = (ConfigurationError, *error_types)
    try:
        yield
    except expected_errors as error:
        typer.echo(f"Error: {error}", err=True)
        raise typer.Exit(1) from None
