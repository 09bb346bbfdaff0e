from datetime import UTC, datetime

from fastapi import APIRouter, Request

from creneau.repositories.health import ping_database
from creneau.routers.dependencies import get_engine, get_feed_store
from creneau.schemas.health import Health

router = APIRouter(tags=["health"])

# The age at which the app marks data as outdated.
_STALE_AGE_SECONDS = 120


@router.get("/health")
async def get_health(request: Request) -> Health:
    """Report the database and the upstream feed.

    A degraded worker answers 200 too: it still serves from memory, so a load balancer must keep it.
    """
    is_database_reachable = await ping_database(get_engine(request))
    feed = get_feed_store(request).feed
    age_seconds = (datetime.now(UTC) - feed.state.cursor).total_seconds() if feed else None
    is_feed_live = age_seconds is not None and age_seconds <= _STALE_AGE_SECONDS
    return Health(
        status="ok" if is_database_reachable and is_feed_live else "degraded",
        is_database_reachable=is_database_reachable,
        feed_age_seconds=age_seconds,
    )
