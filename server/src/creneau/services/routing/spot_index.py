"""The locations of one inventory's spots on one graph."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence

from creneau.records import SegmentRecord, SpotRecord
from creneau.services.feed.inventory import Inventory
from creneau.services.routing.event_loop import yield_to_requests
from creneau.services.routing.graph import Graph
from creneau.services.routing.spot_location import SpotLocation

SegmentLocator = Callable[[Graph, SegmentRecord, Sequence[SpotRecord]], dict[str, SpotLocation]]


class SpotIndex:
    """Locates each segment on first use: a whole city at once would delay the feed by seconds."""

    def __init__(self, graph: Graph, inventory: Inventory, locate_segment: SegmentLocator) -> None:
        self.inventory = inventory
        self._graph = graph
        self._locate_segment = locate_segment
        self._locations: dict[str, SpotLocation] = {}
        self._pending_spots: defaultdict[str, list[SpotRecord]] = defaultdict(list)
        for spot in inventory.spots.values():
            self._pending_spots[spot.segment_id].append(spot)

    async def locate_spots(self, spot_ids: Iterable[str]) -> dict[str, SpotLocation]:
        """Return locations by id, without the spots that are unknown or off the graph."""
        locations = {}
        for spot_id in spot_ids:
            spot = self.inventory.spots.get(spot_id)
            if spot is not None and spot.segment_id in self._pending_spots:
                self._index_segment(spot.segment_id)
                await yield_to_requests()
            if location := self._locations.get(spot_id):
                locations[spot_id] = location
        return locations

    def _index_segment(self, segment_id: str) -> None:
        segment = self.inventory.segments[segment_id]
        spots = self._pending_spots.pop(segment_id)
        self._locations |= self._locate_segment(self._graph, segment, spots)
