"""Converts OSRM's steps to the API's polyline and maneuvers."""

from creneau.schemas.common import Position
from creneau.schemas.routing import Maneuver, Route
from creneau.services.geometry import measure_straight_distance
from creneau.services.routing.graph import Leg

# The app derives the side of the street from the last segment's bearing. Coordinates are rounded
# to 0.1 m, which turns a segment of this length by 6 degrees at most.
MIN_LAST_SEGMENT_METERS = 1.0


def build_route(leg: Leg) -> Route:
    vertices = [leg.steps[0].geometry[0]]
    start_indices = []
    for step in leg.steps:
        start_indices.append(len(vertices) - 1)
        for position in step.geometry:
            if position != vertices[-1]:
                vertices.append(position)

    polyline = _merge_short_last_segments(vertices)
    last_index = len(polyline) - 1
    polyline_indices = [min(index, last_index) for index in start_indices[:-1]] + [last_index]
    return Route(
        polyline=polyline,
        maneuvers=[
            Maneuver(
                type=step.maneuver_type,
                modifier=step.modifier,
                exit_number=step.exit_number,
                street_name=step.street_name,
                position=polyline[polyline_index],
                polyline_index=polyline_index,
            )
            for step, polyline_index in zip(leg.steps, polyline_indices, strict=True)
        ],
        distance_meters=leg.distance_meters,
        duration_seconds=leg.duration_seconds,
    )


def _merge_short_last_segments(vertices: list[Position]) -> list[Position]:
    *approach, end = vertices
    while approach and measure_straight_distance(approach[-1], end) < MIN_LAST_SEGMENT_METERS:
        approach.pop()
    return [*approach, end] if approach else [end, end]
