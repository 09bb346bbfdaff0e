import type { DistancesBySpotId } from '@/api/types';
import type { Strategy } from '@/features/preferences/lib/preferences';
import { getDistanceMeters, type LatLng } from '@/lib/geometry';

import type { ResolvedSpot } from './resolve-spot';

const WEIGHTS: Record<Strategy, { distance: number; probability: number }> = {
  closest: { distance: 1.0, probability: 0.2 },
  balanced: { distance: 0.6, probability: 0.6 },
  maxChances: { distance: 0.3, probability: 1.0 },
};

/** Scores that differ by less than this differ only by floating-point rounding, and tie. */
const SCORE_TOLERANCE = 1e-9;

/** 4.5 km/h, an ordinary pace in town. */
const WALKING_SPEED_METERS_PER_SECOND = 1.25;

/** An origin with the route distances measured from it. */
export interface Measurement {
  origin: LatLng;
  distances: DistancesBySpotId;
}

export interface MeasuredSpot extends ResolvedSpot {
  distanceMeters: number;
}

/**
 * Returns the route distance from `origin`, null if no route reaches the spot, or the straight
 * line if `routeDistances` has no entry for it.
 */
export function getSpotDistanceMeters(
  { spot }: ResolvedSpot,
  origin: LatLng,
  routeDistances: DistancesBySpotId,
): number | null {
  const routeDistanceMeters = routeDistances[spot.id];
  return routeDistanceMeters === undefined ? getDistanceMeters(origin, spot) : routeDistanceMeters;
}

/** Sorts by descending score, then by the most recent change. A stale spot's probability is 0. */
export function rankSpots<Candidate extends MeasuredSpot>(
  candidates: Candidate[],
  strategy: Strategy,
): Candidate[] {
  const weights = WEIGHTS[strategy];
  const maxDistanceMeters = candidates.reduce(
    (maximum, { distanceMeters }) => Math.max(maximum, distanceMeters),
    0,
  );

  return candidates
    .map((candidate) => {
      const relativeDistance =
        maxDistanceMeters === 0 ? 0 : candidate.distanceMeters / maxDistanceMeters;
      const score =
        weights.distance * (1 - relativeDistance) +
        weights.probability * (candidate.probability ?? 0);
      return { candidate, score, updatedAtMs: Date.parse(candidate.spot.updatedAt) };
    })
    .sort((first, second) =>
      Math.abs(second.score - first.score) < SCORE_TOLERANCE
        ? second.updatedAtMs - first.updatedAtMs
        : second.score - first.score,
    )
    .map(({ candidate }) => candidate);
}

export function getWalkingSeconds(distanceMeters: number): number {
  return distanceMeters / WALKING_SPEED_METERS_PER_SECOND;
}
