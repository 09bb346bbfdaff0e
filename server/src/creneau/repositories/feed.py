from collections.abc import Iterable, Sequence
from datetime import datetime
from itertools import batched

import msgspec
from sqlalchemy import JSON, Text, cast, column, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from creneau.models.feed import FeedRow, Ingest, Segment, Spot, Zone
from creneau.records import Record, SegmentRecord, Snapshot, SpotRecord, ZoneRecord

_MODELS: dict[type[Record], type[FeedRow]] = {
    ZoneRecord: Zone,
    SegmentRecord: Segment,
    SpotRecord: Spot,
}

# Rows per round trip. Converting one batch holds the event loop for a few milliseconds.
_READ_BATCH_SIZE = 250
_WRITE_BATCH_SIZE = 5000


async def list_cursors(connection: AsyncConnection) -> Sequence[datetime]:
    return (await connection.scalars(select(Ingest.cursor).order_by(Ingest.cursor))).all()


async def list_records[RecordT: Record](
    connection: AsyncConnection, record_type: type[RecordT], since: datetime | None
) -> list[tuple[datetime, RecordT]]:
    """List the records written after `since` (all, if None), each with its ingest's cursor."""
    model = _MODELS[record_type]
    fields = msgspec.structs.fields(record_type)
    statement = select(model.cursor, *(getattr(model, field.name) for field in fields))
    if since is not None:
        statement = statement.where(model.cursor > since)

    keys = [field.encode_name for field in fields]
    records: list[tuple[datetime, RecordT]] = []
    async with connection.stream(statement.order_by(model.id)) as result:
        async for rows in result.partitions(_READ_BATCH_SIZE):
            records += [
                (cursor, msgspec.convert(dict(zip(keys, values, strict=True)), record_type))
                for cursor, *values in rows
            ]
    return records


async def delete_feed(connection: AsyncConnection) -> None:
    # DELETE, unlike TRUNCATE, leaves the old rows visible to workers that are reading them.
    for model in (Ingest, Spot, Segment, Zone):
        await connection.execute(delete(model))


async def save_ingest(
    connection: AsyncConnection, cursor: datetime, changes: Snapshot, history_length: int
) -> None:
    """Upsert `changes`, record `cursor`, and keep only the latest `history_length` cursors."""
    await _upsert_records(connection, ZoneRecord, changes.zones.values(), cursor)
    await _upsert_records(connection, SegmentRecord, changes.segments.values(), cursor)
    await _upsert_records(connection, SpotRecord, changes.spots.values(), cursor)
    await connection.execute(insert(Ingest).values(cursor=cursor))
    latest = select(Ingest.cursor).order_by(Ingest.cursor.desc()).limit(history_length)
    await connection.execute(delete(Ingest).where(Ingest.cursor.not_in(latest)))


async def _upsert_records[RecordT: Record](
    connection: AsyncConnection,
    record_type: type[RecordT],
    records: Iterable[RecordT],
    cursor: datetime,
) -> None:
    # A batch travels as one JSON parameter that PostgreSQL expands. Binding each value would take
    # the event loop far longer.
    model = _MODELS[record_type]
    fields = msgspec.structs.fields(record_type)
    names = [*(field.name for field in fields), "cursor"]
    for batch in batched(records, _WRITE_BATCH_SIZE):
        document = cast(literal(msgspec.json.encode(batch).decode(), Text), JSON)
        rows = (
            func.json_to_recordset(document)
            .table_valued(*(column(f.encode_name, getattr(model, f.name).type) for f in fields))
            .render_derived(with_types=True)
        )
        statement = insert(model).from_select(names, select(*rows.c, literal(cursor)))
        await connection.execute(
            statement.on_conflict_do_update(
                index_elements=[model.id],
                set_={name: statement.excluded[name] for name in names if name != "id"},
            )
        )
