from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from creneau.config import ServerSettings
from creneau.errors import ApiError
from creneau.middleware.rate_limiter import RateLimiter


class LimitsMiddleware:
    """Refuses a request that exceeds a limit, before its body is read."""

    def __init__(self, app: ASGIApp, settings: ServerSettings) -> None:
        self._app = app
        # Stops a chunked body, whose size is not announced. For an announced size it would answer
        # in plain text, so `_find_violation` checks that case first.
        self._app_with_body_limit = RequestBodyLimitMiddleware(app, settings.max_body_bytes)
        self._settings = settings
        self._rate_limiter = RateLimiter(settings.max_requests_per_minute)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
        elif violation := self._find_violation(scope):
            await violation.to_response()(scope, receive, send)
        elif scope["method"] == "GET":
            # No GET route reads a body.
            await self._app(scope, receive, send)
        else:
            await self._app_with_body_limit(scope, receive, send)

    def _find_violation(self, scope: Scope) -> ApiError | None:
        settings = self._settings
        client = scope.get("client")
        if retry_seconds := self._rate_limiter.count_request(client[0] if client else ""):
            message = f"More than {settings.max_requests_per_minute} requests in a minute."
            return ApiError(429, "rateLimited", message, None, {"retry-after": str(retry_seconds)})
        if len(scope["query_string"]) > settings.max_query_bytes:
            message = f"The query string exceeds {settings.max_query_bytes} bytes."
            return ApiError(414, "queryTooLong", message)
        if scope["method"] != "GET" and _get_content_length(scope) > settings.max_body_bytes:
            message = f"The body exceeds {settings.max_body_bytes} bytes."
            return ApiError(413, "bodyTooLarge", message)
        return None


def _get_content_length(scope: Scope) -> int:
    # uvicorn has already refused a value that is not a number.
    return int(Headers(scope=scope).get("content-length", 0))
