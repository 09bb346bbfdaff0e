import { getReliableHeadingDegrees } from '@/features/location/lib/position-fix';
import { getAngleDifferenceDegrees } from '@/lib/geometry';
import type { PositionFix } from '@/services/types';

import { findMinimum } from './find-minimum';
import { getRemainingSteps, type MeasuredRoute, type Turn } from './measured-route';
import { projectOntoEdges, type Edge } from './polyline';

/** Progress never decreases, so noise leaves it ahead of the car by up to this distance. */
const LOOK_BEHIND_METERS = 25;

/** The search extends this far ahead, plus the distance that the car can have covered. */
const LOOK_AHEAD_METERS = 20;

/** 90 km/h, above every speed limit in and around the city. */
const MAX_SPEED_METERS_PER_SECOND = 25;

/**
 * Converts a heading difference into a distance, to compare edges. A right angle costs 27 m, more
 * than GPS noise, so a turn is passed when the car turns and not when a fix drifts round the corner.
 */
const HEADING_COST_METERS_PER_DEGREE = 0.3;

/** GPS noise rarely moves a fix this far, so a larger advance needs no other evidence. */
const MAX_JITTER_METERS = 40;

/** A stopped car's reported speed fluctuates below this. */
const MIN_MOVING_SPEED_METERS_PER_SECOND = 1;

/** Progress can advance faster than the reported speed, so that it recovers from a lag. */
const CATCH_UP_FACTOR = 1.3;

/** The current speed says nothing about a longer gap between fixes, such as a tunnel. */
const MAX_SPEED_VALIDITY_SECONDS = 5;

export interface RouteProgress {
  offsetMeters: number;
  /** Timestamp of the last fix that was on the route. */
  timestampMs: number;
}

export interface RouteMatch {
  offsetMeters: number;
  distanceMeters: number;
  /** Angle between the car's heading and the route; null without a reliable heading. */
  headingErrorDegrees: number | null;
  /** The fix lies beyond the end of its edge, as when the car drives straight past a turn. */
  isBeyondEdge: boolean;
}

/** Fixes are measured a second apart, even when a phone stamps several of them in a burst. */
function getElapsedSeconds(progress: RouteProgress, fix: PositionFix): number {
  return Math.max(1000, fix.timestampMs - progress.timestampMs) / 1000;
}

/**
 * Matches `fix` to the part of the route that the car can have reached since `progress`. A later
 * part that passes nearby, as on a loop around the block, is outside that range.
 * `lastHeadingDegrees` keeps a stopped car on its own side of a divided boulevard.
 */
export function matchFix(
  route: MeasuredRoute,
  progress: RouteProgress,
  fix: PositionFix,
  lastHeadingDegrees: number | null,
): RouteMatch | undefined {
  const elapsedSeconds = getElapsedSeconds(progress, fix);
  const range = {
    fromMeters: progress.offsetMeters - LOOK_BEHIND_METERS,
    toMeters:
      progress.offsetMeters + LOOK_AHEAD_METERS + MAX_SPEED_METERS_PER_SECOND * elapsedSeconds,
  };
  const getHeadingError = (edge: Edge, degrees: number | null) =>
    degrees === null ? null : getAngleDifferenceDegrees(degrees, edge.bearingDegrees);

  const projection = findMinimum(
    projectOntoEdges(fix, route.edges, range),
    ({ edge, distanceMeters }) =>
      distanceMeters +
      HEADING_COST_METERS_PER_DEGREE * (getHeadingError(edge, lastHeadingDegrees) ?? 0),
  );
  if (!projection) return undefined;

  const { edge, offsetMeters, distanceMeters } = projection;
  return {
    offsetMeters,
    distanceMeters,
    headingErrorDegrees: getHeadingError(edge, getReliableHeadingDegrees(fix)),
    isBeyondEdge: offsetMeters === edge.endOffsetMeters,
  };
}

function hasTurned({ entryDegrees, exitDegrees }: Turn, fix: PositionFix): boolean {
  const headingDegrees = getReliableHeadingDegrees(fix);
  return (
    headingDegrees !== null &&
    getAngleDifferenceDegrees(headingDegrees, exitDegrees) <
      getAngleDifferenceDegrees(headingDegrees, entryDegrees)
  );
}

/** Returns the offsets that the car cannot have passed, going by its speed and heading. */
function getOffsetLimits(
  route: MeasuredRoute,
  progress: RouteProgress,
  fix: PositionFix,
): number[] {
  const turnOffsets = getRemainingSteps(route, progress.offsetMeters)
    .filter(({ turn }) => turn && !hasTurned(turn, fix))
    .map((step) => step.offsetMeters);

  const speed = fix.speedMetersPerSecond;
  const elapsedSeconds = getElapsedSeconds(progress, fix);
  if (speed === null || elapsedSeconds > MAX_SPEED_VALIDITY_SECONDS) return turnOffsets;

  const travelledMeters = speed < MIN_MOVING_SPEED_METERS_PER_SECOND ? 0 : speed * elapsedSeconds;
  return [...turnOffsets, progress.offsetMeters + CATCH_UP_FACTOR * travelledMeters];
}

/**
 * Returns the progress after a fix that is on the route. It never moves backwards, and noise does
 * not carry it past a turn that the car has yet to make.
 */
export function advanceProgress(
  route: MeasuredRoute,
  progress: RouteProgress,
  match: RouteMatch,
  fix: PositionFix,
): RouteProgress {
  const limits = getOffsetLimits(route, progress, fix).filter(
    (limitMeters) => match.offsetMeters - limitMeters <= MAX_JITTER_METERS,
  );
  return {
    offsetMeters: Math.max(progress.offsetMeters, Math.min(match.offsetMeters, ...limits)),
    timestampMs: fix.timestampMs,
  };
}
