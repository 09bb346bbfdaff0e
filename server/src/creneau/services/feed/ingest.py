"""Turns an upstream response into the rows to write. Pure, so that it can run in a thread."""

from collections import Counter, defaultdict
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from datetime import datetime
from operator import attrgetter

from msgspec.structs import replace

from creneau.enums import RelativeSide, SpotStatus
from creneau.records import Record, Snapshot, SpotRecord
from creneau.services.feed.decoding import decode_snapshot
from creneau.services.feed.number_side import find_even_number_side
from creneau.services.feed.reconciliation import reconcile_snapshot
from creneau.services.geometry import Bounds

_get_zone_inventory = attrgetter("name", "polygon")
_get_segment_inventory = attrgetter("zone_id", "street_name", "geometry")
_get_spot_inventory = attrgetter("segment_id", "lat", "lng", "side", "type", "max_vehicle_size")


@dataclass(frozen=True)
class IngestPlan:
    # If true, `changes` holds every record and replaces all that is stored.
    is_inventory_changed: bool
    changes: Snapshot
    skip_counts: Mapping[str, int]


def plan_ingest(
    body: bytes | bytearray, previous: Snapshot, bounds: Bounds, now: datetime
) -> IngestPlan:
    """Raise UpstreamError if `body` as a whole is unusable."""
    decoded = decode_snapshot(body, now)
    snapshot = reconcile_snapshot(decoded, previous, bounds)
    last_sides = {segment.id: segment.even_number_side for segment in previous.segments.values()}
    changes = _diff_snapshots(_add_derived_fields(snapshot, last_sides), previous)
    is_inventory_changed = not (
        _is_same_inventory(snapshot.zones, changes.zones, previous.zones, _get_zone_inventory)
        and _is_same_inventory(
            snapshot.segments, changes.segments, previous.segments, _get_segment_inventory
        )
        and _is_same_inventory(snapshot.spots, changes.spots, previous.spots, _get_spot_inventory)
    )
    if is_inventory_changed:
        changes = _add_derived_fields(snapshot, _find_even_number_sides(snapshot))

    return IngestPlan(is_inventory_changed, changes, decoded.count_skips())


def _is_same_inventory[RecordT: Record](
    records: Mapping[str, RecordT],
    changed_records: Mapping[str, RecordT],
    last_records: Mapping[str, RecordT],
    get_inventory: Callable[[RecordT], object],
) -> bool:
    # With equal counts, a removal implies an addition, which is among the changed records.
    return len(records) == len(last_records) and all(
        record_id in last_records
        and get_inventory(record) == get_inventory(last_records[record_id])
        for record_id, record in changed_records.items()
    )


def _diff_snapshots(snapshot: Snapshot, previous: Snapshot) -> Snapshot:
    return Snapshot(
        _select_changed(snapshot.zones, previous.zones),
        _select_changed(snapshot.segments, previous.segments),
        _select_changed(snapshot.spots, previous.spots),
    )


def _select_changed[RecordT: Record](
    records: Mapping[str, RecordT], last_records: Mapping[str, RecordT]
) -> dict[str, RecordT]:
    return {
        record_id: record
        for record_id, record in records.items()
        if record != last_records.get(record_id)
    }


def _find_even_number_sides(snapshot: Snapshot) -> dict[str, RelativeSide]:
    spots_by_segment: defaultdict[str, list[SpotRecord]] = defaultdict(list)
    for spot in snapshot.spots.values():
        spots_by_segment[spot.segment_id].append(spot)
    return {
        segment.id: find_even_number_side(segment.geometry, spots_by_segment[segment.id])
        for segment in snapshot.segments.values()
    }


def _add_derived_fields(snapshot: Snapshot, sides: Mapping[str, RelativeSide]) -> Snapshot:
    free_spots = [spot for spot in snapshot.spots.values() if spot.status is SpotStatus.FREE]
    segment_counts = Counter(spot.segment_id for spot in free_spots)
    zone_counts = Counter(snapshot.segments[spot.segment_id].zone_id for spot in free_spots)
    zones = {
        zone.id: replace(zone, free_count=zone_counts[zone.id]) for zone in snapshot.zones.values()
    }
    segments = {
        segment.id: replace(
            segment,
            free_count=segment_counts[segment.id],
            even_number_side=sides.get(segment.id, segment.even_number_side),
        )
        for segment in snapshot.segments.values()
    }
    return Snapshot(zones, segments, snapshot.spots)
