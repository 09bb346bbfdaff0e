from datetime import UTC, datetime
from functools import lru_cache

from fastapi import APIRouter, Request, Response

from creneau.errors import declare_errors
from creneau.routers.app_state import get_feed_store
from creneau.routers.direct_route import DirectRoute, declare_query, parse_query
from creneau.schemas.feed import FeedDelta, FeedQuery, FullFeed

router = APIRouter(tags=["feed"], responses=declare_errors(503), route_class=DirectRoute)

_IDENTITY_HEADERS = {"vary": "Accept-Encoding"}
_GZIP_HEADERS = {**_IDENTITY_HEADERS, "content-encoding": "gzip"}


@router.get("/feed", response_model=FullFeed | FeedDelta, openapi_extra=declare_query(FeedQuery))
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
    return parse_query(FeedQuery, query_string).since
