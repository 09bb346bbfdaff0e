from typing import Annotated

from fastapi import APIRouter, Query, Request
from pydantic import TypeAdapter, ValidationError

from creneau.errors import ApiError, declare_errors
from creneau.routers.dependencies import get_feed_store, get_routing_service
from creneau.schemas.common import Latitude, Longitude, Position, SpotId
from creneau.schemas.routing import (
    HEADING_DESCRIPTION,
    DistancesRequest,
    DistancesResponse,
    HeadingDegrees,
    Route,
)

router = APIRouter(tags=["routing"], responses=declare_errors(404, 503))

_POSITION_ADAPTER = TypeAdapter(tuple[Latitude, Longitude])
_POSITION_DESCRIPTION = "lat,lng in degrees."


@router.get("/route")
async def get_route(
    request: Request,
    origin_text: Annotated[
        str, Query(alias="from", description=_POSITION_DESCRIPTION, examples=["48.8848,2.3185"])
    ],
    destination_text: Annotated[
        str, Query(alias="to", description=_POSITION_DESCRIPTION, examples=["48.8872,2.3194"])
    ],
    spot_id: Annotated[
        SpotId | None, Query(alias="spotId", description="The target spot. It overrides `to`.")
    ] = None,
    heading_degrees: Annotated[
        HeadingDegrees | None, Query(alias="headingDegrees", description=HEADING_DESCRIPTION)
    ] = None,
) -> Route:
    """Return the driving route, with the destination on the right if its street is two-way.

    With `spotId`, the route ends on the spot's own street even where another is nearer. The codes
    of a 404 are originOffNetwork and destinationOffNetwork (more than 200 m from any street),
    spotNotFound and routeNotFound.
    """
    origin = _parse_position(origin_text, "from")
    destination = _parse_position(destination_text, "to")
    routing_service = get_routing_service(request)
    if spot_id is None:
        return routing_service.find_route_to_position(origin, heading_degrees, destination)
    inventory = get_feed_store(request).get_inventory()
    return await routing_service.find_route_to_spot(origin, heading_degrees, inventory, spot_id)


@router.post("/distances")
async def measure_distances(request: Request, body: DistancesRequest) -> DistancesResponse:
    """Return the length of the route from the origin to each spot.

    An origin more than 200 m from any street gives a 404 with the code originOffNetwork.
    """
    distances_meters = await get_routing_service(request).measure_distances(
        (body.origin.lat, body.origin.lng),
        body.heading_degrees,
        body.travel_mode,
        get_feed_store(request).get_inventory(),
        body.spot_ids,
    )
    return DistancesResponse(distances_meters=distances_meters)


def _parse_position(text: str, parameter: str) -> Position:
    try:
        return _POSITION_ADAPTER.validate_python(text.split(","))
    except ValidationError:
        message = f"{parameter}: Expected lat,lng with lat within ±90 and lng within ±180"
        raise ApiError(422, "invalidParameter", message, parameter) from None
