"""Locates a segment's spots on a graph, relative to reference points that many spots share.

Snapping coordinates is most of the cost of an OSRM table. But a route cannot join or leave a
street between two junctions, so the distance to every spot on such a stretch follows from the
distance to one or two reference points, and only those need snapping. OSRM itself confirms that a
stretch has no junction; a spot on no such stretch is its own reference. A spot that cannot be
snapped gets no location, since it would fail a whole table.
"""

import math
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from creneau.enums import NumberSide, RelativeSide
from creneau.records import SegmentRecord, SpotRecord
from creneau.services.geometry import CenterLine
from creneau.services.routing.graph import Graph, Waypoint

# Allows for a feed whose geometry differs from OpenStreetMap's. A spot that is farther from every
# drivable street is unreachable, rather than reached from another street.
DRIVING_RADIUS_METERS = 10
# A street closed to pedestrians is reached from the nearest footway.
WALKING_RADIUS_METERS = 50
# How much a stretch's length may differ between the feed and the graph. With the shift below and
# rounding, it keeps a derived distance within 3 m of the measured one.
LENGTH_TOLERANCE_METERS = 2.0
# Snap distances closer than this are to the same street.
_SNAP_TOLERANCE_METERS = 0.3
# At most 0.5 m along the diagonal.
_JUNCTION_SHIFT_DEGREES = 3e-6
# OSRM trims a route's first or last meter at a junction, so a stretch is checked with this
# much more at each end.
_STRETCH_MARGIN_METERS = 1.5


class Reference(NamedTuple):
    waypoint: Waypoint
    # The distance to the spot minus the distance to `waypoint`.
    offset_meters: float


class SpotLocation(NamedTuple):
    waypoint: Waypoint
    # The distance to the spot is the smallest that these give.
    references: tuple[Reference, ...]


class _Projection(NamedTuple):
    """A spot projected onto its segment."""

    # It comes first so that projections sort along the street.
    offset_meters: float
    spot_id: str
    waypoint: Waypoint


def locate_for_driving(
    graph: Graph, segment: SegmentRecord, spots: Sequence[SpotRecord]
) -> dict[str, SpotLocation]:
    """Put each spot on its segment, in the direction of travel that has it on the right.

    The spot's own coordinates would not do: near a corner they can be closer to the cross street.
    """
    forward, backward = CenterLine(segment.geometry), CenterLine(segment.geometry[::-1])
    is_even_on_right = segment.even_number_side is RelativeSide.RIGHT
    right_side = NumberSide.EVEN if is_even_on_right else NumberSide.ODD
    projections_by_lane: dict[CenterLine, list[_Projection]] = {forward: [], backward: []}
    for spot in spots:
        near_lane, far_lane = (
            (forward, backward) if spot.side is right_side else (backward, forward)
        )
        near, far = _project_onto_lane(near_lane, spot), _project_onto_lane(far_lane, spot)
        near_meters = graph.measure_snap_distance(near.waypoint)
        far_meters = graph.measure_snap_distance(far.waypoint)
        # Against a one-way street, the near lane snaps to another street or to none.
        if far_meters + _SNAP_TOLERANCE_METERS < near_meters:
            projections_by_lane[far_lane].append(far)
        elif near_meters < math.inf:
            projections_by_lane[near_lane].append(near)

    locations: dict[str, SpotLocation] = {}
    for lane, projections in projections_by_lane.items():
        locations |= _locate_along_lane(graph, lane, sorted(projections))
    return locations


def locate_for_walking(
    graph: Graph, segment: SegmentRecord, spots: Sequence[SpotRecord]
) -> dict[str, SpotLocation]:
    """A pedestrian enters by either end of the segment, and adjacent segments share their ends."""
    center_line = CenterLine(segment.geometry)
    projections = []
    for spot in spots:
        offset_meters = center_line.find_offset((spot.lat, spot.lng))
        waypoint = Waypoint(center_line.get_position(offset_meters), WALKING_RADIUS_METERS)
        if graph.can_snap(waypoint):
            projections.append(_Projection(offset_meters, spot.id, waypoint))

    start = Waypoint(segment.geometry[0], WALKING_RADIUS_METERS)
    end = Waypoint(segment.geometry[-1], WALKING_RADIUS_METERS)
    if not _is_unbranched(graph, start, end, center_line.length_meters):
        return _locate_individually(projections)

    start, end = _shift_off_junction(start), _shift_off_junction(end)
    return {
        projection.spot_id: SpotLocation(
            projection.waypoint,
            (
                Reference(start, projection.offset_meters),
                Reference(end, center_line.length_meters - projection.offset_meters),
            ),
        )
        for projection in projections
    }


def _project_onto_lane(lane: CenterLine, spot: SpotRecord) -> _Projection:
    offset_meters = lane.find_offset((spot.lat, spot.lng))
    return _Projection(offset_meters, spot.id, _create_lane_waypoint(lane, offset_meters))


def _create_lane_waypoint(lane: CenterLine, offset_meters: float) -> Waypoint:
    heading_degrees = lane.get_heading_degrees(offset_meters)
    return Waypoint(lane.get_position(offset_meters), DRIVING_RADIUS_METERS, heading_degrees)


def _locate_along_lane(
    graph: Graph, lane: CenterLine, projections: Sequence[_Projection]
) -> dict[str, SpotLocation]:
    """Halve the spots until each part lies on one stretch, whose last spot is the reference."""
    if len(projections) < 2:
        return _locate_individually(projections)

    first, last = projections[0], projections[-1]
    start_meters = first.offset_meters - _STRETCH_MARGIN_METERS
    end_meters = last.offset_meters + _STRETCH_MARGIN_METERS
    start, end = _create_lane_waypoint(lane, start_meters), _create_lane_waypoint(lane, end_meters)
    if _is_unbranched(graph, start, end, end_meters - start_meters):
        return {
            projection.spot_id: SpotLocation(
                projection.waypoint,
                (Reference(last.waypoint, projection.offset_meters - last.offset_meters),),
            )
            for projection in projections
        }

    middle = len(projections) // 2
    first_half = _locate_along_lane(graph, lane, projections[:middle])
    return first_half | _locate_along_lane(graph, lane, projections[middle:])


def _locate_individually(projections: Iterable[_Projection]) -> dict[str, SpotLocation]:
    return {
        projection.spot_id: SpotLocation(projection.waypoint, (Reference(projection.waypoint, 0),))
        for projection in projections
    }


def _shift_off_junction(waypoint: Waypoint) -> Waypoint:
    """Exactly on a junction, OSRM searches for each street that meets there: 25% more time."""
    lat, lng = waypoint.position
    shifted_position = (lat + _JUNCTION_SHIFT_DEGREES, lng + _JUNCTION_SHIFT_DEGREES)
    return waypoint._replace(position=shifted_position)


def _is_unbranched(graph: Graph, start: Waypoint, end: Waypoint, length_meters: float) -> bool:
    """Whether the route from `start` to `end` is `length_meters` long and passes no junction."""
    leg = graph.find_leg(start, end)
    if leg is None or abs(leg.distance_meters - length_meters) > LENGTH_TOLERANCE_METERS:
        return False
    vertices = dict.fromkeys(vertex for step in leg.steps for vertex in step.geometry)
    return not any(map(graph.is_junction, list(vertices)[1:-1]))
