"""Routes that skip FastAPI's parameter resolution, which costs more than an answer from memory."""

from collections.abc import Callable, Coroutine
from typing import Any
from urllib.parse import parse_qsl

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.routing import APIRoute
from pydantic import BaseModel, ValidationError


class DirectRoute(APIRoute):
    """A route whose endpoint takes only the Request and returns a finished Response."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        return self.endpoint


def declare_query(query_type: type[BaseModel]) -> dict[str, Any]:
    """Build the `openapi_extra` argument that declares each field as a query parameter."""
    query_schema = query_type.model_json_schema()
    return {
        "parameters": [
            {
                "name": name,
                "in": "query",
                "required": name in query_schema.get("required", ()),
                "description": schema["description"],
                "schema": schema,
            }
            for name, schema in query_schema["properties"].items()
        ]
    }


def parse_query[QueryT: BaseModel](query_type: type[QueryT], query_string: bytes) -> QueryT:
    """Raise the error that FastAPI would, so that an invalid parameter gets the usual 422."""
    parameters = parse_qsl(query_string.decode(errors="replace"), keep_blank_values=True)
    try:
        return query_type.model_validate(dict(parameters))
    except ValidationError as error:
        raise RequestValidationError(
            # The first element names the parameter. Any others index into its parsed value.
            [{**detail, "loc": ("query", detail["loc"][0])} for detail in error.errors()]
        ) from None
