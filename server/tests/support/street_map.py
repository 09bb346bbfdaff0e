"""An OpenStreetMap file read with pyosmium, to check OSRM's answers against the raw data."""

import math
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from itertools import pairwise
from pathlib import Path

import osmium
from shapely import LineString, STRtree

from creneau.schemas.common import Position
from creneau.services.geometry import METERS_PER_DEGREE

Edge = tuple[Position, Position]

# OSRM rounds to 0.1 m, so a shorter edge has no direction and a nearer one is the same edge.
_TOLERANCE_METERS = 0.5


@dataclass(frozen=True)
class Way:
    tags: Mapping[str, str]
    node_ids: list[int]
    geometry: list[Position]


@dataclass(frozen=True)
class ForbiddenTurn:
    before: Position
    junction: Position
    after: Position


def read_ways(osm_path: Path) -> dict[int, Way]:
    return {
        way.id: Way(
            dict(way.tags),
            [node.ref for node in way.nodes],
            [(node.lat, node.lon) for node in way.nodes],
        )
        for way in osmium.FileProcessor(osm_path).with_locations()
        if way.is_way() and "highway" in way.tags and len(way.nodes) > 1
    }


def read_forbidden_turns(osm_path: Path) -> list[ForbiddenTurn]:
    """Expand the no_* and only_* restrictions, each from one way to another through a node."""
    ways = read_ways(osm_path)
    turns = []
    for relation in osmium.FileProcessor(osm_path, osmium.osm.RELATION):
        if "restriction" not in relation.tags:
            continue
        member_ids = {member.role: member.ref for member in relation.members}
        via_id = member_ids["via"]
        junction, before = _get_first_edge(ways[member_ids["from"]], via_id)
        _, named_exit = _get_first_edge(ways[member_ids["to"]], via_id)
        other_exits = {
            after
            for way in ways.values()
            if via_id in way.node_ids
            for start, after in _list_legal_edges(way)
            if start == junction and after != named_exit
        }
        exits = {named_exit} if relation.tags["restriction"].startswith("no_") else other_exits
        turns += [ForbiddenTurn(before, junction, after) for after in exits - {before}]
    return turns


def find_illegal_edges(edges: Iterable[Edge], ways: Iterable[Way]) -> list[Edge]:
    """Return the edges that follow no way in a direction that its oneway tag allows."""
    legal_lines = [_project_edge(edge) for way in ways for edge in _list_legal_edges(way)]
    tree = STRtree(legal_lines)

    def is_legal(line: LineString) -> bool:
        indices = tree.query(line.centroid, predicate="dwithin", distance=_TOLERANCE_METERS)
        angles = (_get_angle(line) - _get_angle(legal_lines[index]) for index in indices)
        return line.length < _TOLERANCE_METERS or any(math.cos(angle) > 0.7 for angle in angles)

    return [edge for edge in edges if not is_legal(_project_edge(edge))]


def _get_first_edge(way: Way, start_node_id: int) -> Edge:
    geometry = way.geometry if way.node_ids[0] == start_node_id else way.geometry[::-1]
    return geometry[0], geometry[1]


def _list_legal_edges(way: Way) -> list[Edge]:
    forward, backward = list(pairwise(way.geometry)), list(pairwise(way.geometry[::-1]))
    is_roundabout = way.tags.get("junction") in ("roundabout", "circular")
    oneway = way.tags.get("oneway", "yes" if is_roundabout else "no")
    return {"yes": forward, "-1": backward}.get(oneway, forward + backward)


def _project_edge(edge: Edge) -> LineString:
    """Use one scale for both axes. It stretches longitudes, and preserves incidence."""
    return LineString([(lng * METERS_PER_DEGREE, lat * METERS_PER_DEGREE) for lat, lng in edge])


def _get_angle(line: LineString) -> float:
    (x0, y0), (x1, y1) = line.coords
    return math.atan2(y1 - y0, x1 - x0)
