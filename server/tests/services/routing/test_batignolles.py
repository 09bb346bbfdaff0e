"""Routes from three origins to each of the 1,911 real spots."""

import asyncio
import heapq
import random
from dataclasses import dataclass
from datetime import UTC, datetime
from itertools import pairwise

import pytest

from creneau.records import EMPTY_SNAPSHOT, SegmentRecord, SpotRecord
from creneau.schemas.common import Position
from creneau.schemas.routing import Route, TravelMode
from creneau.services.feed.ingest import plan_ingest
from creneau.services.feed.inventory import Inventory, build_inventory
from creneau.services.geometry import Bounds, CenterLine, measure_straight_distance
from creneau.services.routing.service import RoutingService
from creneau.services.routing.street_import import build_graphs
from tests.support.paris_addresses import load_paris_addresses
from tests.support.street_map import find_illegal_edges, read_ways

# Position and heading: north-west and east of the coverage, and in the middle of it.
ORIGINS = [((48.8925, 2.3105), None), ((48.8855, 2.3310), 200), ((48.8860, 2.3195), 310)]
MAX_DISTANCE_ERROR_METERS = 5


@dataclass(frozen=True)
class Trip:
    spot: SpotRecord
    segment: SegmentRecord
    route: Route
    # From /distances.
    distance_meters: float


@pytest.fixture(scope="module")
def streets_path(data_directory):
    return data_directory / "batignolles" / "streets.osm.pbf"


@pytest.fixture(scope="module")
def inventory(data_directory) -> Inventory:
    body = (data_directory / "batignolles" / "feed.json").read_bytes()
    plan = plan_ingest(body, EMPTY_SNAPSHOT, Bounds(48, 2, 49, 3), datetime.now(UTC))
    return build_inventory(plan.changes)


@pytest.fixture(scope="module")
def service(streets_path, tmp_path_factory) -> RoutingService:
    graph_directory = tmp_path_factory.mktemp("batignolles")
    build_graphs(streets_path, graph_directory)
    return RoutingService(graph_directory)


@pytest.fixture(scope="module")
def trips(service, inventory) -> list[Trip]:
    async def list_trips(origin: Position, heading: float | None) -> list[Trip]:
        distances = await service.measure_distances(
            origin, heading, TravelMode.DRIVING, inventory, list(inventory.spots)
        )
        return [
            Trip(
                spot,
                inventory.segments[spot.segment_id],
                await service.find_route_to_spot(origin, heading, inventory, spot.id),
                distances[spot.id],
            )
            for spot in inventory.spots.values()
        ]

    return [trip for origin in ORIGINS for trip in asyncio.run(list_trips(*origin))]


def measure_lateral_offset(geometry, position) -> float:
    return CenterLine(geometry).measure_lateral_offsets([position])[0]


def is_on_the_right(trip: Trip) -> bool:
    return measure_lateral_offset(trip.route.polyline[-2:], (trip.spot.lat, trip.spot.lng)) > 0


@pytest.mark.parametrize("travel_mode", TravelMode)
@pytest.mark.parametrize(("origin", "heading"), ORIGINS)
def test_every_spot_is_reachable(service, inventory, origin, heading, travel_mode):
    distances = asyncio.run(
        service.measure_distances(origin, heading, travel_mode, inventory, list(inventory.spots))
    )

    assert sum(distance is not None for distance in distances.values()) == 1911


def test_every_route_ends_on_the_street_of_its_spot(trips):
    assert [
        trip.spot.id
        for trip in trips
        if trip.route.maneuvers[-1].street_name != trip.segment.street_name
        or abs(measure_lateral_offset(trip.segment.geometry, trip.route.polyline[-1])) > 0.5
    ] == []


def test_a_spot_is_on_the_left_only_on_a_one_way_street(trips, streets_path):
    left_trips = (trip for trip in trips if not is_on_the_right(trip))
    reversed_edges = list({tuple(trip.route.polyline[:-3:-1]) for trip in left_trips})

    illegal_edges = find_illegal_edges(reversed_edges, read_ways(streets_path).values())

    assert illegal_edges == reversed_edges != []


def test_no_route_runs_against_a_one_way_street(trips, streets_path):
    edges = {edge for trip in trips for edge in pairwise(trip.route.polyline)}

    assert find_illegal_edges(edges, read_ways(streets_path).values()) == []


def test_every_last_segment_is_long_enough_to_have_a_bearing(trips):
    assert min(measure_straight_distance(*trip.route.polyline[-2:]) for trip in trips) >= 1


def test_distances_agree_with_the_routes(trips):
    errors_meters = [abs(trip.distance_meters - trip.route.distance_meters) for trip in trips]

    assert max(errors_meters) <= MAX_DISTANCE_ERROR_METERS


def project_onto_street(spot: SpotRecord, inventory: Inventory) -> Position:
    center_line = CenterLine(inventory.segments[spot.segment_id].geometry)
    return center_line.get_position(center_line.find_offset((spot.lat, spot.lng)))


def test_no_walk_from_an_address_is_shorter_than_the_straight_line(
    service, inventory, data_directory
):
    addresses = load_paris_addresses(data_directory).inside
    walk_ends = {spot.id: project_onto_street(spot, inventory) for spot in inventory.spots.values()}
    assert len(addresses) > 3000

    for address in addresses:
        origin = (address.lat, address.lng)
        straight_distances = {
            spot_id: measure_straight_distance(origin, end) for spot_id, end in walk_ends.items()
        }
        nearest_ids = heapq.nsmallest(20, straight_distances, key=straight_distances.get)

        distances = asyncio.run(
            service.measure_distances(origin, None, TravelMode.WALKING, inventory, nearest_ids)
        )

        for spot_id, distance in distances.items():
            min_distance = straight_distances[spot_id] - MAX_DISTANCE_ERROR_METERS
            assert distance >= min_distance, (address, spot_id)


def test_a_walk_is_about_as_long_as_the_straight_line(service, inventory):
    """The stock foot profile fails this: it lacks the streets whose sidewalks are separate."""
    spots = list(inventory.spots.values())
    detours_meters = []
    for origin_spot in random.Random(0).sample(spots, 10):
        origin = (origin_spot.lat, origin_spot.lng)
        distances = asyncio.run(
            service.measure_distances(
                origin, None, TravelMode.WALKING, inventory, list(inventory.spots)
            )
        )
        detours_meters += [
            distances[spot.id] - measure_straight_distance(origin, (spot.lat, spot.lng))
            for spot in spots
        ]

    assert 0 < sum(detours_meters) / len(detours_meters) < 250
