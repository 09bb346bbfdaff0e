import pytest

from creneau.schemas.routing import MAX_SPOT_ID_COUNT
from tests.support.builders import build_segment, build_snapshot, build_spot
from tests.support.streets import (
    ISOLATED_STREET,
    SOUTH_WEST_ORIGIN,
    SOUTHBOUND_STREET,
    TWO_WAY_STREET,
    build_east_spot,
    build_street_snapshot,
    build_west_spot,
    request_distances,
    request_route,
)

# It passes the junction with Rue La Condamine, and the footway.
TWO_BLOCK_STREET = [[48.884, 2.32], [48.888, 2.32]]


def get_distances(client, origin, **overrides) -> dict[str, float | None]:
    return request_distances(client, origin, **overrides).json()["distancesMeters"]


def build_full_kerbs(street: list[list[float]]) -> list[dict]:
    """Build nine evenly spaced spots on each kerb."""
    (south, _), (north, _) = street
    lats = [south + (north - south) * (index + 0.5) / 9 for index in range(9)]
    return [
        build_kerb_spot(street, id=f"{kerb_name}-{index}", lat=lat)
        for kerb_name, build_kerb_spot in (("east", build_east_spot), ("west", build_west_spot))
        for index, lat in enumerate(lats)
    ]


@pytest.mark.parametrize("street", [TWO_WAY_STREET, SOUTHBOUND_STREET, TWO_BLOCK_STREET])
@pytest.mark.parametrize(
    ("origin", "heading"),
    [
        pytest.param(SOUTH_WEST_ORIGIN, None, id="another street"),
        pytest.param((48.886, 2.319), 90, id="towards the middle junction"),
        pytest.param((48.8851, 2.32), None, id="between the spots"),
        pytest.param((48.8851, 2.32), 180, id="between the spots with a heading"),
        pytest.param((48.8851, 2.322), 180, id="between the spots of the one-way street"),
    ],
)
def test_driving_distances_equal_the_route_lengths(
    client, ingest_snapshot, street, origin, heading
):
    spots = build_full_kerbs(street)
    ingest_snapshot(build_street_snapshot(street, *spots))
    spot_ids = [spot["id"] for spot in spots]

    distances = get_distances(client, origin, spotIds=spot_ids, headingDegrees=heading)

    routes = [request_route(client, origin, spotId=id_, headingDegrees=heading) for id_ in spot_ids]
    expected_distances = [route.json()["distanceMeters"] for route in routes]
    assert list(distances.values()) == pytest.approx(expected_distances, abs=1)


def test_a_spot_just_behind_the_car_is_a_block_away(client, ingest_snapshot):
    behind = build_east_spot(SOUTHBOUND_STREET, id="behind", lat=48.8851)
    ahead = build_east_spot(SOUTHBOUND_STREET, id="ahead", lat=48.8849)
    ingest_snapshot(build_street_snapshot(SOUTHBOUND_STREET, behind, ahead))

    distances = get_distances(client, (48.885, 2.322), spotIds=["behind", "ahead"])

    assert distances == pytest.approx({"behind": 2 * (147 + 222) - 11, "ahead": 11}, abs=2)


@pytest.mark.parametrize(
    ("origin", "expected_meters"),
    [
        pytest.param((48.884, 2.321), 73 + 56, id="by the south end, against the one-way"),
        pytest.param((48.886, 2.321), 73 + 167, id="by the north end"),
        pytest.param((48.885, 2.322), 56, id="from the same block"),
    ],
)
def test_walks_the_shortest_way(client, ingest_snapshot, origin, expected_meters):
    spot = build_east_spot(SOUTHBOUND_STREET, lat=48.8845)
    ingest_snapshot(build_street_snapshot(SOUTHBOUND_STREET, spot))

    distances = get_distances(client, origin, travelMode="walking")

    assert distances["s-1"] == pytest.approx(expected_meters, abs=2)


@pytest.mark.parametrize(
    ("travel_mode", "expected_meters"), [("walking", 29 + 56), ("driving", 56)]
)
def test_only_a_walk_includes_the_leg_from_the_origin_to_the_street(
    client, ingest_snapshot, travel_mode, expected_meters
):
    spot = build_east_spot(SOUTHBOUND_STREET, lat=48.8845)
    ingest_snapshot(build_street_snapshot(SOUTHBOUND_STREET, spot))

    distances = get_distances(client, (48.885, 2.3216), travelMode=travel_mode)

    assert distances["s-1"] == pytest.approx(expected_meters, abs=2)


def test_walks_through_a_footway_that_joins_in_the_middle_of_the_segment(client, ingest_snapshot):
    street = [[48.886, 2.322], [48.888, 2.322]]
    ingest_snapshot(build_street_snapshot(street, build_east_spot(street, lat=48.8871)))

    distances = get_distances(client, (48.887, 2.32), travelMode="walking")

    assert distances["s-1"] == pytest.approx(147 + 11, abs=2)


def test_walks_along_a_street_whose_sidewalks_are_mapped_separately(client, ingest_snapshot):
    street = [[48.884, 2.318], [48.886, 2.318]]
    ingest_snapshot(build_street_snapshot(street, build_east_spot(street)))

    distances = get_distances(client, SOUTH_WEST_ORIGIN, travelMode="walking")

    assert distances["s-1"] == pytest.approx(73 + 111, abs=2)


def test_ignores_the_heading_when_walking(client, ingest_snapshot):
    ingest_snapshot(build_snapshot())

    distances = get_distances(client, SOUTH_WEST_ORIGIN, travelMode="walking", headingDegrees=270)

    assert distances["s-1"] == pytest.approx(73 + 111, abs=2)


@pytest.mark.parametrize("travel_mode", ["driving", "walking"])
@pytest.mark.parametrize(
    "geometry",
    [
        pytest.param(ISOLATED_STREET, id="isolated"),
        pytest.param([[48.882, 2.326], [48.882, 2.328]], id="not in the graph"),
        pytest.param([[48.882, 2.327], [48.882, 2.327]], id="zero length"),
    ],
)
def test_an_unreachable_spot_is_null_and_does_not_affect_the_others(
    client, ingest_snapshot, travel_mode, geometry
):
    unreachable_spot = build_spot(id="s-2", segmentId="seg-2", lat=geometry[0][0], lng=2.327)
    ingest_snapshot(
        build_snapshot(
            segments=[build_segment(), build_segment(id="seg-2", geometry=geometry)],
            spots=[build_spot(), unreachable_spot],
        )
    )

    distances = get_distances(
        client, SOUTH_WEST_ORIGIN, travelMode=travel_mode, spotIds=["s-1", "s-2"]
    )

    assert distances == {"s-1": pytest.approx(73 + 111, abs=2), "s-2": None}


@pytest.mark.parametrize("id_count", [0, 1, MAX_SPOT_ID_COUNT])
def test_unknown_spots_are_null(client, ingest_snapshot, id_count):
    ingest_snapshot(build_snapshot())
    spot_ids = [f"unknown-{index}" for index in range(id_count)]

    assert get_distances(client, SOUTH_WEST_ORIGIN, spotIds=spot_ids) == dict.fromkeys(spot_ids)


def test_refuses_an_origin_more_than_200_meters_from_any_street(client, ingest_snapshot):
    ingest_snapshot(build_snapshot())

    response = request_distances(client, (45.76, 4.83))

    assert (response.status_code, response.json()["code"]) == (404, "originOffNetwork")


def test_is_unavailable_before_the_first_ingest(client):
    assert request_distances(client, SOUTH_WEST_ORIGIN).status_code == 503


def test_forbids_caching(client, ingest_snapshot):
    ingest_snapshot(build_snapshot())

    assert request_distances(client, SOUTH_WEST_ORIGIN).headers["cache-control"] == "no-store"


@pytest.mark.parametrize(
    ("overrides", "expected_parameter"),
    [
        ({"origin": {"lat": 91, "lng": 2.3}}, "origin.lat"),
        ({"origin": {"lat": 48.8, "lng": 181}}, "origin.lng"),
        ({"travelMode": "cycling"}, "travelMode"),
        ({"headingDegrees": -1}, "headingDegrees"),
        ({"spotIds": ["s-1", "s\0"]}, "spotIds.1"),
        ({"spotIds": ["s-1"] * (MAX_SPOT_ID_COUNT + 1)}, "spotIds"),
    ],
)
def test_names_an_invalid_field(client, overrides, expected_parameter):
    response = request_distances(client, SOUTH_WEST_ORIGIN, **overrides)

    assert (response.status_code, response.json()["parameter"]) == (422, expected_parameter)


def test_names_a_coordinate_that_is_nan(client):
    body = '{"origin": {"lat": NaN, "lng": 2.3}, "travelMode": "driving", "spotIds": []}'

    response = client.post("/distances", content=body, headers={"content-type": "application/json"})

    assert (response.status_code, response.json()["parameter"]) == (422, "origin.lat")
