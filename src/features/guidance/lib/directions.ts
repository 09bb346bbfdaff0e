import type { RelativeSide } from '@/api/types';
import { getBearingDegrees, getDistanceMeters } from '@/lib/geometry';
import type { PositionFix } from '@/services/types';

import { getRemainingSteps, type RouteStep } from './measured-route';
import { getFollowedTracking, getRemainingMeters, type GuidanceSession } from './session';

/** A step this soon after the next one, about five seconds in town, is shown together with it. */
const FOLLOWING_STEP_METERS = 40;

/** A shorter distance is within GPS error, and is shown as a word instead of a number. */
export const NOW_METERS = 7.5;

export interface RouteDirections {
  type: 'route';
  nextStep: RouteStep;
  nextStepMeters: number;
  followingStep: RouteStep | null;
  remainingMeters: number;
  remainingSeconds: number;
  arrivalSide: RelativeSide | null;
}

export interface StraightLineDirections {
  type: 'straightLine';
  /** Clockwise from the top of the map, which is the car's heading, or north if unknown. */
  arrowDegrees: number;
  remainingMeters: number;
}

/** What the driver is told to do. */
export type Directions =
  RouteDirections | StraightLineDirections | { type: 'computing' | 'rerouting' | 'locating' };

function getRouteDirections(session: GuidanceSession): RouteDirections | null {
  const tracking = getFollowedTracking(session);
  if (!tracking) return null;
  const { route, progress } = tracking;
  const [nextStep, secondStep] = getRemainingSteps(route, progress.offsetMeters);
  if (!nextStep) return null;

  const remainingMeters = getRemainingMeters(tracking);
  const isSecondStepClose =
    secondStep && secondStep.offsetMeters - nextStep.offsetMeters <= FOLLOWING_STEP_METERS;
  return {
    type: 'route',
    nextStep,
    nextStepMeters: Math.max(0, nextStep.offsetMeters - progress.offsetMeters),
    followingStep: isSecondStepClose ? secondStep : null,
    remainingMeters,
    remainingSeconds:
      remainingMeters === 0 ? 0 : (route.durationSeconds * remainingMeters) / route.lengthMeters,
    arrivalSide: route.arrivalSide,
  };
}

export function getDirections(session: GuidanceSession, fix: PositionFix | null): Directions {
  // The last instruction would mislead a driver whose position is no longer known.
  if (!fix) return { type: 'locating' };

  const routeDirections = getRouteDirections(session);
  if (routeDirections) return routeDirections;
  if (session.routeStatus === 'pending') {
    return { type: session.tracking ? 'rerouting' : 'computing' };
  }

  const { spot } = session.target;
  return {
    type: 'straightLine',
    arrowDegrees: (getBearingDegrees(fix, spot) - (session.headingDegrees ?? 0) + 360) % 360,
    remainingMeters: getDistanceMeters(fix, spot),
  };
}

/** Returns the side on which the car will find the target, or null without a route to follow. */
export function getTargetSide(session: GuidanceSession): RelativeSide | null {
  return getFollowedTracking(session)?.route.arrivalSide ?? null;
}
