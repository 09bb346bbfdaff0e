from datetime import UTC, datetime
from functools import lru_cache
from typing import Annotated

from fastapi import APIRouter, Path, Request, Response
from msgspec.structs import asdict
from pydantic import AwareDatetime, TypeAdapter, ValidationError
from starlette.datastructures import QueryParams

from creneau.errors import ApiError, declare_errors
from creneau.routers.dependencies import get_feed_store
from creneau.schemas.common import SpotId
from creneau.schemas.feed import ConfirmedSpot, FeedDelta, FullFeed

router = APIRouter(tags=["feed"], responses=declare_errors(503))

_IDENTITY_HEADERS = {"vary": "Accept-Encoding"}
_GZIP_HEADERS = {**_IDENTITY_HEADERS, "content-encoding": "gzip"}

_CURSOR_ADAPTER: TypeAdapter[datetime] = TypeAdapter(AwareDatetime)
# Declared by hand: FastAPI takes longer to resolve one query parameter than the rest of a poll.
_SINCE_PARAMETER = {
    "name": "since",
    "in": "query",
    "required": False,
    "description": "The cursor of the previous response.",
    "schema": _CURSOR_ADAPTER.json_schema(),
}


@router.get(
    "/feed", response_model=FullFeed | FeedDelta, openapi_extra={"parameters": [_SINCE_PARAMETER]}
)
async def get_feed(request: Request) -> Response:
    """Return what changed after `since`.

    The response is the full feed if `since` is absent, older than the last inventory change, or
    outside the server's history.
    """
    since = _parse_cursor(request.scope["query_string"])
    body = await get_feed_store(request).get_feed().bodies.get_body(since)
    now = datetime.now(UTC)
    if "gzip" in request.headers.get("accept-encoding", ""):
        return Response(body.render_gzip(now), 200, _GZIP_HEADERS, "application/json")
    return Response(body.render_json(now), 200, _IDENTITY_HEADERS, "application/json")


# Nearly all the clients of a worker send one of the last few cursors.
@lru_cache(maxsize=64)
def _parse_cursor(query_string: bytes) -> datetime | None:
    text = QueryParams(query_string).get("since")
    try:
        return None if text is None else _CURSOR_ADAPTER.validate_python(text)
    except ValidationError:
        message = "since: Expected the cursor of a previous response"
        raise ApiError(422, "invalidParameter", message, "since") from None


# The path converter admits upstream ids that contain a slash.
@router.get("/spots/{id:path}", responses=declare_errors(404))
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
