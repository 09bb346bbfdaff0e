"""Spots on the street grid drawn in streets.osm, and requests for routes to them."""

from pathlib import Path

import httpx
from fastapi.testclient import TestClient

from tests.support.builders import Json, build_segment, build_snapshot, build_spot

GRID_OSM_PATH = Path(__file__).with_name("streets.osm")

# Between Rue des Dames and Rue La Condamine.
TWO_WAY_STREET = [[48.884, 2.32], [48.886, 2.32]]
SOUTHBOUND_STREET = [[48.884, 2.322], [48.886, 2.322]]
ISOLATED_STREET = [[48.888, 2.326], [48.888, 2.328]]
# On Rue des Dames, 73 m west of the two-way street.
SOUTH_WEST_ORIGIN = (48.884, 2.319)

# 4 m, the distance of a parked car from the center line.
KERB_LNG_DEGREES = 0.000055


def build_street_snapshot(geometry: list[list[float]], *spots: Json) -> Json:
    return build_snapshot(segments=[build_segment(geometry=geometry)], spots=list(spots))


def build_east_spot(street: list[list[float]], **overrides: object) -> Json:
    return build_spot(lng=street[0][1] + KERB_LNG_DEGREES, side="even") | overrides


def build_west_spot(street: list[list[float]], **overrides: object) -> Json:
    return build_spot(lng=street[0][1] - KERB_LNG_DEGREES, side="odd") | overrides


def request_route(
    client: TestClient | httpx.Client, origin: tuple[float, float], **overrides: object
) -> httpx.Response:
    """Request the route to s-1. A parameter overridden with None is left out."""
    query = {"from": f"{origin[0]},{origin[1]}", "to": "48.885,2.32", "spotId": "s-1"} | overrides
    return client.get(
        "/route", params={name: value for name, value in query.items() if value is not None}
    )


def request_distances(
    client: TestClient | httpx.Client, position: tuple[float, float], **overrides: object
) -> httpx.Response:
    """Request the driving distance from `position` to s-1."""
    body = {
        "origin": {"lat": position[0], "lng": position[1]},
        "travelMode": "driving",
        "spotIds": ["s-1"],
    }
    return client.post("/distances", json=body | overrides)
