import type { Feed } from '@/features/feed/lib/feed';
import type { Strategy } from '@/features/preferences/lib/preferences';
import { findCandidates, type CandidateQuery } from '@/features/spots/lib/candidates';
import { getSpotDistanceMeters, rankSpots, type Measurement } from '@/features/spots/lib/ranking';
import type { ResolvedSpot } from '@/features/spots/lib/resolve-spot';

import type { GuidanceSession } from './session';
import { getRejectedSpotIds } from './session-reducer';

export function findAlternatives(
  feed: Feed,
  session: GuidanceSession,
  query: CandidateQuery,
): ResolvedSpot[] {
  const rejectedSpotIds = new Set(getRejectedSpotIds(session));
  return findCandidates(feed, query).filter(({ spot }) => !rejectedSpotIds.has(spot.id));
}

/** Returns null if any leg cannot reach the spot. */
function getTripMeters(candidate: ResolvedSpot, legs: Measurement[]): number | null {
  let tripMeters = 0;
  for (const { origin, distances } of legs) {
    const legMeters = getSpotDistanceMeters(candidate, origin, distances);
    if (legMeters === null) return null;
    tripMeters += legMeters;
  }
  return tripMeters;
}

/**
 * Scores by the whole remaining trip, since the bay just behind the car is a whole block away.
 * `legs` are the drive from the car and any walk from the destination.
 */
export function selectAlternative(
  candidates: ResolvedSpot[],
  legs: Measurement[],
  strategy: Strategy,
): ResolvedSpot | null {
  const reachableCandidates = candidates.flatMap((candidate) => {
    const distanceMeters = getTripMeters(candidate, legs);
    return distanceMeters === null ? [] : { ...candidate, distanceMeters };
  });
  return rankSpots(reachableCandidates, strategy)[0] ?? null;
}
