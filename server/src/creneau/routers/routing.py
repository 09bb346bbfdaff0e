from fastapi import APIRouter, Request, Response

from creneau.errors import declare_errors
from creneau.routers.app_state import get_feed_store, get_routing_service
from creneau.routers.direct_route import DirectRoute, declare_query, parse_query
from creneau.schemas.routing import DistancesRequest, DistancesResponse, Route, RouteQuery

router = APIRouter(tags=["routing"], responses=declare_errors(404, 503))


async def get_route(request: Request) -> Response:
    """Return the driving route, with the destination on the right if its street is two-way.

    With `spotId`, the route ends on the spot's own street even where another is nearer. The codes
    of a 404 are originOffNetwork and destinationOffNetwork (more than 200 m from any street),
    spotNotFound and routeNotFound.
    """
    query = parse_query(RouteQuery, request.scope["query_string"])
    service = get_routing_service(request)
    if query.spot_id is None:
        route = service.find_route_to_position(
            query.origin, query.heading_degrees, query.destination
        )
    else:
        inventory = get_feed_store(request).get_inventory()
        route = await service.find_route_to_spot(
            query.origin, query.heading_degrees, inventory, query.spot_id
        )
    return Response(route.model_dump_json(), media_type="application/json")


router.add_api_route(
    "/route",
    get_route,
    response_model=Route,
    openapi_extra=declare_query(RouteQuery),
    route_class_override=DirectRoute,
)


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
