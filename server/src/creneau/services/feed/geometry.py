"""Planar geometry on (lat, lng) points, accurate enough at the scale of a city."""

import math
from collections.abc import Iterable, Sequence
from itertools import pairwise
from typing import NamedTuple, Self

from creneau.enums import NumberSide, RelativeSide
from creneau.records import LatLng, SpotRecord

METERS_PER_DEGREE = 111_320
# A spot this close to the centre line says nothing about its side.
_CENTER_LINE_TOLERANCE_METERS = 0.5


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float

    @classmethod
    def from_points(cls, points: Sequence[LatLng], margin_meters: float) -> Self:
        lats, lngs = zip(*points, strict=True)
        lat_margin = margin_meters / METERS_PER_DEGREE
        lng_margin = lat_margin / math.cos(math.radians(lats[0]))
        return cls(
            min(lats) - lat_margin,
            min(lngs) - lng_margin,
            max(lats) + lat_margin,
            max(lngs) + lng_margin,
        )

    def contains(self, lat: float, lng: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lng <= self.east

    def contains_all(self, points: Iterable[LatLng]) -> bool:
        return all(self.contains(lat, lng) for lat, lng in points)


def get_lateral_offset_meters(geometry: Sequence[LatLng], lat: float, lng: float) -> float:
    """Return the point's distance from the nearest edge's line: positive right, negative left."""
    meters_per_lng_degree = METERS_PER_DEGREE * math.cos(math.radians(lat))
    # Metres east (real) and north (imaginary) of the point.
    vertices = [
        complex((vertex_lng - lng) * meters_per_lng_degree, (vertex_lat - lat) * METERS_PER_DEGREE)
        for vertex_lat, vertex_lng in geometry
    ]
    nearest_distance, nearest_offset = math.inf, 0.0
    for start, end in pairwise(vertices):
        length = abs(end - start)
        if length == 0:
            continue
        # The point as seen from `start`, with the edge along the real axis.
        point = -start * length / (end - start)
        distance = abs(point - min(max(point.real, 0), length))
        if distance < nearest_distance:
            nearest_distance, nearest_offset = distance, -point.imag
    return nearest_offset


def find_even_number_side(geometry: Sequence[LatLng], spots: Iterable[SpotRecord]) -> RelativeSide:
    """Take the majority of the spots. Without one, even numbers are on the right, as in Paris."""
    right_majority = 0
    for spot in spots:
        offset_meters = get_lateral_offset_meters(geometry, spot.lat, spot.lng)
        if abs(offset_meters) > _CENTER_LINE_TOLERANCE_METERS:
            right_majority += 1 if (offset_meters > 0) == (spot.side is NumberSide.EVEN) else -1
    return RelativeSide.RIGHT if right_majority >= 0 else RelativeSide.LEFT
