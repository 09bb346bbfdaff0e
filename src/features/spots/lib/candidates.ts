import type { Spot } from '@/api/types';
import type { Feed } from '@/features/feed/lib/feed';
import { getDistanceMeters, type LatLng } from '@/lib/geometry';

import { isEligible, type SpotFilter } from './eligibility';
import { resolveSpot, type ResolvedSpot } from './resolve-spot';

const CANDIDATE_RADIUS_METERS = 800;

export function isNearAnchor(spot: Spot, anchor: LatLng): boolean {
  return getDistanceMeters(anchor, spot) <= CANDIDATE_RADIUS_METERS;
}

/** Returns the spots within the radius that were not last reported taken, eligible or not. */
export function findUntakenSpots(feed: Feed, anchor: LatLng): Spot[] {
  return [...feed.spots.values()].filter(
    (spot) => spot.status !== 'taken' && isNearAnchor(spot, anchor),
  );
}

export interface CandidateQuery {
  anchor: LatLng;
  filter: SpotFilter;
  serverNowMs: number;
}

export function findCandidates(
  feed: Feed,
  { anchor, filter, serverNowMs }: CandidateQuery,
): ResolvedSpot[] {
  return findUntakenSpots(feed, anchor)
    .filter((spot) => isEligible(spot, filter))
    .flatMap((spot) => resolveSpot(feed, spot.id, serverNowMs) ?? []);
}
