"""A complete extract: turn restrictions, footways, roundabouts, tunnels and hairpin bends."""

import asyncio
import math
import random
from itertools import pairwise

import msgspec
import pytest
from shapely import LineString

from creneau.records import SegmentRecord, SpotRecord
from creneau.schemas.common import Position
from creneau.schemas.routing import ManeuverType, TravelMode
from creneau.services.geometry import measure_straight_distance
from creneau.services.routing.directions import build_route
from creneau.services.routing.distances import measure_spot_distances
from creneau.services.routing.graph import Graph, Leg, Waypoint
from creneau.services.routing.graph_store import load_graphs
from creneau.services.routing.spot_location import locate_for_driving, locate_for_walking
from creneau.services.routing.street_import import build_graphs
from tests.support.builders import build_segment, build_spot
from tests.support.street_map import ForbiddenTurn, Way, read_forbidden_turns, read_ways


@pytest.fixture(scope="module")
def streets_path(data_directory):
    return data_directory / "monaco" / "streets.osm.pbf"


@pytest.fixture(scope="module")
def graphs(streets_path, tmp_path_factory) -> dict[TravelMode, Graph]:
    graph_directory = tmp_path_factory.mktemp("monaco")
    build_graphs(streets_path, graph_directory)
    return load_graphs(graph_directory)


@pytest.fixture(scope="module")
def ways(streets_path) -> list[Way]:
    return list(read_ways(streets_path).values())


@pytest.fixture(scope="module")
def streets(ways) -> list[Way]:
    return [way for way in ways if way.tags["highway"] in ("residential", "tertiary", "secondary")]


def interpolate(geometry: list[Position], fraction: float) -> Position:
    return LineString(geometry).interpolate(fraction, normalized=True).coords[0]


def choose_waypoint(rng: random.Random, streets: list[Way]) -> Waypoint:
    return Waypoint(interpolate(rng.choice(streets).geometry, rng.random()), radius_meters=200)


def find_leg_through(graph: Graph, turn: ForbiddenTurn) -> Leg | None:
    """Ask for the route from just before the turn to just after it."""
    return graph.find_leg(
        Waypoint(interpolate([turn.before, turn.junction], 0.5), radius_meters=1),
        Waypoint(interpolate([turn.junction, turn.after], 0.5), radius_meters=1),
    )


def build_records(street: Way, index: int) -> tuple[SegmentRecord, list[SpotRecord]]:
    """Make a segment of a whole way, junctions included, with five spots on each kerb."""
    positions = [interpolate(street.geometry, (step + 0.5) / 5) for step in range(5)]
    spots = [
        build_spot(id=f"{index}-{side}-{step}", lat=lat, lng=lng, side=side)
        for step, (lat, lng) in enumerate(positions)
        for side in ("odd", "even")
    ]
    segment = build_segment(geometry=street.geometry)
    return msgspec.convert(segment, SegmentRecord), msgspec.convert(spots, list[SpotRecord])


def test_drives_around_every_forbidden_turn(graphs, streets_path):
    turns = read_forbidden_turns(streets_path)

    legs = {turn: find_leg_through(graphs[TravelMode.DRIVING], turn) for turn in turns}

    detours_meters = [
        leg.distance_meters
        - measure_straight_distance(turn.before, turn.junction) / 2
        - measure_straight_distance(turn.junction, turn.after) / 2
        for turn, leg in legs.items()
        if leg is not None
    ]
    assert len(detours_meters) >= 10
    assert min(detours_meters) > 10


def test_walks_up_steps(graphs, ways):
    longest_edge = max(
        (edge for way in ways if way.tags["highway"] == "steps" for edge in pairwise(way.geometry)),
        key=lambda edge: measure_straight_distance(*edge),
    )
    start, end = (Waypoint(position, radius_meters=1) for position in longest_edge)

    walk = graphs[TravelMode.WALKING].find_leg(start, end)

    assert walk.distance_meters == pytest.approx(measure_straight_distance(*longest_edge), abs=1)


def test_converts_every_maneuver_of_many_routes(graphs, streets):
    rng = random.Random(0)
    pairs = [(choose_waypoint(rng, streets), choose_waypoint(rng, streets)) for _ in range(500)]

    legs = filter(None, (graphs[TravelMode.DRIVING].find_leg(*pair) for pair in pairs))
    maneuvers = [maneuver for leg in legs for maneuver in build_route(leg).maneuvers]

    roundabouts = [maneuver for maneuver in maneuvers if maneuver.type is ManeuverType.ROUNDABOUT]
    assert len({maneuver.type for maneuver in maneuvers}) >= 10
    assert {1, 2, 3} <= {roundabout.exit_number for roundabout in roundabouts}


@pytest.mark.parametrize(
    ("travel_mode", "locate_segment"),
    [(TravelMode.DRIVING, locate_for_driving), (TravelMode.WALKING, locate_for_walking)],
)
def test_derived_distances_equal_those_of_a_table_of_all_spots(
    graphs, streets, travel_mode, locate_segment
):
    graph = graphs[travel_mode]
    locations = {}
    for index, street in enumerate(streets):
        locations |= locate_segment(graph, *build_records(street, index))
    waypoints = [location.waypoint for location in locations.values()]
    rng = random.Random(0)

    matches = []
    for origin in (choose_waypoint(rng, streets) for _ in range(3)):
        distances = asyncio.run(measure_spot_distances(graph, origin, locations))
        expected_distances = graph.measure_distances(origin, waypoints)
        matches += [
            abs(distances[spot_id] - expected_meters) <= 5
            for spot_id, expected_meters in zip(locations, expected_distances, strict=True)
            if expected_meters < math.inf
        ]

    assert len(matches) > 20_000
    # OSRM may choose differently between two routes of equal cost.
    assert sum(matches) / len(matches) >= 0.999
