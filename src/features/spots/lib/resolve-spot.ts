import type { Segment, Spot, SpotStatus } from '@/api/types';
import type { Feed } from '@/features/feed/lib/feed';
import { isStale } from '@/features/feed/lib/freshness';

/** A spot as the driver sees it: with its street, and with its age taken into account. */
export interface ResolvedSpot {
  spot: Spot;
  segment: Segment;
  /** Server time of the spot's last change or its segment's last confirmation, if later. */
  confirmedAtMs: number;
  isStale: boolean;
  /** `unknown` when stale. */
  status: SpotStatus;
  /** Null when stale. */
  probability: number | null;
}

/** Returns null if the feed no longer holds the spot. */
export function resolveSpot(feed: Feed, spotId: string, serverNowMs: number): ResolvedSpot | null {
  const spot = feed.spots.get(spotId);
  const segment = spot && feed.segments.get(spot.segmentId);
  if (!spot || !segment) return null;

  const confirmedAtMs = Math.max(Date.parse(spot.updatedAt), Date.parse(segment.updatedAt));
  const isSpotStale = isStale(confirmedAtMs, serverNowMs);
  return {
    spot,
    segment,
    confirmedAtMs,
    isStale: isSpotStale,
    status: isSpotStale ? 'unknown' : spot.status,
    probability: isSpotStale ? null : spot.probability,
  };
}
