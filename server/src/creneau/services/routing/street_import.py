"""Builds the driving and walking graphs from an OpenStreetMap file with OSRM's tools."""

import os
import subprocess
import sys
from collections.abc import Callable, Iterable, Sequence
from importlib.resources import files
from pathlib import Path
from typing import NamedTuple

from creneau.schemas.routing import TravelMode
from creneau.services.routing.graph_store import create_version, get_graph_name

SUPPORTED_SUFFIXES = (".osm", ".osm.pbf")

_OSRM_PROFILE_DIRECTORY = Path(str(files("osrm"))) / "share" / "profiles"
_PROFILE_PATHS = {
    TravelMode.DRIVING: _OSRM_PROFILE_DIRECTORY / "car.lua",
    TravelMode.WALKING: Path(__file__).with_name("walking.lua"),
}


class StreetImportError(Exception):
    """The graphs could not be built. The message is written for the operator."""


class BuildStep(NamedTuple):
    travel_mode: TravelMode
    tool: str
    arguments: Sequence[str]


def build_graphs(
    osm_path: Path,
    graph_directory: Path,
    track_progress: Callable[[Sequence[BuildStep]], Iterable[BuildStep]] = iter,
) -> None:
    """Build both graphs and make them current. On failure the current graphs are unchanged."""
    suffix = next(filter(osm_path.name.endswith, SUPPORTED_SUFFIXES), None)
    if suffix is None:
        raise StreetImportError(f"{osm_path} is not an .osm or .osm.pbf file.")
    if osm_path.stat().st_size == 0:
        raise StreetImportError(f"{osm_path} is empty.")

    # OSRM's tools refuse a path that contains a space. They run inside the version directory, and
    # reach their inputs through links with plain names.
    osm_name = f"streets{suffix}"
    input_paths = {osm_name: osm_path} | {
        f"{travel_mode}.lua": profile_path for travel_mode, profile_path in _PROFILE_PATHS.items()
    }
    with create_version(graph_directory) as version_directory:
        for name, input_path in input_paths.items():
            (version_directory / name).symlink_to(input_path.absolute())
        for step in track_progress(_list_build_steps(osm_name)):
            _run_build_step(step, version_directory, osm_path)
        for name in input_paths:
            (version_directory / name).unlink()


def _list_build_steps(osm_name: str) -> list[BuildStep]:
    steps = []
    for travel_mode in TravelMode:
        graph_name = get_graph_name(travel_mode)
        extract_arguments = ("--profile", f"{travel_mode}.lua", "--output", graph_name, osm_name)
        steps += [
            BuildStep(travel_mode, "extract", extract_arguments),
            BuildStep(travel_mode, "partition", (graph_name,)),
            BuildStep(travel_mode, "customize", (graph_name,)),
        ]
    return steps


def _run_build_step(step: BuildStep, version_directory: Path, osm_path: Path) -> None:
    process = subprocess.run(
        [sys.executable, "-m", "osrm", step.tool, "--verbosity", "ERROR", *step.arguments],
        cwd=version_directory,
        # Both profiles require modules from this directory.
        env={**os.environ, "LUA_PATH": str(_OSRM_PROFILE_DIRECTORY / "?.lua")},
        capture_output=True,
        encoding="utf-8",
        errors="replace",
        check=False,
    )
    if process.returncode == 0:
        return

    output = process.stderr.strip()
    if "no edges remaining" in output:
        raise StreetImportError(f"{osm_path} contains no street that allows {step.travel_mode}.")
    if "osmium::" in output:
        # The parser's exception aborts the tool, and the C++ runtime prints its message last.
        parser_message = output.rpartition("what():")[2].strip()
        raise StreetImportError(f"{osm_path} is not valid OpenStreetMap data: {parser_message}.")
    raise StreetImportError(
        f"osrm-{step.tool} exited with status {process.returncode} "
        f"on the {step.travel_mode} graph: {output}"
    )
