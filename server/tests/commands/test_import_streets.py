import shutil
from pathlib import Path

import httpx
import osmium
import pytest
from typer.testing import CliRunner

from creneau.cli import app
from creneau.schemas.routing import TravelMode
from creneau.services.routing.graph import Waypoint
from creneau.services.routing.graph_store import load_graphs
from tests.support.builders import build_snapshot
from tests.support.process import run_server
from tests.support.streets import GRID_OSM_PATH, SOUTH_WEST_ORIGIN, request_route

GRID_XML = GRID_OSM_PATH.read_text()
RENAMED_GRID_XML = GRID_XML.replace("Rue Nollet", "Rue Neuve")


@pytest.fixture
def target_directory(tmp_path: Path) -> Path:
    """OSRM itself mishandles both the space and the extension in this path."""
    return tmp_path / "var" / "paris.osm graphs"


@pytest.fixture
def populated_directory(graph_directory: Path, target_directory: Path) -> Path:
    return shutil.copytree(graph_directory, target_directory, symlinks=True)


@pytest.fixture
def run_import(tmp_path: Path, target_directory: Path):
    def run(file_name: str, content: str | None = None):
        if content is not None:
            (tmp_path / file_name).write_text(content)
        return CliRunner().invoke(
            app,
            ["import-streets", str(tmp_path / file_name)],
            env={"GRAPH_DIRECTORY": str(target_directory)},
        )

    return run


def list_covering_modes(graph_directory: Path) -> list[TravelMode]:
    waypoint = Waypoint(SOUTH_WEST_ORIGIN, radius_meters=1)
    return [
        mode for mode, graph in load_graphs(graph_directory).items() if graph.can_snap(waypoint)
    ]


def read_files(directory: Path) -> dict[Path, bytes | None]:
    return {path: path.read_bytes() if path.is_file() else None for path in directory.rglob("*")}


def get_arrival_street(server_url: str) -> str:
    with httpx.Client(base_url=server_url, timeout=60) as client:
        return request_route(client, SOUTH_WEST_ORIGIN).json()["maneuvers"][-1]["streetName"]


def test_builds_both_graphs_from_an_xml_file(run_import, target_directory):
    result = run_import("my streets.osm", GRID_XML)

    assert result.exit_code == 0
    assert list_covering_modes(target_directory) == list(TravelMode)


def test_builds_both_graphs_from_a_pbf_file(run_import, target_directory, tmp_path):
    with osmium.SimpleWriter(tmp_path / "streets.osm.pbf") as writer:
        osmium.apply(GRID_OSM_PATH, writer)

    result = run_import("streets.osm.pbf")

    assert result.exit_code == 0
    assert list_covering_modes(target_directory) == list(TravelMode)


def test_reports_each_step(run_import):
    output = run_import("streets.osm", GRID_XML).output

    assert "Building the driving graph: extract" in output
    assert "Building the walking graph: customize" in output


def test_deletes_the_version_that_it_replaces(run_import, populated_directory):
    previous_version = (populated_directory / "current").resolve()

    run_import("streets.osm", GRID_XML)

    assert not previous_version.exists()
    assert len(list(populated_directory.glob("version-*"))) == 1


@pytest.mark.parametrize(
    ("file_name", "content", "expected_message"),
    [
        ("streets.csv", GRID_XML, "is not an .osm or .osm.pbf file"),
        ("streets.osm", "", "is empty"),
        ("streets.osm", GRID_XML[:-200], "is not valid OpenStreetMap data: XML parsing error"),
        ("streets.osm.pbf", "<html>404</html>", "is not valid OpenStreetMap data: PBF error"),
        ("streets.osm", '<osm version="0.6"/>', "contains no street that allows driving"),
    ],
    ids=["wrong type", "empty", "truncated", "corrupt", "no streets"],
)
def test_explains_what_is_wrong_with_a_file(run_import, file_name, content, expected_message):
    result = run_import(file_name, content)

    assert result.exit_code == 1
    assert f"{file_name} {expected_message}" in result.stderr


def test_refuses_a_missing_file(run_import):
    result = run_import("missing.osm")

    assert result.exit_code == 2
    assert "Invalid value" in result.stderr


def test_explains_that_the_directory_cannot_be_created(run_import, target_directory):
    target_directory.parent.write_text("a file, not a directory")

    result = run_import("streets.osm", GRID_XML)

    assert result.exit_code == 1
    assert "Not a directory" in result.stderr


def test_changes_nothing_if_the_second_graph_fails(run_import, populated_directory):
    motorways_xml = GRID_XML.replace("residential", "motorway").replace('"footway"', '"motorway"')
    expected_files = read_files(populated_directory)

    result = run_import("streets.osm", motorways_xml)

    assert "contains no street that allows walking" in result.stderr
    assert read_files(populated_directory) == expected_files


def test_takes_effect_at_the_next_restart_and_not_before(
    run_import, populated_directory, environment, upstream
):
    upstream.set_snapshot(build_snapshot())
    environment["GRAPH_DIRECTORY"] = str(populated_directory)

    with run_server(environment) as server:
        run_import("streets.osm", RENAMED_GRID_XML)
        street_before_restart = get_arrival_street(server.url)
    with run_server(environment) as server:
        street_after_restart = get_arrival_street(server.url)

    assert (street_before_restart, street_after_restart) == ("Rue Nollet", "Rue Neuve")
