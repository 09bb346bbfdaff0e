import {
  getBearingDegrees,
  getDistanceMeters,
  toLatLng,
  type Coordinates,
  type LatLng,
} from '@/lib/geometry';

/** The straight line between two consecutive vertices. An offset is a distance along the polyline. */
export interface Edge {
  start: LatLng;
  end: LatLng;
  startOffsetMeters: number;
  endOffsetMeters: number;
  bearingDegrees: number;
}

export interface Projection {
  edge: Edge;
  offsetMeters: number;
  /** From the projected position to the point at `offsetMeters`. */
  distanceMeters: number;
}

/** Returns one edge per pair of consecutive vertices, so `edges[i]` starts at vertex `i`. */
export function buildEdges(polyline: Coordinates[]): Edge[] {
  const [firstVertex, ...otherVertices] = polyline.map(toLatLng);
  if (!firstVertex) return [];

  const edges: Edge[] = [];
  let start = firstVertex;
  let startOffsetMeters = 0;
  for (const end of otherVertices) {
    const endOffsetMeters = startOffsetMeters + getDistanceMeters(start, end);
    const bearingDegrees = getBearingDegrees(start, end);
    edges.push({ start, end, startOffsetMeters, endOffsetMeters, bearingDegrees });
    start = end;
    startOffsetMeters = endOffsetMeters;
  }
  return edges;
}

export function getEdgeLengthMeters(edge: Edge): number {
  return edge.endOffsetMeters - edge.startOffsetMeters;
}

export function getPositionOnEdge(edge: Edge, offsetMeters: number): LatLng {
  const lengthMeters = getEdgeLengthMeters(edge);
  const ratio = lengthMeters === 0 ? 0 : (offsetMeters - edge.startOffsetMeters) / lengthMeters;
  return {
    lat: edge.start.lat + ratio * (edge.end.lat - edge.start.lat),
    lng: edge.start.lng + ratio * (edge.end.lng - edge.start.lng),
  };
}

/** Returns the nearest point of each edge that overlaps the offset range, limited to that range. */
export function projectOntoEdges(
  position: LatLng,
  edges: Edge[],
  { fromMeters, toMeters } = { fromMeters: 0, toMeters: Infinity },
): Projection[] {
  return edges
    .filter((edge) => edge.endOffsetMeters >= fromMeters && edge.startOffsetMeters <= toMeters)
    .map((edge) => {
      const angleDegrees = getBearingDegrees(edge.start, position) - edge.bearingDegrees;
      const alongMeters =
        getDistanceMeters(edge.start, position) * Math.cos((angleDegrees * Math.PI) / 180);
      const offsetMeters = Math.min(
        Math.max(edge.startOffsetMeters + alongMeters, edge.startOffsetMeters, fromMeters),
        edge.endOffsetMeters,
        toMeters,
      );
      const distanceMeters = getDistanceMeters(position, getPositionOnEdge(edge, offsetMeters));
      return { edge, offsetMeters, distanceMeters };
    });
}
