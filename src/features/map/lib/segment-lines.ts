import type { Palette } from '@/constants/design';
import type { Feed } from '@/features/feed/lib/feed';
import { isStale } from '@/features/feed/lib/freshness';
import type { SpotFilter } from '@/features/spots/lib/eligibility';
import { findFreeSpots } from '@/features/spots/lib/free-spots';
import type { MapSegment } from '@/services/types';

export const AVAILABILITY_LEVELS = ['high', 'low', 'none'] as const;

export type AvailabilityLevel = (typeof AVAILABILITY_LEVELS)[number];

/** The width, in points, repeats the colour's meaning for drivers who cannot tell them apart. */
export const AVAILABILITY_STYLES = {
  high: { color: 'success', width: 7 },
  low: { color: 'warning', width: 4.5 },
  none: { color: 'neutral', width: 2 },
} as const;

function getAvailabilityLevel(freeCount: number): AvailabilityLevel {
  if (freeCount >= 3) return 'high';
  return freeCount >= 1 ? 'low' : 'none';
}

/** Counts the free spots that this driver can use, by segment id. */
function countFreeSpots(feed: Feed, filter: SpotFilter): Map<string, number> {
  const freeCounts = new Map<string, number>();
  for (const spot of findFreeSpots(feed, filter)) {
    freeCounts.set(spot.segmentId, (freeCounts.get(spot.segmentId) ?? 0) + 1);
  }
  return freeCounts;
}

export function buildSegmentLines(
  feed: Feed,
  { filter, colors, serverNowMs }: { filter: SpotFilter; colors: Palette; serverNowMs: number },
): MapSegment[] {
  const freeCounts = countFreeSpots(feed, filter);

  return [...feed.segments.values()].map(({ id, geometry, updatedAt }) => {
    const style = AVAILABILITY_STYLES[getAvailabilityLevel(freeCounts.get(id) ?? 0)];
    return {
      id,
      geometry,
      color: colors[style.color],
      width: style.width,
      isHatched: isStale(Date.parse(updatedAt), serverNowMs),
    };
  });
}
