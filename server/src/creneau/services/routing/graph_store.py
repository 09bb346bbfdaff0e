"""The layout of the graph directory.

Each import writes a new version directory and then switches the `current` symlink to it. OSRM
memory-maps its files, so they are never rewritten; unlinking them leaves existing mappings valid.
"""

import shutil
import uuid
from collections.abc import Iterator
from contextlib import chdir, contextmanager
from pathlib import Path

from creneau.config import ConfigurationError
from creneau.schemas.routing import TravelMode
from creneau.services.routing.graph import Graph

CURRENT_LINK_NAME = "current"


def get_graph_name(travel_mode: TravelMode) -> str:
    """Return the base name that OSRM extends into the names of one graph's files."""
    return f"{travel_mode}.osrm"


def find_current_version(graph_directory: Path) -> Path | None:
    """Return the directory of the last successful import, or None if there has been none."""
    current_link = graph_directory / CURRENT_LINK_NAME
    return current_link.resolve() if current_link.is_dir() else None


def load_graphs(graph_directory: Path) -> dict[TravelMode, Graph]:
    remedy = "Run `creneau import-streets FILE`."
    version_directory = find_current_version(graph_directory)
    if version_directory is None:
        raise ConfigurationError(f"GRAPH_DIRECTORY ({graph_directory}) has no graphs. {remedy}")
    try:
        # Given a full path, OSRM would delete an ".osm" from the name of a directory in it.
        with chdir(version_directory):
            return {mode: Graph(Path(get_graph_name(mode))) for mode in TravelMode}
    except RuntimeError as error:
        # Files that are missing, damaged, or written by another release of OSRM.
        raise ConfigurationError(
            f"GRAPH_DIRECTORY ({graph_directory}) has unusable graphs ({error}). {remedy}"
        ) from None


@contextmanager
def create_version(graph_directory: Path) -> Iterator[Path]:
    """Yield an empty directory that becomes current if the block succeeds, or is deleted."""
    version_directory = graph_directory / f"version-{uuid.uuid4().hex}"
    version_directory.mkdir(parents=True)
    try:
        yield version_directory
    except BaseException:
        shutil.rmtree(version_directory)
        raise

    previous_version = find_current_version(graph_directory)
    # A relative target keeps the link valid when graph_directory is copied or mounted elsewhere.
    pending_link = version_directory.with_suffix(".link")
    pending_link.symlink_to(version_directory.name)
    pending_link.replace(graph_directory / CURRENT_LINK_NAME)
    if previous_version is not None:
        shutil.rmtree(previous_version)
