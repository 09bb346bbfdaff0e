from datetime import UTC, datetime
from typing import Annotated

from fastapi import APIRouter, Path, Request
from msgspec.structs import asdict

from creneau.errors import ApiError, declare_errors
from creneau.routers.app_state import get_feed_store
from creneau.schemas.common import SpotId
from creneau.schemas.feed import ConfirmedSpot

router = APIRouter(tags=["feed"], responses=declare_errors(404, 503))


# The path converter admits upstream ids that contain a slash.
@router.get("/spots/{id:path}")
async def get_spot(request: Request, spot_id: Annotated[SpotId, Path(alias="id")]) -> ConfirmedSpot:
    """Return one spot, and when the source last confirmed it."""
    snapshot = get_feed_store(request).get_feed().state.snapshot
    spot = snapshot.spots.get(spot_id)
    if spot is None:
        raise ApiError(404, "spotNotFound", "The inventory has no spot with this id.", "id")
    return ConfirmedSpot(
        **asdict(spot),
        confirmed_at=max(spot.updated_at, snapshot.segments[spot.segment_id].updated_at),
        server_time=datetime.now(UTC),
    )
