"""One-to-many distances, from the reference points that `spot_location` assigns."""

import math
from collections.abc import Iterable, Mapping
from itertools import batched

from creneau.services.routing.event_loop import yield_to_requests
from creneau.services.routing.graph import Graph, Waypoint
from creneau.services.routing.spot_location import LENGTH_TOLERANCE_METERS, SpotLocation

# Destinations per OSRM table. A table of this size blocks the event loop only briefly.
BATCH_SIZE = 24


async def measure_spot_distances(
    graph: Graph, origin: Waypoint, locations: Mapping[str, SpotLocation]
) -> dict[str, float]:
    """Return meters by spot id, infinite for a spot that cannot be reached."""
    await yield_to_requests()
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
    """Return None if the origin may be on the spot's stretch of street, where no offset applies.

    On that stretch, the references are in total no farther from the origin than from the spot.
    """
    shortest_distance = math.inf
    excess_meters = 0.0
    for waypoint, offset_meters in location.references:
        reference_distance = reference_distances[waypoint]
        shortest_distance = min(shortest_distance, reference_distance + offset_meters)
        excess_meters += reference_distance - abs(offset_meters)
    return shortest_distance if excess_meters > 2 * LENGTH_TOLERANCE_METERS else None


async def _measure_in_batches(
    graph: Graph, origin: Waypoint, destinations: Iterable[Waypoint]
) -> dict[Waypoint, float]:
    distances: dict[Waypoint, float] = {}
    # Sorted by latitude, a batch covers a strip of the map, and OSRM's search skips the rest.
    for batch in batched(sorted(set(destinations)), BATCH_SIZE):
        await yield_to_requests()
        distances.update(zip(batch, graph.measure_distances(origin, batch), strict=True))
    await yield_to_requests()
    return distances
