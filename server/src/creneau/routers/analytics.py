from collections import Counter
from datetime import UTC, datetime

from fastapi import APIRouter, Request

from creneau.errors import declare_errors
from creneau.repositories.analytics import add_event_counts
from creneau.routers.app_state import get_engine
from creneau.schemas.analytics import AnalyticsBatch

router = APIRouter(tags=["analytics"])


@router.post("/analytics", status_code=204, responses=declare_errors(503))
async def record_events(request: Request, batch: AnalyticsBatch) -> None:
    """Add the events to today's counts (UTC). Nothing else about the request is kept."""
    event_counts = Counter(event.event_name for event in batch.events)
    async with get_engine(request).begin() as connection:
        await add_event_counts(connection, datetime.now(UTC).date(), event_counts)
