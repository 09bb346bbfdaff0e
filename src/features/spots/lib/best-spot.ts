import type { Segment, Spot } from '@/api/types';
import type { Feed } from '@/features/feed/lib/feed';

import { isEligible, type SpotFilter } from './eligibility';

/** Returns the most probable free, eligible spot on the segments that `isIncluded` accepts. */
export function findBestSpot(
  feed: Feed,
  filter: SpotFilter,
  isIncluded: (segment: Segment) => boolean,
): Spot | undefined {
  const freeSpots = [...feed.spots.values()].filter((spot) => {
    const segment = feed.segments.get(spot.segmentId);
    return spot.status === 'free' && isEligible(spot, filter) && segment && isIncluded(segment);
  });
  return freeSpots.sort((first, second) => second.probability - first.probability)[0];
}
