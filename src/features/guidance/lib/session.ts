import type { Segment, Spot } from '@/api/types';
import type { Feed } from '@/features/feed/lib/feed';
import type { LatLng } from '@/lib/geometry';
import type { PositionFix } from '@/services/types';

import type { MeasuredRoute } from './measured-route';
import type { RouteProgress } from './route-progress';

export type ActiveState = 'routing' | 'arriving' | 'arrived';
export type SessionState = ActiveState | 'parked' | 'cancelled';

/** A copy of the target's records, so that guidance continues if the feed drops them. */
export interface GuidanceTarget {
  spot: Spot;
  segment: Segment;
}

/** The fields that survive a restart. None of them is a position of the driver. */
export interface StoredSession {
  id: string;
  destination: LatLng | null;
  targetSpotId: string;
  excludedSpotIds: string[];
  state: ActiveState;
  startedAt: Date;
}

export interface RouteTracking {
  route: MeasuredRoute;
  progress: RouteProgress;
  /** The fix that the route was requested from. */
  origin: PositionFix;
  /** Fixes off the route since the last one on it. */
  offRouteFixCount: number;
}

export interface GuidanceSession extends Omit<StoredSession, 'state'> {
  state: SessionState;
  target: GuidanceTarget;
  /** The last route to this target. It is kept until a new one replaces it. */
  tracking: RouteTracking | null;
  /** Identifies the latest route request; a response to any other is dropped. */
  routeRequestId: number;
  /** `pending` and `failed` both ask the caller for a route. */
  routeStatus: 'pending' | 'failed' | 'ready';
  /** The last reliable heading, which still holds while the car waits at a light. */
  headingDegrees: number | null;
  takenPrompt: 'closed' | 'open' | 'declined';
  /** `pending` asks the caller for an alternative; `empty` means that there was none. */
  alternativeSearch: 'idle' | 'pending' | 'empty';
}

export function isActiveState(state: SessionState): state is ActiveState {
  return state !== 'parked' && state !== 'cancelled';
}

export function findTarget(feed: Feed | null, spotId: string): GuidanceTarget | null {
  const spot = feed?.spots.get(spotId);
  const segment = spot && feed?.segments.get(spot.segmentId);
  return spot && segment ? { spot, segment } : null;
}

/** Returns the fields that start again with each target. */
export function getInitialTargetFields(target: GuidanceTarget) {
  return {
    state: 'routing',
    targetSpotId: target.spot.id,
    target: { spot: target.spot, segment: target.segment },
    tracking: null,
    routeStatus: 'pending',
    takenPrompt: 'closed',
    alternativeSearch: 'idle',
  } satisfies Partial<GuidanceSession>;
}

export function createSession(
  fields: Omit<StoredSession, 'state' | 'targetSpotId'>,
  target: GuidanceTarget,
): GuidanceSession {
  return { ...fields, ...getInitialTargetFields(target), routeRequestId: 1, headingDegrees: null };
}

/** Returns the route that the car is following; null while there is none or the car has left it. */
export function getFollowedTracking(session: GuidanceSession): RouteTracking | null {
  return session.routeStatus === 'ready' ? session.tracking : null;
}

export function getRemainingMeters({ route, progress }: RouteTracking): number {
  return route.lengthMeters - progress.offsetMeters;
}
