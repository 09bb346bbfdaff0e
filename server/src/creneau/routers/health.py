from datetime import UTC, datetime

from fastapi import APIRouter, Request
from sqlalchemy import exc
from sqlalchemy.ext.asyncio import AsyncEngine

from creneau.repositories.health import ping_connection
from creneau.routers.app_state import get_engine, get_feed_store
from creneau.schemas.health import Health

router = APIRouter(tags=["health"])

# The age at which the app marks data as outdated.
_STALE_AGE_SECONDS = 120


@router.get("/health")
async def get_health(request: Request) -> Health:
    """Report the database and the upstream feed.

    A degraded worker answers 200 too: it still serves from memory, so a load balancer must keep it.
    """
    is_database_reachable = await _ping_database(get_engine(request))
    feed = get_feed_store(request).feed
    fetch_age_seconds = confirmation_age_seconds = None
    is_feed_live = False
    if feed:
        now = datetime.now(UTC)
        confirmed_at = max(segment.updated_at for segment in feed.state.segments.records.values())
        fetch_age_seconds = (now - feed.state.cursor).total_seconds()
        confirmation_age_seconds = (now - confirmed_at).total_seconds()
        is_feed_live = max(fetch_age_seconds, confirmation_age_seconds) <= _STALE_AGE_SECONDS
    return Health(
        status="ok" if is_database_reachable and is_feed_live else "degraded",
        is_database_reachable=is_database_reachable,
        feed_age_seconds=fetch_age_seconds,
        confirmation_age_seconds=confirmation_age_seconds,
    )


async def _ping_database(engine: AsyncEngine) -> bool:
    try:
        async with engine.connect() as connection:
            return await ping_connection(connection)
    except (exc.OperationalError, exc.TimeoutError):
        return False
