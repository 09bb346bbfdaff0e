import type { ConfirmedSpot, SpotStatus } from '@/api/types';
import type { Feed } from '@/features/feed/lib/feed';
import { isStale } from '@/features/feed/lib/freshness';
import { resolveSpot } from '@/features/spots/lib/resolve-spot';

export interface TargetStatus {
  status: SpotStatus;
  isStale: boolean;
}

interface TargetSources {
  feed: Feed;
  /** The last answer of `GET /spots/{id}`: null for a 404, undefined before the first. */
  polledSpot: ConfirmedSpot | null | undefined;
  serverNowMs: number;
}

/** Returns the status from the more recent source. A spot that has disappeared counts as taken. */
export function resolveTargetStatus(
  spotId: string,
  { feed, polledSpot, serverNowMs }: TargetSources,
): TargetStatus {
  const feedSpot = resolveSpot(feed, spotId, serverNowMs);
  if (!feedSpot || polledSpot === null) return { status: 'taken', isStale: false };

  const polledAtMs = polledSpot ? Date.parse(polledSpot.confirmedAt) : -Infinity;
  const isPollNewer = polledSpot && polledAtMs >= feedSpot.confirmedAtMs;
  if (!isPollNewer) return { status: feedSpot.status, isStale: feedSpot.isStale };

  return isStale(polledAtMs, serverNowMs)
    ? { status: 'unknown', isStale: true }
    : { status: polledSpot.status, isStale: false };
}
