import type { RelativeSide, Segment, Spot } from '@/api/types';
import { getAngleDifferenceDegrees, type Coordinates } from '@/lib/geometry';

import { findMinimum } from './find-minimum';
import { buildEdges, getEdgeLengthMeters, projectOntoEdges } from './polyline';

/** Coordinates are rounded to about 0.1 m, so the bearing of a shorter edge is meaningless. */
const MIN_BEARING_EDGE_METERS = 0.3;

/** A car within this angle of perpendicular is crossing the street, and has no left or right on it. */
const CROSSING_TOLERANCE_DEGREES = 15;

const OPPOSITE_SIDE = { left: 'right', right: 'left' } as const;

function buildDirectedEdges(polyline: Coordinates[]) {
  return buildEdges(polyline).filter(
    (edge) => getEdgeLengthMeters(edge) >= MIN_BEARING_EDGE_METERS,
  );
}

/** Returns the direction of travel at the end of a route, or null if the route has no length. */
export function getFinalBearingDegrees(polyline: Coordinates[]): number | null {
  return buildDirectedEdges(polyline).at(-1)?.bearingDegrees ?? null;
}

/** Returns the side of `spot` for a car that passes it on `bearingDegrees`, or null if unknown. */
export function getArrivalSide(
  spot: Spot,
  segment: Segment,
  bearingDegrees: number | null,
): RelativeSide | null {
  // On a curved street, only the edge beside the spot gives the street's direction.
  const projections = projectOntoEdges(spot, buildDirectedEdges(segment.geometry));
  const nearest = findMinimum(projections, ({ distanceMeters }) => distanceMeters);
  if (bearingDegrees === null || !nearest) return null;

  const angleDegrees = getAngleDifferenceDegrees(bearingDegrees, nearest.edge.bearingDegrees);
  if (Math.abs(angleDegrees - 90) < CROSSING_TOLERANCE_DEGREES) return null;

  const sideAlongGeometry =
    spot.side === 'even' ? segment.evenNumberSide : OPPOSITE_SIDE[segment.evenNumberSide];
  return angleDegrees < 90 ? sideAlongGeometry : OPPOSITE_SIDE[sideAlongGeometry];
}
