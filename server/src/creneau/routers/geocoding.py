from urllib.parse import parse_qsl

from fastapi import APIRouter, Request, Response
from pydantic import TypeAdapter, ValidationError

from creneau.errors import ApiError, declare_errors
from creneau.routers.dependencies import get_geocoder_store
from creneau.routers.direct_route import DirectRoute
from creneau.schemas.geocoding import AddressSuggestion, SearchText

router = APIRouter(tags=["geocoding"], responses=declare_errors(503), route_class=DirectRoute)

_SEARCH_TEXT_ADAPTER: TypeAdapter[str] = TypeAdapter(SearchText)
_SUGGESTIONS_ADAPTER = TypeAdapter(list[AddressSuggestion])
_Q_PARAMETER = {
    "name": "q",
    "in": "query",
    "required": True,
    "description": "An address or a street, whole or partly typed.",
    "schema": _SEARCH_TEXT_ADAPTER.json_schema(),
}


@router.get(
    "/geocode", response_model=list[AddressSuggestion], openapi_extra={"parameters": [_Q_PARAMETER]}
)
async def search_addresses(request: Request) -> Response:
    """Return up to 10 addresses inside coverage, the most likely first."""
    query = _parse_search_text(request.scope["query_string"])
    suggestions = get_geocoder_store(request).get_geocoder().search_addresses(query)
    return Response(_SUGGESTIONS_ADAPTER.dump_json(suggestions), media_type="application/json")


def _parse_search_text(query_string: bytes) -> str:
    parameters = dict(parse_qsl(query_string.decode(errors="replace"), keep_blank_values=True))
    try:
        return _SEARCH_TEXT_ADAPTER.validate_python(parameters.get("q"))
    except ValidationError as error:
        raise ApiError(422, "invalidParameter", f"q: {error.errors()[0]['msg']}", "q") from None
