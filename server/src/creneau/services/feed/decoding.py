"""Decodes an upstream snapshot record by record, so that one bad record costs only itself."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from enum import StrEnum

import msgspec
from msgspec.structs import replace

from creneau.records import Record, SegmentRecord, SpotRecord, ZoneRecord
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
        _decode_records(envelope.zones, ZoneRecord, now),
        _decode_records(envelope.segments, SegmentRecord, now),
        _decode_records(envelope.spots, SpotRecord, now),
    )


def _decode_records[RecordT: Record](
    documents: Sequence[msgspec.Raw], record_type: type[RecordT], now: datetime
) -> RecordBatch[RecordT]:
    decoder = msgspec.json.Decoder(record_type)
    latest_timestamp = now + MAX_CLOCK_SKEW
    batch = RecordBatch[RecordT]()
    for document in documents:
        try:
            record = decoder.decode(document)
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
