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
from creneau.services.routing.geometry import CenterLine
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


class _Bay(NamedTuple):
    # It comes first so that bays sort along the street.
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
    bays_by_lane: dict[CenterLine, list[_Bay]] = {forward: [], backward: []}
    for spot in spots:
        is_right = (spot.side is NumberSide.EVEN) == (
            segment.even_number_side is RelativeSide.RIGHT
        )
        near_lane, far_lane = (forward, backward) if is_right else (backward, forward)
        near_bay, far_bay = _create_lane_bay(near_lane, spot), _create_lane_bay(far_lane, spot)
        near_meters = graph.measure_snap_distance(near_bay.waypoint)
        far_meters = graph.measure_snap_distance(far_bay.waypoint)
        # Against a one-way street, the near lane snaps to another street or to none.
        if far_meters + _SNAP_TOLERANCE_METERS < near_meters:
            bays_by_lane[far_lane].append(far_bay)
        elif near_meters < math.inf:
            bays_by_lane[near_lane].append(near_bay)

    locations: dict[str, SpotLocation] = {}
    for lane, bays in bays_by_lane.items():
        locations |= _locate_along_lane(graph, lane, sorted(bays))
    return locations


def locate_for_walking(
    graph: Graph, segment: SegmentRecord, spots: Sequence[SpotRecord]
) -> dict[str, SpotLocation]:
    """A pedestrian enters by either end of the segment, and adjacent segments share their ends."""
    center_line = CenterLine(segment.geometry)
    bays = []
    for spot in spots:
        offset_meters = center_line.find_offset((spot.lat, spot.lng))
        waypoint = Waypoint(center_line.get_position(offset_meters), WALKING_RADIUS_METERS)
        if graph.can_snap(waypoint):
            bays.append(_Bay(offset_meters, spot.id, waypoint))

    start = Waypoint(segment.geometry[0], WALKING_RADIUS_METERS)
    end = Waypoint(segment.geometry[-1], WALKING_RADIUS_METERS)
    if not _is_unbranched(graph, start, end, center_line.length_meters):
        return _locate_individually(bays)

    start, end = _shift_off_junction(start), _shift_off_junction(end)
    return {
        bay.spot_id: SpotLocation(
            bay.waypoint,
            (
                Reference(start, bay.offset_meters),
                Reference(end, center_line.length_meters - bay.offset_meters),
            ),
        )
        for bay in bays
    }


def _create_lane_bay(lane: CenterLine, spot: SpotRecord) -> _Bay:
    offset_meters = lane.find_offset((spot.lat, spot.lng))
    return _Bay(offset_meters, spot.id, _create_lane_waypoint(lane, offset_meters))


def _create_lane_waypoint(lane: CenterLine, offset_meters: float) -> Waypoint:
    heading_degrees = lane.get_heading_degrees(offset_meters)
    return Waypoint(lane.get_position(offset_meters), DRIVING_RADIUS_METERS, heading_degrees)


def _locate_along_lane(
    graph: Graph, lane: CenterLine, bays: Sequence[_Bay]
) -> dict[str, SpotLocation]:
    """Halve `bays` until each part lies on one stretch, whose last bay is then the reference."""
    if len(bays) < 2:
        return _locate_individually(bays)

    first, last = bays[0], bays[-1]
    start_meters = first.offset_meters - _STRETCH_MARGIN_METERS
    end_meters = last.offset_meters + _STRETCH_MARGIN_METERS
    start, end = _create_lane_waypoint(lane, start_meters), _create_lane_waypoint(lane, end_meters)
    if _is_unbranched(graph, start, end, end_meters - start_meters):
        return {
            bay.spot_id: SpotLocation(
                bay.waypoint, (Reference(last.waypoint, bay.offset_meters - last.offset_meters),)
            )
            for bay in bays
        }

    middle = len(bays) // 2
    first_half = _locate_along_lane(graph, lane, bays[:middle])
    return first_half | _locate_along_lane(graph, lane, bays[middle:])


def _locate_individually(bays: Iterable[_Bay]) -> dict[str, SpotLocation]:
    return {bay.spot_id: SpotLocation(bay.waypoint, (Reference(bay.waypoint, 0),)) for bay in bays}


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
