"""The API's one error shape, and the handlers that produce it."""

from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from creneau.schemas.common import ErrorResponse


class ApiError(Exception):
    """An error that is answered as an ErrorResponse. `message` must not quote a position."""

    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        parameter: str | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorResponse(code=code, message=message, parameter=parameter)
        self.headers = headers

    def to_response(self) -> Response:
        return Response(
            self.body.model_dump_json(), self.status_code, self.headers, "application/json"
        )


def declare_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that declares these errors in OpenAPI."""
    return {
        status_code: {"model": ErrorResponse, "description": _STATUS_DESCRIPTIONS[status_code]}
        for status_code in status_codes
    }


# HTTPStatus phrases differ between Python versions, and openapi.json must not.
_STATUS_DESCRIPTIONS = {
    400: "The body cannot be decoded.",
    404: "The resource does not exist.",
    413: "The body exceeds MAX_BODY_BYTES.",
    414: "The query string exceeds MAX_QUERY_BYTES.",
    422: "A parameter is invalid.",
    429: "The client exceeded MAX_REQUESTS_PER_MINUTE.",
    500: "The server failed.",
    503: "The data is not available yet, or the database is unreachable.",
}

_HTTP_ERROR_CODES = {404: "notFound", 405: "methodNotAllowed", 413: "bodyTooLarge"}


def _describe_validation_error(error: RequestValidationError) -> ApiError:
    # Only `loc` and `msg` are used: `input` holds the rejected value, which may be a position.
    detail = error.errors()[0]
    source, *path = detail["loc"]
    if detail["type"] == "json_invalid" or not path:
        path = [source]
    # An unknown field's name comes from the client and may not be encodable.
    parameter = ".".join(map(str, path)).encode(errors="replace").decode()
    return ApiError(422, "invalidParameter", f"{parameter}: {detail['msg']}", parameter)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        return _describe_validation_error(error).to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        code = _HTTP_ERROR_CODES.get(error.status_code, "badRequest")
        return ApiError(error.status_code, code, error.detail, headers=error.headers).to_response()

    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_error(_: Request, __: Exception) -> Response:
        return ApiError(503, "databaseUnavailable", "The database is unreachable.").to_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> Response:
        # Starlette re-raises the exception after this response, and uvicorn logs it.
        return ApiError(500, "internalError", "The server failed.").to_response()
