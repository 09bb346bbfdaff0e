import type { Spot } from '@/api/types';
import type { Palette } from '@/constants/design';
import type { Feed } from '@/features/feed/lib/feed';
import { isStale } from '@/features/feed/lib/freshness';
import { isEligible, type SpotFilter } from '@/features/spots/lib/eligibility';
import type { MapSegment } from '@/services/types';

export const AVAILABILITY_LEVELS = ['high', 'low', 'none'] as const;

export type AvailabilityLevel = (typeof AVAILABILITY_LEVELS)[number];

/** The width, in points, repeats the colour's meaning for drivers who cannot tell them apart. */
export const AVAILABILITY_STYLES = {
  high: { color: 'success', width: 7 },
  low: { color: 'warning', width: 4.5 },
  none: { color: 'neutral', width: 2 },
} as const;

export function getAvailabilityLevel(freeCount: number): AvailabilityLevel {
  if (freeCount >= 3) return 'high';
  return freeCount >= 1 ? 'low' : 'none';
}

/** Returns the free spots that this driver can use, by segment id. */
export function groupFreeSpots(feed: Feed, filter: SpotFilter): Map<string, Spot[]> {
  const spotsBySegmentId = new Map<string, Spot[]>();
  for (const spot of feed.spots.values()) {
    if (spot.status !== 'free' || !isEligible(spot, filter)) continue;
    spotsBySegmentId.set(spot.segmentId, [...(spotsBySegmentId.get(spot.segmentId) ?? []), spot]);
  }
  return spotsBySegmentId;
}

export function buildSegmentLines(
  feed: Feed,
  { filter, colors, serverNowMs }: { filter: SpotFilter; colors: Palette; serverNowMs: number },
): MapSegment[] {
  const freeSpots = groupFreeSpots(feed, filter);

  return [...feed.segments.values()].map(({ id, geometry, updatedAt }) => {
    const style = AVAILABILITY_STYLES[getAvailabilityLevel(freeSpots.get(id)?.length ?? 0)];
    return {
      id,
      geometry,
      color: colors[style.color],
      width: style.width,
      isHatched: isStale(Date.parse(updatedAt), serverNowMs),
    };
  });
}

/** Returns the spot that a tap on a segment opens: its most probable free, eligible one. */
export function findBestSpotOnSegment(
  feed: Feed,
  segmentId: string,
  filter: SpotFilter,
): Spot | undefined {
  const freeSpots = groupFreeSpots(feed, filter).get(segmentId) ?? [];
  return freeSpots.sort((first, second) => second.probability - first.probability)[0];
}
