"""Builds the driving and walking graphs from an OpenStreetMap file with OSRM's tools."""

import os
import subprocess
import sys
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from importlib.resources import files
from pathlib import Path

from creneau.schemas.routing import TravelMode
from creneau.services.routing.graph_store import create_version, get_graph_path

SUPPORTED_SUFFIXES = (".osm", ".osm.pbf")

_OSRM_PROFILE_DIRECTORY = Path(str(files("osrm"))) / "share" / "profiles"
_PROFILE_PATHS = {
    TravelMode.DRIVING: _OSRM_PROFILE_DIRECTORY / "car.lua",
    TravelMode.WALKING: Path(__file__).with_name("walking.lua"),
}


class StreetImportError(Exception):
    """The graphs could not be built. The message is written for the operator."""


@dataclass(frozen=True)
class BuildStep:
    travel_mode: TravelMode
    tool: str
    arguments: Sequence[str | Path]


def build_graphs(
    osm_path: Path,
    graph_directory: Path,
    track_progress: Callable[[Sequence[BuildStep]], Iterable[BuildStep]] = iter,
) -> None:
    """Build both graphs and make them current. On failure the current graphs are unchanged."""
    if not osm_path.name.endswith(SUPPORTED_SUFFIXES):
        raise StreetImportError(f"{osm_path} is not an .osm or .osm.pbf file.")
    if osm_path.stat().st_size == 0:
        raise StreetImportError(f"{osm_path} is empty.")

    with create_version(graph_directory) as version_directory:
        for step in track_progress(_list_build_steps(osm_path, version_directory)):
            _run_build_step(step, osm_path)


def _list_build_steps(osm_path: Path, version_directory: Path) -> list[BuildStep]:
    steps = []
    for travel_mode, profile_path in _PROFILE_PATHS.items():
        graph_path = get_graph_path(version_directory, travel_mode)
        extract_arguments = ("--profile", profile_path, "--output", graph_path, osm_path.absolute())
        steps += [
            BuildStep(travel_mode, "extract", extract_arguments),
            BuildStep(travel_mode, "partition", (graph_path,)),
            BuildStep(travel_mode, "customize", (graph_path,)),
        ]
    return steps


def _run_build_step(step: BuildStep, osm_path: Path) -> None:
    process = subprocess.run(
        [sys.executable, "-m", "osrm", step.tool, "--verbosity", "ERROR", *step.arguments],
        # walking.lua requires the stock foot profile.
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
