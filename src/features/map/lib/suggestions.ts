import type { Feed } from '@/features/feed/lib/feed';
import type { Strategy } from '@/features/preferences/lib/preferences';
import { isNearAnchor } from '@/features/spots/lib/candidates';
import { isEligible, type SpotFilter } from '@/features/spots/lib/eligibility';
import {
  getSpotDistanceMeters,
  rankSpots,
  type MeasuredSpot,
  type Measurement,
} from '@/features/spots/lib/ranking';
import type { ResolvedSpot } from '@/features/spots/lib/resolve-spot';
import type { LatLng } from '@/lib/geometry';

export const SUGGESTION_COUNT = 3;

export interface Suggestion extends MeasuredSpot {
  /** Null without the driver's position. */
  drivingMeters: number | null;
  /** Null without a destination. */
  walkingMeters: number | null;
}

interface SuggestionOptions {
  strategy: Strategy;
  /** From the driver. */
  driving: Measurement | null;
  /** From the destination, which is the anchor when there is one. */
  walking: Measurement | null;
}

/** Returns null if no route reaches the spot, and undefined without a measurement. */
function measureSpot(candidate: ResolvedSpot, measurement: Measurement | null) {
  if (!measurement) return undefined;
  return getSpotDistanceMeters(candidate, measurement.origin, measurement.distances);
}

export function suggestSpots(
  candidates: ResolvedSpot[],
  { strategy, driving, walking }: SuggestionOptions,
): Suggestion[] {
  const anchorDistances = (walking ?? driving)?.distances ?? {};
  // A straight line would beat every route, so a new candidate waits for its own route distance.
  const routedCandidates = candidates.filter(({ spot }) => spot.id in anchorDistances);
  const comparableCandidates = routedCandidates.length > 0 ? routedCandidates : candidates;

  const suggestions = comparableCandidates.flatMap((candidate): Suggestion[] => {
    const drivingMeters = measureSpot(candidate, driving);
    const walkingMeters = measureSpot(candidate, walking);
    const distanceMeters = walkingMeters ?? drivingMeters;
    if (drivingMeters === null || walkingMeters === null || distanceMeters == null) return [];
    return [
      {
        ...candidate,
        distanceMeters,
        drivingMeters: drivingMeters ?? null,
        walkingMeters: walkingMeters ?? null,
      },
    ];
  });
  return rankSpots(suggestions, strategy).slice(0, SUGGESTION_COUNT);
}

export type NoCandidateReason = 'noSuchType' | 'noneLargeEnough' | 'allTaken';

export function getNoCandidateReason(
  feed: Feed,
  anchor: LatLng,
  filter: SpotFilter,
): NoCandidateReason {
  const spotsOfType = [...feed.spots.values()].filter(
    (spot) => filter.spotTypes.includes(spot.type) && isNearAnchor(spot, anchor),
  );
  if (spotsOfType.length === 0) return 'noSuchType';
  return spotsOfType.some((spot) => isEligible(spot, filter)) ? 'allTaken' : 'noneLargeEnough';
}
