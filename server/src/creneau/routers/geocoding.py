from fastapi import APIRouter, Request, Response
from pydantic import TypeAdapter

from creneau.errors import declare_errors
from creneau.routers.app_state import get_geocoder_store
from creneau.routers.direct_route import DirectRoute, declare_query, parse_query
from creneau.schemas.geocoding import AddressSuggestion, GeocodeQuery

router = APIRouter(tags=["geocoding"], responses=declare_errors(503), route_class=DirectRoute)

_SUGGESTIONS_ADAPTER = TypeAdapter(list[AddressSuggestion])


@router.get(
    "/geocode", response_model=list[AddressSuggestion], openapi_extra=declare_query(GeocodeQuery)
)
async def search_addresses(request: Request) -> Response:
    """Return up to 10 addresses inside coverage, the most likely first."""
    query = parse_query(GeocodeQuery, request.scope["query_string"]).q
    suggestions = get_geocoder_store(request).get_geocoder().search_addresses(query)
    return Response(_SUGGESTIONS_ADAPTER.dump_json(suggestions), media_type="application/json")
