from collections.abc import Callable, Coroutine
from typing import Any

from fastapi import Request, Response
from fastapi.routing import APIRoute


class DirectRoute(APIRoute):
    """A route whose endpoint takes only the Request and returns a finished Response.

    It skips FastAPI's parameter resolution, which costs more than an answer from memory does. The
    endpoint validates its own parameters and declares them with `openapi_extra`.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        return self.endpoint
