"""Answers /route and /distances."""

import math
from collections.abc import Sequence
from pathlib import Path

from creneau.errors import ApiError
from creneau.schemas.common import Position
from creneau.schemas.routing import Route, TravelMode
from creneau.services.feed.inventory import Inventory
from creneau.services.routing.directions import build_route
from creneau.services.routing.distances import measure_spot_distances
from creneau.services.routing.graph import Waypoint
from creneau.services.routing.graph_store import load_graphs
from creneau.services.routing.spot_index import SegmentLocator, SpotIndex
from creneau.services.routing.spot_location import locate_for_driving, locate_for_walking

# Beyond this, a route would start or end somewhere other than where it was asked to.
MAX_SNAP_DISTANCE_METERS = 200
# OSRM picks any street in this radius that fits the heading. It covers GPS error in a street and
# excludes the parallel street.
HEADING_RADIUS_METERS = 15

_SEGMENT_LOCATORS: dict[TravelMode, SegmentLocator] = {
    TravelMode.DRIVING: locate_for_driving,
    TravelMode.WALKING: locate_for_walking,
}


class RoutingService:
    def __init__(self, graph_directory: Path) -> None:
        self._graphs = load_graphs(graph_directory)
        self._spot_indexes: dict[TravelMode, SpotIndex] = {}

    def find_route_to_position(
        self, origin: Position, heading_degrees: float | None, destination: Position
    ) -> Route:
        end = Waypoint(destination, MAX_SNAP_DISTANCE_METERS, is_kerbside=True)
        if not self._graphs[TravelMode.DRIVING].can_snap(end):
            raise _create_off_network_error("destinationOffNetwork", "to")
        return self._find_route(origin, heading_degrees, end)

    async def find_route_to_spot(
        self, origin: Position, heading_degrees: float | None, inventory: Inventory, spot_id: str
    ) -> Route:
        if spot_id not in inventory.spots:
            raise ApiError(404, "spotNotFound", "The inventory has no spot with this id.", "spotId")
        spot_index = self._get_spot_index(TravelMode.DRIVING, inventory)
        locations = await spot_index.locate_spots([spot_id])
        if spot_id not in locations:
            raise ApiError(404, "routeNotFound", "The spot is not on a drivable street.", "spotId")
        return self._find_route(origin, heading_degrees, locations[spot_id].waypoint)

    async def measure_distances(
        self,
        origin: Position,
        heading_degrees: float | None,
        travel_mode: TravelMode,
        inventory: Inventory,
        spot_ids: Sequence[str],
    ) -> dict[str, float | None]:
        start = self._resolve_origin(origin, heading_degrees, travel_mode, "origin")
        locations = await self._get_spot_index(travel_mode, inventory).locate_spots(spot_ids)
        graph = self._graphs[travel_mode]
        distances = await measure_spot_distances(graph, start, locations)
        # A walk starts at an address, which can be deep in a courtyard. A car is on the street.
        is_walking = travel_mode is TravelMode.WALKING
        snap_distance_meters = graph.measure_snap_distance(start) if is_walking else 0
        return dict.fromkeys(spot_ids) | {
            spot_id: round(snap_distance_meters + distance)
            for spot_id, distance in distances.items()
            if distance < math.inf
        }

    def _resolve_origin(
        self,
        position: Position,
        heading_degrees: float | None,
        travel_mode: TravelMode,
        parameter: str,
    ) -> Waypoint:
        """Constrain the origin to the heading if a street there fits it, else to the nearest."""
        graph = self._graphs[travel_mode]
        if heading_degrees is not None and travel_mode is TravelMode.DRIVING:
            directed = _create_origin_waypoint(position, heading_degrees)
            if graph.can_snap(directed):
                return directed
        undirected = _create_origin_waypoint(position, None)
        if not graph.can_snap(undirected):
            raise _create_off_network_error("originOffNetwork", parameter)
        return undirected

    def _find_route(self, origin: Position, heading_degrees: float | None, end: Waypoint) -> Route:
        graph = self._graphs[TravelMode.DRIVING]
        # The origin nearly always snaps as given, so it is resolved only after a failure.
        leg = graph.find_leg(_create_origin_waypoint(origin, heading_degrees), end)
        if leg is None:
            start = self._resolve_origin(origin, heading_degrees, TravelMode.DRIVING, "from")
            leg = graph.find_leg(start, end)
        if leg is None:
            raise ApiError(404, "routeNotFound", "No driving route reaches the destination.")
        return build_route(leg)

    def _get_spot_index(self, travel_mode: TravelMode, inventory: Inventory) -> SpotIndex:
        spot_index = self._spot_indexes.get(travel_mode)
        if spot_index is None or spot_index.inventory is not inventory:
            graph = self._graphs[travel_mode]
            spot_index = SpotIndex(graph, inventory, _SEGMENT_LOCATORS[travel_mode])
            self._spot_indexes[travel_mode] = spot_index
        return spot_index


def _create_origin_waypoint(position: Position, heading_degrees: float | None) -> Waypoint:
    radius_meters = MAX_SNAP_DISTANCE_METERS if heading_degrees is None else HEADING_RADIUS_METERS
    return Waypoint(position, radius_meters, heading_degrees)


def _create_off_network_error(code: str, parameter: str) -> ApiError:
    message = f"{parameter} is more than {MAX_SNAP_DISTANCE_METERS} m from any imported street."
    return ApiError(404, code, message, parameter)
