from collections.abc import Mapping, Sequence
from datetime import date

from sqlalchemy import Connection, Row, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from creneau.enums import AnalyticsEventName
from creneau.models.analytics import DailyEventCount


async def add_event_counts(
    connection: AsyncConnection, day: date, event_counts: Mapping[AnalyticsEventName, int]
) -> None:
    if not event_counts:
        return
    # Sorted, so that concurrent requests lock the rows in the same order and cannot deadlock.
    statement = insert(DailyEventCount).values(
        [
            {"day": day, "event_name": event_name, "event_count": event_count}
            for event_name, event_count in sorted(event_counts.items())
        ]
    )
    await connection.execute(
        statement.on_conflict_do_update(
            index_elements=[DailyEventCount.day, DailyEventCount.event_name],
            set_={"event_count": DailyEventCount.event_count + statement.excluded.event_count},
        )
    )


def list_event_counts(
    connection: Connection, first_day: date
) -> Sequence[Row[date, AnalyticsEventName, int]]:
    return connection.execute(
        select(DailyEventCount.day, DailyEventCount.event_name, DailyEventCount.event_count)
        .where(DailyEventCount.day >= first_day)
        .order_by(DailyEventCount.day, DailyEventCount.event_name)
    ).all()
