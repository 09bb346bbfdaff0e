from datetime import UTC, datetime
from functools import lru_cache

from fastapi import APIRouter, Request, Response
from pydantic import AwareDatetime, TypeAdapter, ValidationError
from starlette.datastructures import QueryParams

from creneau.errors import ApiError, declare_errors
from creneau.routers.dependencies import get_feed_store
from creneau.routers.direct_route import DirectRoute
from creneau.schemas.feed import FeedDelta, FullFeed

router = APIRouter(tags=["feed"], responses=declare_errors(503), route_class=DirectRoute)

_IDENTITY_HEADERS = {"vary": "Accept-Encoding"}
_GZIP_HEADERS = {**_IDENTITY_HEADERS, "content-encoding": "gzip"}

_CURSOR_ADAPTER: TypeAdapter[datetime] = TypeAdapter(AwareDatetime)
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
