"""Checks decoded records against each other and against the last good snapshot.

A skipped record keeps its last good version, so that a fault upstream does not read as a removal.
"""

from collections.abc import Callable, Mapping
from datetime import datetime

from msgspec.structs import replace

from creneau.records import Record, SegmentRecord, Snapshot, SpotRecord, ZoneRecord
from creneau.services.feed.decoding import DecodedSnapshot, RecordBatch, SkipReason
from creneau.services.feed.upstream import UpstreamError
from creneau.services.geometry import Bounds

# Generous, because they only have to catch swapped or zeroed coordinates. How far a segment may
# lie from its zone, and a spot from its segment.
_ZONE_MARGIN_METERS = 2000
_SEGMENT_MARGIN_METERS = 1000


def reconcile_snapshot(decoded: DecodedSnapshot, previous: Snapshot, bounds: Bounds) -> Snapshot:
    """Return the next snapshot, and record in `decoded` which records were skipped."""
    zones = _reconcile_zones(decoded.zones, bounds, previous)
    segments = _reconcile_segments(decoded.segments, zones, previous)
    spots = _reconcile_spots(decoded.spots, segments, previous)

    if decoded.spots.skip_counts.total() > len(decoded.spots.accepted):
        raise UpstreamError(f"most spots of the snapshot are unusable: {decoded.count_skips()}")

    # A segment's updatedAt vouches for all its spots, so it stands still while one of them is a
    # last good version. The street then turns stale instead of showing an old status as live.
    for spot_id in decoded.spots.skipped_ids - decoded.spots.accepted.keys():
        if spot_id in spots:
            segment_id = spots[spot_id].segment_id
            confirmed_at = previous.segments[segment_id].updated_at
            segments[segment_id] = replace(segments[segment_id], updated_at=confirmed_at)
    return Snapshot(zones, segments, spots)


def _reconcile_zones(
    batch: RecordBatch[ZoneRecord], bounds: Bounds, previous: Snapshot
) -> dict[str, ZoneRecord]:
    def find_fault(zone: ZoneRecord) -> SkipReason | None:
        if not bounds.contains_all(zone.polygon):
            return SkipReason.MISPLACED
        last = previous.zones.get(zone.id)
        return SkipReason.OUTDATED if last and zone.updated_at < last.updated_at else None

    return _filter_records(batch, find_fault, previous.zones, lambda _: True)


def _reconcile_segments(
    batch: RecordBatch[SegmentRecord], zones: Mapping[str, ZoneRecord], previous: Snapshot
) -> dict[str, SegmentRecord]:
    bounds = {
        zone.id: Bounds.from_positions(zone.polygon, _ZONE_MARGIN_METERS) for zone in zones.values()
    }

    def find_fault(segment: SegmentRecord) -> SkipReason | None:
        if segment.zone_id not in zones:
            return SkipReason.ORPHAN
        if not bounds[segment.zone_id].contains_all(segment.geometry):
            return SkipReason.MISPLACED
        last = previous.segments.get(segment.id)
        return SkipReason.OUTDATED if last and segment.updated_at < last.updated_at else None

    return _filter_records(batch, find_fault, previous.segments, lambda last: last.zone_id in zones)


def _reconcile_spots(
    batch: RecordBatch[SpotRecord], segments: Mapping[str, SegmentRecord], previous: Snapshot
) -> dict[str, SpotRecord]:
    bounds = {
        segment.id: Bounds.from_positions(segment.geometry, _SEGMENT_MARGIN_METERS)
        for segment in segments.values()
    }

    def get_confirmation(spot: SpotRecord, confirming: Mapping[str, SegmentRecord]) -> datetime:
        return max(spot.updated_at, confirming[spot.segment_id].updated_at)

    def find_fault(spot: SpotRecord) -> SkipReason | None:
        if spot.segment_id not in segments:
            return SkipReason.ORPHAN
        if not bounds[spot.segment_id].contains(spot.lat, spot.lng):
            return SkipReason.MISPLACED
        last = previous.spots.get(spot.id)
        if last is None or spot.updated_at >= last.updated_at:
            return None
        # A spot's own timestamp may go back, as after a restart of the source, provided that its
        # segment has since confirmed it.
        is_confirmed = get_confirmation(spot, segments) > get_confirmation(last, previous.segments)
        return None if is_confirmed else SkipReason.OUTDATED

    return _filter_records(
        batch, find_fault, previous.spots, lambda last: last.segment_id in segments
    )


def _filter_records[RecordT: Record](
    batch: RecordBatch[RecordT],
    find_fault: Callable[[RecordT], SkipReason | None],
    last_records: Mapping[str, RecordT],
    has_parent: Callable[[RecordT], bool],
) -> dict[str, RecordT]:
    """Skip the faulty records, and return the rest plus the last good version of those skipped."""
    for record in list(batch.accepted.values()):
        if reason := find_fault(record):
            del batch.accepted[record.id]
            batch.skip_record(record.id, reason)
    last_good_records = {
        record_id: last_records[record_id]
        for record_id in batch.skipped_ids
        if record_id in last_records and has_parent(last_records[record_id])
    }
    return last_good_records | batch.accepted
