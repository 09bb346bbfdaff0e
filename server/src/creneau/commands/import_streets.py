from collections.abc import Iterator, Sequence
from pathlib import Path
from typing import Annotated

import typer
from rich.progress import MofNCompleteColumn, Progress, SpinnerColumn, TimeElapsedColumn

from creneau.commands.errors import exit_on_error
from creneau.config import GraphSettings, load_settings
from creneau.services.routing.street_import import BuildStep, StreetImportError, build_graphs


def import_streets(
    osm_path: Annotated[
        Path,
        typer.Argument(
            metavar="FILE", exists=True, dir_okay=False, help="An .osm or .osm.pbf extract."
        ),
    ],
) -> None:
    """Build the driving and walking graphs in GRAPH_DIRECTORY from an OpenStreetMap file."""
    with exit_on_error(StreetImportError, OSError):
        graph_directory = load_settings(GraphSettings).graph_directory
        with Progress(
            SpinnerColumn(), MofNCompleteColumn(), TimeElapsedColumn(), transient=True
        ) as progress:

            def track_steps(steps: Sequence[BuildStep]) -> Iterator[BuildStep]:
                for step in progress.track(steps):
                    progress.print(f"Building the {step.travel_mode} graph: {step.tool}")
                    yield step

            build_graphs(osm_path, graph_directory, track_steps)
    typer.echo(f"Imported {osm_path}. A running server uses the new graphs after a restart.")
