import type { DistancesBySpotId } from '@/api/types';
import type { Feed } from '@/features/feed/lib/feed';
import type { Strategy } from '@/features/preferences/lib/preferences';
import { findCandidates, type CandidateQuery } from '@/features/spots/lib/candidates';
import { getSpotDistanceMeters, rankSpots } from '@/features/spots/lib/ranking';
import type { ResolvedSpot } from '@/features/spots/lib/resolve-spot';
import type { LatLng } from '@/lib/geometry';

import type { GuidanceSession } from './session';
import { getRejectedSpotIds } from './session-reducer';

/** One leg of the trip: the drive from the car, or the walk from the destination. */
export interface LegDistances {
  origin: LatLng;
  distances: DistancesBySpotId;
}

export function findAlternatives(
  feed: Feed,
  session: GuidanceSession,
  query: CandidateQuery,
): ResolvedSpot[] {
  const rejectedSpotIds = new Set(getRejectedSpotIds(session));
  return findCandidates(feed, query).filter(({ spot }) => !rejectedSpotIds.has(spot.id));
}

/** Returns null if any leg cannot reach the spot. */
function getTripMeters(candidate: ResolvedSpot, legs: LegDistances[]): number | null {
  let tripMeters = 0;
  for (const { origin, distances } of legs) {
    const legMeters = getSpotDistanceMeters(candidate, origin, distances);
    if (legMeters === null) return null;
    tripMeters += legMeters;
  }
  return tripMeters;
}

/** Scores by the whole remaining trip: the bay just behind the car is a whole block away. */
export function selectAlternative(
  candidates: ResolvedSpot[],
  legs: LegDistances[],
  strategy: Strategy,
): ResolvedSpot | null {
  const reachableCandidates = candidates.flatMap((candidate) => {
    const distanceMeters = getTripMeters(candidate, legs);
    return distanceMeters === null ? [] : { ...candidate, distanceMeters };
  });
  return rankSpots(reachableCandidates, strategy)[0] ?? null;
}
