import asyncio

from creneau.services.routing.distances import BATCH_SIZE, measure_spot_distances
from creneau.services.routing.graph import Waypoint
from creneau.services.routing.spot_location import Reference, SpotLocation

ORIGIN = Waypoint((48.884, 2.319), radius_meters=200)


class FakeGraph:
    """Puts every destination 500 m away, and logs the size of each table."""

    def __init__(self) -> None:
        self.events: list[int | str] = []

    def measure_distances(self, origin, destinations) -> list[float]:
        self.events.append(len(destinations))
        return [500] * len(destinations)


class PolledGraph(FakeGraph):
    """A poll arrives during each table. It takes two loop iterations, as it does under uvicorn."""

    def measure_distances(self, origin, destinations) -> list[float]:
        loop = asyncio.get_running_loop()
        loop.call_soon(loop.call_soon, self.events.append, "poll")
        return super().measure_distances(origin, destinations)


def build_waypoint(index: int) -> Waypoint:
    return Waypoint((48.885, 2.32 + index * 1e-4), radius_meters=10)


def build_location(index: int, reference_index: int, offset_meters: float = 0) -> SpotLocation:
    reference = Reference(build_waypoint(reference_index), offset_meters)
    return SpotLocation(build_waypoint(index), (reference,))


def test_snaps_one_point_for_all_the_spots_that_share_a_reference():
    graph = FakeGraph()
    locations = {f"s-{index}": build_location(index, 0, -5 * index) for index in range(3)}

    distances = asyncio.run(measure_spot_distances(graph, ORIGIN, locations))

    assert distances == {"s-0": 500, "s-1": 495, "s-2": 490}
    assert graph.events == [1]


def test_answers_a_waiting_poll_after_each_batch():
    graph = PolledGraph()
    locations = {f"s-{index}": build_location(index, index) for index in range(2 * BATCH_SIZE + 1)}

    asyncio.run(measure_spot_distances(graph, ORIGIN, locations))

    assert graph.events == [BATCH_SIZE, "poll", BATCH_SIZE, "poll", 1, "poll"]
