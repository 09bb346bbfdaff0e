"""The typed interface to one OSRM graph. No other module imports the untyped bindings."""

import math
from collections.abc import Sequence
from pathlib import Path
from typing import Any, NamedTuple

import osrm

from creneau.schemas.common import Position
from creneau.schemas.routing import ManeuverModifier, ManeuverType

# Covers GPS heading error and a bend, and excludes a cross street.
HEADING_TOLERANCE_DEGREES = 45
# Covers the rounding of coordinates to 0.1 m.
_VERTEX_RADIUS_METERS = 0.2


class Waypoint(NamedTuple):
    """A position and the constraints under which OSRM snaps it to a street."""

    position: Position
    radius_meters: float
    heading_degrees: float | None = None
    # On a two-way street, selects the direction of travel that has the position on its kerb side.
    is_kerbside: bool = False


class Step(NamedTuple):
    """A maneuver and the path from it to the next one."""

    maneuver_type: ManeuverType
    modifier: ManeuverModifier | None
    exit_number: int | None
    street_name: str
    geometry: list[Position]


class Leg(NamedTuple):
    steps: list[Step]
    distance_meters: float
    duration_seconds: float


class Graph:
    """Every method holds the GIL while it runs, so a thread would not free the event loop."""

    def __init__(self, graph_path: Path) -> None:
        self._engine = osrm.OSRM(
            storage_config=str(graph_path), algorithm="MLD", use_shared_memory=False
        )

    def can_snap(self, waypoint: Waypoint) -> bool:
        return self.measure_snap_distance(waypoint) < math.inf

    def measure_snap_distance(self, waypoint: Waypoint) -> float:
        """Return meters to the nearest street that fits the waypoint, infinite if none does."""
        try:
            result = self._engine.Nearest(osrm.NearestParameters(**_build_arguments([waypoint])))
        except RuntimeError as error:
            if _has_code(error, "NoSegment"):
                return math.inf
            raise
        return float(result["waypoints"][0]["distance"])

    def is_junction(self, vertex: Position) -> bool:
        """Whether three or more edges meet at a vertex of a leg.

        A step's `intersections` would not do: it omits some junctions that need no instruction.
        """
        arguments = _build_arguments([Waypoint(vertex, _VERTEX_RADIUS_METERS)])
        parameters = osrm.NearestParameters(**arguments, snapping="any")
        parameters.number_of_results = 3
        return len(self._engine.Nearest(parameters)["waypoints"]) == 3

    def find_leg(self, origin: Waypoint, destination: Waypoint) -> Leg | None:
        """Return the best path, or None if there is none or a waypoint cannot be snapped."""
        parameters = osrm.RouteParameters(
            **_build_arguments([origin, destination]),
            steps=True,
            geometries="geojson",
            overview="false",
        )
        parameters.skip_waypoints = True
        try:
            leg = self._engine.Route(parameters)["routes"][0]["legs"][0]
        except RuntimeError as error:
            if _has_code(error, "NoRoute", "NoSegment"):
                return None
            raise
        return Leg([_parse_step(step) for step in leg["steps"]], leg["distance"], leg["duration"])

    def measure_distances(self, origin: Waypoint, destinations: Sequence[Waypoint]) -> list[float]:
        """Return meters to each destination, infinite if unreachable. Every waypoint must snap."""
        parameters = osrm.TableParameters(
            **_build_arguments([origin, *destinations]),
            sources=[0],
            destinations=range(1, len(destinations) + 1),
            annotations=["distance"],
        )
        parameters.skip_waypoints = True
        distances = self._engine.Table(parameters)["distances"][0]
        return [math.inf if distance is None else distance for distance in distances]


def _build_arguments(waypoints: Sequence[Waypoint]) -> dict[str, object]:
    return {
        # OSRM orders coordinates longitude first.
        "coordinates": [waypoint.position[::-1] for waypoint in waypoints],
        "radiuses": [waypoint.radius_meters for waypoint in waypoints],
        "bearings": [
            None
            if waypoint.heading_degrees is None
            else (round(waypoint.heading_degrees) % 360, HEADING_TOLERANCE_DEGREES)
            for waypoint in waypoints
        ],
        "approaches": ["curb" if waypoint.is_kerbside else None for waypoint in waypoints],
        "generate_hints": False,
    }


def _parse_step(step: Any) -> Step:
    maneuver = step["maneuver"]
    return Step(
        maneuver_type=ManeuverType(maneuver["type"]),
        modifier=ManeuverModifier(maneuver["modifier"]) if "modifier" in maneuver else None,
        exit_number=int(maneuver["exit"]) if "exit" in maneuver else None,
        street_name=step["name"],
        geometry=[(point[1], point[0]) for point in step["geometry"]["coordinates"]],
    )


def _has_code(error: RuntimeError, *codes: str) -> bool:
    """The bindings raise every failure as RuntimeError("<code> - <message>")."""
    return str(error).startswith(codes)
