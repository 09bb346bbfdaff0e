"""Upstream JSON for tests. Keyword arguments use the feed's camelCase field names.

By default there is one zone holding one northbound segment with one spot 4 m to its east.
"""

from datetime import UTC, datetime, timedelta
from typing import Any

Json = dict[str, Any]

_BASE_TIME = datetime(2025, 1, 10, 9, 30, tzinfo=UTC)


def build_timestamp(offset_seconds: float = 0) -> str:
    """Return a fixed instant in the past plus `offset_seconds`, formatted as the API does."""
    return (_BASE_TIME + timedelta(seconds=offset_seconds)).isoformat().replace("+00:00", "Z")


def build_rectangle(south: float, west: float, north: float, east: float) -> list[list[float]]:
    return [[south, west], [south, east], [north, east], [north, west], [south, west]]


def build_zone(**overrides: Any) -> Json:
    return {
        "id": "zone-1",
        "name": "Batignolles",
        "polygon": build_rectangle(48.88, 2.31, 48.89, 2.33),
        "freeCount": 0,
        "updatedAt": build_timestamp(),
    } | overrides


def build_segment(**overrides: Any) -> Json:
    return {
        "id": "seg-1",
        "zoneId": "zone-1",
        "streetName": "Rue Nollet",
        "geometry": [[48.884, 2.32], [48.886, 2.32]],
        "freeCount": 0,
        "probability": 0.5,
        "updatedAt": build_timestamp(),
    } | overrides


def build_spot(**overrides: Any) -> Json:
    return {
        "id": "s-1",
        "segmentId": "seg-1",
        "lat": 48.885,
        "lng": 2.320055,
        "side": "even",
        "type": "standard",
        "maxVehicleSize": "suv",
        "status": "free",
        "probability": 0.7,
        "updatedAt": build_timestamp(),
    } | overrides


def build_snapshot(**overrides: list[Json]) -> Json:
    return {
        "zones": [build_zone()],
        "segments": [build_segment()],
        "spots": [build_spot()],
    } | overrides
