import type { Segment, Spot } from '@/api/types';
import type { Feed } from '@/features/feed/lib/feed';

import { isEligible, type SpotFilter } from './eligibility';

/** Returns the spots last reported free that this driver can use. */
export function findFreeSpots(feed: Feed, filter: SpotFilter): Spot[] {
  return [...feed.spots.values()].filter(
    (spot) => spot.status === 'free' && isEligible(spot, filter),
  );
}

/** Returns the most probable free, eligible spot on the segments that `isIncluded` accepts. */
export function findBestSpot(
  feed: Feed,
  filter: SpotFilter,
  isIncluded: (segment: Segment) => boolean,
): Spot | undefined {
  const freeSpots = findFreeSpots(feed, filter).filter((spot) => {
    const segment = feed.segments.get(spot.segmentId);
    return segment && isIncluded(segment);
  });
  return freeSpots.sort((first, second) => second.probability - first.probability)[0];
}
