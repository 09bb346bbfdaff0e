"""One-to-many distances, from the reference points that `spot_location` assigns."""

import math
from collections.abc import Iterable, Mapping
from itertools import batched

from creneau.services.routing.event_loop import yield_to_requests
from creneau.services.routing.graph import Graph, Waypoint
from creneau.services.routing.spot_location import LENGTH_TOLERANCE_METERS, SpotLocation

# Destinations per OSRM table. A table of this size blocks the event loop for about 2 ms.
BATCH_SIZE = 40


async def measure_spot_distances(
    graph: Graph, origin: Waypoint, locations: Mapping[str, SpotLocation]
) -> dict[str, float]:
    """Return meters by spot id, infinite for a spot that cannot be reached."""
    reference_distances = await _measure_in_batches(
        graph,
        origin,
        (
            reference.waypoint
            for location in locations.values()
            for reference in location.references
        ),
    )

    distances: dict[str, float] = {}
    nearby_waypoints: dict[str, Waypoint] = {}
    for spot_id, location in locations.items():
        distance = _derive_distance(location, reference_distances)
        if distance is None:
            nearby_waypoints[spot_id] = location.waypoint
        else:
            distances[spot_id] = distance

    nearby_distances = await _measure_in_batches(graph, origin, nearby_waypoints.values())
    for spot_id, waypoint in nearby_waypoints.items():
        distances[spot_id] = nearby_distances[waypoint]
    return distances


def _derive_distance(
    location: SpotLocation, reference_distances: Mapping[Waypoint, float]
) -> float | None:
    """Return None if the origin may lie between the spot and a reference: no offset applies."""
    shortest_distance = math.inf
    for waypoint, offset_meters in location.references:
        reference_distance = reference_distances[waypoint]
        if reference_distance < abs(offset_meters) + LENGTH_TOLERANCE_METERS:
            return None
        shortest_distance = min(shortest_distance, reference_distance + offset_meters)
    return shortest_distance


async def _measure_in_batches(
    graph: Graph, origin: Waypoint, destinations: Iterable[Waypoint]
) -> dict[Waypoint, float]:
    distances: dict[Waypoint, float] = {}
    for batch in batched(dict.fromkeys(destinations), BATCH_SIZE):
        await yield_to_requests()
        distances.update(zip(batch, graph.measure_distances(origin, batch), strict=True))
    await yield_to_requests()
    return distances
