from typing import Annotated

from fastapi import APIRouter, Query, Request

from creneau.errors import declare_errors
from creneau.routers.dependencies import get_geocoder_store
from creneau.schemas.geocoding import AddressSuggestion, SearchText

router = APIRouter(tags=["geocoding"], responses=declare_errors(503))


# A search takes less time than the handover to a thread would, so the route is async.
@router.get("/geocode")
async def search_addresses(
    request: Request,
    q: Annotated[SearchText, Query(description="An address or a street, whole or partly typed.")],
) -> list[AddressSuggestion]:
    """Return up to 10 addresses inside coverage, the most likely first."""
    return get_geocoder_store(request).get_geocoder().search_addresses(q)
