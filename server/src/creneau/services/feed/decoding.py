"""Decodes an upstream snapshot record by record, so that one bad record costs only itself."""

from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from enum import StrEnum
from typing import Any

import msgspec
from msgspec.structs import asdict, replace

from creneau.records import (
    Record,
    SegmentRecord,
    SpotRecord,
    UpstreamSegment,
    UpstreamZone,
    ZoneRecord,
)
from creneau.services.feed.upstream import UpstreamError

# A timestamp this far ahead is clock skew and is set to the present. A later one is refused, since
# it would keep a dead source looking live.
MAX_CLOCK_SKEW = timedelta(seconds=60)
_EPOCH = datetime.fromtimestamp(0, UTC)

_DECODE_ERRORS = (msgspec.DecodeError, UnicodeDecodeError, RecursionError)


class SkipReason(StrEnum):
    INVALID = "invalid"
    DUPLICATE = "duplicate"
    TIMESTAMP_OUT_OF_RANGE = "timestamp_out_of_range"
    OUTDATED = "outdated"
    ORPHAN = "orphan"
    MISPLACED = "misplaced"


@dataclass
class RecordBatch[RecordT: Record]:
    """The records of one kind that are accepted so far, and an account of the others."""

    accepted: dict[str, RecordT] = field(default_factory=dict)
    skipped_ids: set[str] = field(default_factory=set)
    skip_counts: Counter[SkipReason] = field(default_factory=Counter)

    def skip_record(self, record_id: str | None, reason: SkipReason) -> None:
        self.skip_counts[reason] += 1
        if record_id is not None:
            self.skipped_ids.add(record_id)


@dataclass(frozen=True)
class DecodedSnapshot:
    zones: RecordBatch[ZoneRecord]
    segments: RecordBatch[SegmentRecord]
    spots: RecordBatch[SpotRecord]

    def count_skips(self) -> dict[str, int]:
        """Count by kind and reason, under keys such as "spots.orphan"."""
        return {
            f"{kind}.{reason}": count
            for kind, batch in vars(self).items()
            for reason, count in batch.skip_counts.items()
        }


class _Envelope(msgspec.Struct):
    zones: list[msgspec.Raw]
    segments: list[msgspec.Raw]
    spots: list[msgspec.Raw]


class _Identified(msgspec.Struct):
    id: str


def decode_snapshot(body: bytes | bytearray, now: datetime) -> DecodedSnapshot:
    try:
        envelope = msgspec.json.decode(body, type=_Envelope)
    except _DECODE_ERRORS as error:
        raise UpstreamError(f"the snapshot is malformed: {error}") from None
    if not (envelope.zones and envelope.segments and envelope.spots):
        raise UpstreamError("the snapshot has no zones, no segments or no spots")
    return DecodedSnapshot(
        _decode_records(envelope.zones, _decode_zone, now),
        _decode_records(envelope.segments, _decode_segment, now),
        _decode_records(envelope.spots, msgspec.json.Decoder(SpotRecord).decode, now),
    )


def _decode_zone(document: msgspec.Raw) -> ZoneRecord:
    return ZoneRecord(**_decode_confirmed_fields(document, UpstreamZone))


def _decode_segment(document: msgspec.Raw) -> SegmentRecord:
    return SegmentRecord(**_decode_confirmed_fields(document, UpstreamSegment))


def _decode_confirmed_fields(document: msgspec.Raw, upstream_type: type[Record]) -> dict[str, Any]:
    record = msgspec.json.decode(document, type=upstream_type)
    # Every poll carries these timestamps, and fractions of a second do not compress.
    return asdict(record) | {"updated_at": record.updated_at.replace(microsecond=0)}


def _decode_records[RecordT: Record](
    documents: Sequence[msgspec.Raw], decode_record: Callable[[msgspec.Raw], RecordT], now: datetime
) -> RecordBatch[RecordT]:
    latest_timestamp = now + MAX_CLOCK_SKEW
    batch = RecordBatch[RecordT]()
    for document in documents:
        try:
            record = decode_record(document)
        except _DECODE_ERRORS:
            batch.skip_record(_decode_id(document), SkipReason.INVALID)
            continue
        if record.id in batch.accepted:
            batch.skip_record(record.id, SkipReason.DUPLICATE)
        elif not _EPOCH <= record.updated_at <= latest_timestamp:
            batch.skip_record(record.id, SkipReason.TIMESTAMP_OUT_OF_RANGE)
        elif record.updated_at > now:
            batch.accepted[record.id] = replace(record, updated_at=now)
        else:
            batch.accepted[record.id] = record
    return batch


def _decode_id(document: msgspec.Raw) -> str | None:
    try:
        return msgspec.json.decode(document, type=_Identified).id
    except _DECODE_ERRORS:
        return None
