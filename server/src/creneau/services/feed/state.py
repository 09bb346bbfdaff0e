"""The feed as of one ingest, with enough history to compute deltas."""

from collections import defaultdict
from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime
from itertools import chain
from typing import Self

from creneau.records import Record, SegmentRecord, Snapshot, SpotRecord, ZoneRecord


@dataclass(frozen=True)
class RecordLog[RecordT: Record]:
    """The current records of one kind, and the ids that each recent ingest changed."""

    records: Mapping[str, RecordT]
    changed_ids: Mapping[datetime, Sequence[str]]

    def apply_rows(self, rows: Iterable[tuple[datetime, RecordT]], oldest_cursor: datetime) -> Self:
        """Return a copy with these (cursor, record) rows, and no history up to `oldest_cursor`."""
        records = dict(self.records)
        new_ids: defaultdict[datetime, list[str]] = defaultdict(list)
        for cursor, record in rows:
            records[record.id] = record
            new_ids[cursor].append(record.id)
        history = {**self.changed_ids, **new_ids}
        return type(self)(
            records, {cursor: ids for cursor, ids in history.items() if cursor > oldest_cursor}
        )

    def list_changes(self, since: datetime) -> list[RecordT]:
        """List the records changed after `since`, sorted by id, which also compresses best."""
        id_lists = (ids for cursor, ids in self.changed_ids.items() if cursor > since)
        return [self.records[record_id] for record_id in sorted(set(chain(*id_lists)))]


@dataclass(frozen=True)
class FeedState:
    # The ingests that a delta can start from, oldest first.
    cursors: Sequence[datetime]
    zones: RecordLog[ZoneRecord]
    segments: RecordLog[SegmentRecord]
    spots: RecordLog[SpotRecord]

    @property
    def cursor(self) -> datetime:
        return self.cursors[-1]

    @property
    def snapshot(self) -> Snapshot:
        return Snapshot(self.zones.records, self.segments.records, self.spots.records)


EMPTY_STATE = FeedState((), RecordLog({}, {}), RecordLog({}, {}), RecordLog({}, {}))
