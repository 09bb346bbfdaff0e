import { getReliableHeadingDegrees, isUsableFix } from '@/features/location/lib/position-fix';
import { getDistanceMeters } from '@/lib/geometry';
import type { PositionFix } from '@/services/types';

import { getRouteAdherence, isAlignedWithRoute, PASSED_TARGET_METERS } from './deviation';
import { advanceProgress, matchFix } from './route-progress';
import {
  getFollowedTracking,
  getRemainingMeters,
  type ActiveState,
  type GuidanceSession,
  type RouteTracking,
} from './session';

const ARRIVING_METERS = 150;
const ARRIVED_METERS = 50;

/** A reflected signal displaces one or two fixes; a wrong turn displaces all of them. */
const REROUTE_FIX_COUNT = 3;

/** Leaves the driver time to act on a route before it is replaced. */
const REROUTE_COOLDOWN_MS = 5_000;

/** From the same position, such as a courtyard, the server would return the same route. */
const REROUTE_MIN_DISPLACEMENT_METERS = 20;

function shouldReroute({ offRouteFixCount, origin }: RouteTracking, fix: PositionFix): boolean {
  return (
    offRouteFixCount >= REROUTE_FIX_COUNT &&
    fix.timestampMs - origin.timestampMs >= REROUTE_COOLDOWN_MS &&
    getDistanceMeters(origin, fix) >= REROUTE_MIN_DISPLACEMENT_METERS
  );
}

function followRoute(session: GuidanceSession, fix: PositionFix): GuidanceSession {
  const { tracking } = session;
  const match =
    tracking && matchFix(tracking.route, tracking.progress, fix, session.headingDegrees);
  if (!tracking || !match) return session;

  const adherence = getRouteAdherence(tracking.route, match, fix);
  const isFollowing = session.routeStatus === 'ready';

  // Rejoining needs the route's heading: from the other direction, the side would be reversed.
  if (adherence === 'onRoute' && (isFollowing || isAlignedWithRoute(match))) {
    const progress = advanceProgress(tracking.route, tracking.progress, match, fix);
    return {
      ...session,
      routeStatus: 'ready',
      tracking: { ...tracking, progress, offRouteFixCount: 0 },
    };
  }
  if (adherence !== 'offRoute' || !isFollowing) return session;

  const nextTracking = { ...tracking, offRouteFixCount: tracking.offRouteFixCount + 1 };
  if (!shouldReroute(nextTracking, fix)) return { ...session, tracking: nextTracking };
  return {
    ...session,
    tracking: nextTracking,
    routeStatus: 'pending',
    routeRequestId: session.routeRequestId + 1,
  };
}

function getStateForDistance(distanceMeters: number): ActiveState {
  if (distanceMeters <= ARRIVED_METERS) return 'arrived';
  return distanceMeters <= ARRIVING_METERS ? 'arriving' : 'routing';
}

function getState(session: GuidanceSession, fix: PositionFix): ActiveState {
  const tracking = getFollowedTracking(session);
  if (tracking) return getStateForDistance(getRemainingMeters(tracking));
  // The next street over can be 40 m away, so the straight line is only a last resort.
  if (session.routeStatus === 'pending') return 'routing';

  // Unlike progress, a straight-line distance jitters both ways, so leaving a state needs a margin.
  const distanceMeters = getDistanceMeters(fix, session.target.spot);
  const isWithinMargin =
    getStateForDistance(distanceMeters - PASSED_TARGET_METERS) === session.state;
  return getStateForDistance(distanceMeters - (isWithinMargin ? PASSED_TARGET_METERS : 0));
}

/** Sets the state from the distance that remains. */
export function updateState(session: GuidanceSession, fix: PositionFix): GuidanceSession {
  const state = getState(session, fix);
  // The "no fitting spot" message must not hide the arrival card from a driver who drove on.
  const isMessageOutdated = state !== session.state && session.alternativeSearch === 'empty';
  return {
    ...session,
    state,
    alternativeSearch: isMessageOutdated ? 'idle' : session.alternativeSearch,
  };
}

/** Advances along the route, asks for a new one if the car has left it, and updates the state. */
export function trackPosition(session: GuidanceSession, fix: PositionFix): GuidanceSession {
  if (!isUsableFix(fix)) return session;
  const headingDegrees = getReliableHeadingDegrees(fix) ?? session.headingDegrees;
  return updateState(followRoute({ ...session, headingDegrees }, fix), fix);
}
