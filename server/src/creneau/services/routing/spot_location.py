"""Locates a segment's spots on a graph, relative to reference points that many spots share.

Snapping a coordinate is nine tenths of the cost of an OSRM table. But a route cannot join or leave
a street between two junctions, so the distance to every spot there follows from the distance to
one or two reference points, and only those need snapping. OSRM itself confirms that no junction
lies between a spot and its reference; where it does not, the spot is its own reference.
"""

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
# How much a street's length may differ between the feed and the graph. With the shift below and
# rounding, it keeps a derived distance within 3 m of the measured one.
LENGTH_TOLERANCE_METERS = 2.0
# At most 0.5 m along the diagonal.
_JUNCTION_SHIFT_DEGREES = 3e-6


class Reference(NamedTuple):
    waypoint: Waypoint
    # The distance to the spot minus the distance to `waypoint`.
    offset_meters: float


class SpotLocation(NamedTuple):
    waypoint: Waypoint
    # The distance to the spot is the smallest that these give.
    references: tuple[Reference, ...]


class _Bay(NamedTuple):
    # From the start of the segment. It comes first so that bays sort along the street.
    offset_meters: float
    spot_id: str
    waypoint: Waypoint


def locate_for_driving(
    graph: Graph, segment: SegmentRecord, spots: Sequence[SpotRecord]
) -> dict[str, SpotLocation]:
    """A car passes the spots of one kerb in order, so the last one is the reference of them all."""
    center_line = CenterLine(segment.geometry)
    locations: dict[str, SpotLocation] = {}
    for side in NumberSide:
        kerb_spots = (spot for spot in spots if spot.side is side)
        bays = _list_bays(
            graph, center_line, segment, kerb_spots, DRIVING_RADIUS_METERS, is_kerbside=True
        )
        locations |= _locate_along_kerb(graph, bays)
    return locations


def locate_for_walking(
    graph: Graph, segment: SegmentRecord, spots: Sequence[SpotRecord]
) -> dict[str, SpotLocation]:
    """A pedestrian enters by either end of the segment, and adjacent segments share their ends."""
    center_line = CenterLine(segment.geometry)
    bays = _list_bays(graph, center_line, segment, spots, WALKING_RADIUS_METERS, is_kerbside=False)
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


def _shift_off_junction(waypoint: Waypoint) -> Waypoint:
    """Exactly on a junction, OSRM searches for each street that meets there: 25% more time."""
    lat, lng = waypoint.position
    return waypoint._replace(
        position=(lat + _JUNCTION_SHIFT_DEGREES, lng + _JUNCTION_SHIFT_DEGREES)
    )


def _list_bays(
    graph: Graph,
    center_line: CenterLine,
    segment: SegmentRecord,
    spots: Iterable[SpotRecord],
    radius_meters: float,
    *,
    is_kerbside: bool,
) -> list[_Bay]:
    """List the spots along the street, without those that OSRM cannot snap: one fails a table."""
    bays = []
    for spot in spots:
        is_right = (spot.side is NumberSide.EVEN) == (
            segment.even_number_side is RelativeSide.RIGHT
        )
        side = RelativeSide.RIGHT if is_right else RelativeSide.LEFT
        offset_meters, position = center_line.find_kerb_point((spot.lat, spot.lng), side)
        waypoint = Waypoint(position, radius_meters, is_kerbside=is_kerbside)
        if graph.can_snap(waypoint):
            bays.append(_Bay(offset_meters, spot.id, waypoint))
    return sorted(bays)


def _locate_along_kerb(graph: Graph, bays: Sequence[_Bay]) -> dict[str, SpotLocation]:
    if len(bays) < 2:
        return _locate_individually(bays)

    length_meters = bays[-1].offset_meters - bays[0].offset_meters
    for first, last in ((bays[0], bays[-1]), (bays[-1], bays[0])):
        if _is_unbranched(graph, first.waypoint, last.waypoint, length_meters):
            return {
                bay.spot_id: SpotLocation(
                    bay.waypoint,
                    (Reference(last.waypoint, -abs(last.offset_meters - bay.offset_meters)),),
                )
                for bay in bays
            }

    middle = len(bays) // 2
    return _locate_along_kerb(graph, bays[:middle]) | _locate_along_kerb(graph, bays[middle:])


def _locate_individually(bays: Iterable[_Bay]) -> dict[str, SpotLocation]:
    return {bay.spot_id: SpotLocation(bay.waypoint, (Reference(bay.waypoint, 0),)) for bay in bays}


def _is_unbranched(graph: Graph, start: Waypoint, end: Waypoint, length_meters: float) -> bool:
    """Whether the route from `start` to `end` is `length_meters` long and passes no junction."""
    leg = graph.find_leg(start, end)
    if leg is None:
        return False
    # The departure and the arrival count as one junction each.
    junction_count = sum(step.junction_count for step in leg.steps) - 2
    return (
        junction_count == 0 and abs(leg.distance_meters - length_meters) <= LENGTH_TOLERANCE_METERS
    )
