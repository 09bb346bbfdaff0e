from creneau.schemas.routing import ManeuverType
from creneau.services.routing.directions import build_route
from creneau.services.routing.graph import Leg, Step

START = (48.884, 2.319)
CORNER = (48.884, 2.32)
END = (48.885, 2.32)


def build_leg(*geometries: list[tuple[float, float]]) -> Leg:
    """Build a departure, a turn for each further geometry, and OSRM's zero-length arrival."""
    end = geometries[-1][-1]
    types = [ManeuverType.DEPART, *[ManeuverType.TURN] * (len(geometries) - 1), ManeuverType.ARRIVE]
    steps = [
        Step(maneuver_type, None, None, "", geometry)
        for maneuver_type, geometry in zip(types, [*geometries, [end, end]], strict=True)
    ]
    return Leg(steps, distance_meters=100, duration_seconds=20)


def list_polyline_indices(route) -> list[int]:
    return [maneuver.polyline_index for maneuver in route.maneuvers]


def test_joins_the_steps_without_repeating_a_vertex():
    route = build_route(build_leg([START, START, CORNER], [CORNER, END]))

    assert route.polyline == [START, CORNER, END]
    assert list_polyline_indices(route) == [0, 1, 2]


def test_merges_a_last_segment_that_is_too_short_to_have_a_bearing():
    rounded_vertex = (48.884999, 2.320001)

    route = build_route(build_leg([CORNER, rounded_vertex, END]))

    assert route.polyline == [CORNER, END]


def test_keeps_a_short_last_segment_that_has_a_bearing():
    vertex = (48.884985, 2.32)

    route = build_route(build_leg([CORNER, vertex, END]))

    assert route.polyline == [CORNER, vertex, END]


def test_moves_a_maneuver_from_a_merged_vertex_to_the_end():
    just_past_corner = (48.884004, 2.32)

    route = build_route(build_leg([START, CORNER], [CORNER, just_past_corner]))

    assert list_polyline_indices(route) == [0, 1, 1]


def test_gives_two_equal_vertices_to_a_car_that_is_already_there():
    route = build_route(build_leg([(48.884997, 2.32), END]))

    assert route.polyline == [END, END]
    assert list_polyline_indices(route) == [0, 1]
