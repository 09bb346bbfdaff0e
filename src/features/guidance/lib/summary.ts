import type { NumberSide, Spot } from '@/api/types';
import type { Feed } from '@/features/feed/lib/feed';
import { getDistanceMeters, type LatLng } from '@/lib/geometry';

import { findMinimum } from './find-minimum';
import { findTarget, type GuidanceSession, type GuidanceTarget } from './session';

export interface ParkingSummary {
  /** The spot that the walk is measured from. */
  spot: Spot;
  streetName: string;
  /** Null for a gap found on the way: GPS cannot tell one kerb from the other. */
  numberSide: NumberSide | null;
  durationSeconds: number;
  destination: LatLng | null;
}

function findNearestSpot(feed: Feed, position: LatLng): GuidanceTarget | null {
  const spot = findMinimum(feed.spots.values(), (other) => getDistanceMeters(position, other));
  return spot ? findTarget(feed, spot.id) : null;
}

/** Describes where the car is parked. `session` is the one that "I parked" was tapped in. */
export function buildSummary(
  session: GuidanceSession,
  { feed, position, nowMs }: { feed: Feed | null; position: LatLng | null; nowMs: number },
): ParkingSummary {
  const isAtTarget = session.state === 'arrived';
  const nearest = !isAtTarget && feed && position ? findNearestSpot(feed, position) : null;
  const { spot, segment } = nearest ?? session.target;
  return {
    spot,
    streetName: segment.streetName,
    numberSide: isAtTarget ? spot.side : null,
    durationSeconds: (nowMs - session.startedAt.getTime()) / 1000,
    destination: session.destination,
  };
}
