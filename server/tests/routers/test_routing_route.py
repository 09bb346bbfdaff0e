import pytest

from tests.support.builders import build_snapshot
from tests.support.streets import (
    ISOLATED_STREET,
    SOUTH_WEST_ORIGIN,
    SOUTHBOUND_STREET,
    TWO_WAY_STREET,
    build_east_spot,
    build_street_snapshot,
    build_west_spot,
    request_route,
)

pytestmark = pytest.mark.usefixtures("ingest_default_snapshot")


@pytest.fixture
def ingest_default_snapshot(ingest_snapshot):
    ingest_snapshot(build_snapshot())


def get_direction(start: list[float], end: list[float]) -> str:
    lat_change, lng_change = end[0] - start[0], end[1] - start[1]
    if abs(lat_change) > abs(lng_change):
        return "north" if lat_change > 0 else "south"
    return "east" if lng_change > 0 else "west"


def get_departure_direction(response) -> str:
    return get_direction(*response.json()["polyline"][:2])


def get_arrival_direction(response) -> str:
    return get_direction(*response.json()["polyline"][-2:])


def get_error(response) -> tuple[int, str, str | None]:
    return response.status_code, response.json()["code"], response.json()["parameter"]


def test_follows_the_streets_to_the_point_level_with_the_spot(client):
    route = request_route(client, SOUTH_WEST_ORIGIN).json()

    assert route["polyline"] == [[48.884, 2.319], [48.884, 2.32], [48.885, 2.32]]
    assert route["distanceMeters"] == pytest.approx(73 + 111, abs=1)


def test_estimates_the_duration_at_an_urban_speed(client):
    route = request_route(client, SOUTH_WEST_ORIGIN).json()

    assert 10 < route["distanceMeters"] / route["durationSeconds"] * 3.6 < 30


def test_lists_each_maneuver_with_its_street_and_vertex(client):
    maneuvers = request_route(client, SOUTH_WEST_ORIGIN).json()["maneuvers"]

    assert [maneuver["type"] for maneuver in maneuvers] == ["depart", "turn", "arrive"]
    assert maneuvers[1] == {
        "type": "turn",
        "modifier": "left",
        "exitNumber": None,
        "streetName": "Rue Nollet",
        "position": [48.884, 2.32],
        "polylineIndex": 1,
    }


@pytest.mark.parametrize("geometry", [TWO_WAY_STREET, TWO_WAY_STREET[::-1]])
@pytest.mark.parametrize(
    ("build_kerb_spot", "expected_direction"),
    [(build_east_spot, "north"), (build_west_spot, "south")],
)
def test_arrives_with_the_spot_on_the_right_of_a_two_way_street(
    client, ingest_snapshot, geometry, build_kerb_spot, expected_direction
):
    ingest_snapshot(build_street_snapshot(geometry, build_kerb_spot(geometry)))

    response = request_route(client, SOUTH_WEST_ORIGIN)

    assert get_arrival_direction(response) == expected_direction


@pytest.mark.parametrize(("side", "expected_direction"), [("even", "north"), ("odd", "south")])
def test_takes_the_kerb_of_a_spot_on_the_center_line_from_its_side(
    client, ingest_snapshot, side, expected_direction
):
    spot = build_east_spot(TWO_WAY_STREET, lng=2.32, side=side)
    ingest_snapshot(build_street_snapshot(TWO_WAY_STREET, spot))

    response = request_route(client, SOUTH_WEST_ORIGIN)

    assert get_arrival_direction(response) == expected_direction


def test_keeps_the_spot_on_the_right_if_the_feed_draws_the_street_off_center(
    client, ingest_snapshot
):
    street_6_meters_west = [[lat, lng - 0.00008] for lat, lng in TWO_WAY_STREET]
    ingest_snapshot(
        build_street_snapshot(street_6_meters_west, build_east_spot(street_6_meters_west))
    )

    response = request_route(client, SOUTH_WEST_ORIGIN)

    assert get_arrival_direction(response) == "north"


@pytest.mark.parametrize("build_kerb_spot", [build_east_spot, build_west_spot])
def test_follows_a_one_way_street_to_either_kerb(client, ingest_snapshot, build_kerb_spot):
    ingest_snapshot(build_street_snapshot(SOUTHBOUND_STREET, build_kerb_spot(SOUTHBOUND_STREET)))

    response = request_route(client, SOUTH_WEST_ORIGIN)

    assert get_arrival_direction(response) == "south"


def test_ends_on_the_own_street_of_a_spot_that_is_nearer_to_the_cross_street(
    client, ingest_snapshot
):
    corner_spot = build_east_spot(TWO_WAY_STREET, lat=48.884005)
    ingest_snapshot(build_street_snapshot(TWO_WAY_STREET, corner_spot))

    response = request_route(client, SOUTH_WEST_ORIGIN)

    assert response.json()["maneuvers"][-1]["streetName"] == "Rue Nollet"
    assert get_arrival_direction(response) == "north"


def test_follows_a_spot_that_moved(client, ingest_snapshot):
    request_route(client, SOUTH_WEST_ORIGIN)
    moved_spot = build_east_spot(TWO_WAY_STREET, lat=48.8855)
    ingest_snapshot(build_street_snapshot(TWO_WAY_STREET, moved_spot))

    route = request_route(client, SOUTH_WEST_ORIGIN).json()

    assert route["polyline"][-1] == [48.8855, 2.32]


def test_ends_beside_the_destination_without_a_spot_id(client):
    response = request_route(client, SOUTH_WEST_ORIGIN, to="48.887,2.3179", spotId=None)

    assert response.json()["polyline"][-1] == [48.887, 2.318]
    assert get_arrival_direction(response) == "south"


@pytest.mark.parametrize(("heading", "expected_direction"), [(80.5, "east"), (275, "west")])
def test_departs_in_the_direction_of_the_heading(client, heading, expected_direction):
    response = request_route(client, SOUTH_WEST_ORIGIN, headingDegrees=heading)

    assert get_departure_direction(response) == expected_direction


def test_reads_a_heading_of_360_as_north(client):
    response = request_route(client, (48.8842, 2.318), headingDegrees=360)

    assert get_departure_direction(response) == "north"


def test_ignores_a_heading_against_a_one_way_street(client):
    response = request_route(client, (48.885, 2.322), headingDegrees=0)

    assert response.json()["polyline"][0] == [48.885, 2.322]
    assert get_departure_direction(response) == "south"


def test_starts_on_the_nearest_street_within_200_meters(client):
    route = request_route(client, (48.8823, 2.319)).json()

    assert route["polyline"][0] == [48.884, 2.319]


def test_refuses_an_origin_more_than_200_meters_from_any_street(client):
    response = request_route(client, (48.8821, 2.319), headingDegrees=90)

    assert get_error(response) == (404, "originOffNetwork", "from")


def test_refuses_a_destination_more_than_200_meters_from_any_street(client):
    response = request_route(client, SOUTH_WEST_ORIGIN, to="45.76,4.83", spotId=None)

    assert get_error(response) == (404, "destinationOffNetwork", "to")


def test_refuses_an_unknown_spot(client):
    response = request_route(client, SOUTH_WEST_ORIGIN, spotId="s-404")

    assert get_error(response) == (404, "spotNotFound", "spotId")


def test_finds_no_route_to_an_isolated_street(client, ingest_snapshot):
    spot = build_east_spot(ISOLATED_STREET, lat=48.88804, lng=2.327)
    ingest_snapshot(build_street_snapshot(ISOLATED_STREET, spot))

    assert get_error(request_route(client, SOUTH_WEST_ORIGIN)) == (404, "routeNotFound", None)


def test_finds_no_route_to_a_street_that_the_graph_lacks(client, ingest_snapshot):
    missing_street = [[48.8845, 2.3205], [48.8855, 2.3205]]
    ingest_snapshot(build_street_snapshot(missing_street, build_east_spot(missing_street)))

    assert get_error(request_route(client, SOUTH_WEST_ORIGIN)) == (404, "routeNotFound", "spotId")


def test_forbids_caching(client):
    assert request_route(client, SOUTH_WEST_ORIGIN).headers["cache-control"] == "no-store"


@pytest.mark.parametrize("parameter", ["from", "to"])
@pytest.mark.parametrize(
    "value",
    [
        "nan,2.3",
        "48.8,inf",
        "90.1,2.3",
        "48.8,-180.1",
        "48.8,2.3\0",
        "48.8",
        "48.8,2.3,5",
        "",
        None,
    ],
)
def test_names_an_invalid_position(client, parameter, value):
    response = request_route(client, SOUTH_WEST_ORIGIN, **{parameter: value})

    assert get_error(response) == (422, "invalidParameter", parameter)


@pytest.mark.parametrize(
    ("parameter", "value"),
    [("headingDegrees", "nan"), ("headingDegrees", -1), ("headingDegrees", 361), ("spotId", "s\0")],
)
def test_names_an_invalid_optional_parameter(client, parameter, value):
    response = request_route(client, SOUTH_WEST_ORIGIN, **{parameter: value})

    assert get_error(response) == (422, "invalidParameter", parameter)
