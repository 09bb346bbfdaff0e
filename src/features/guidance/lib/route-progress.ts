import type { Maneuver, RelativeSide, Route } from '@/api/types';
import { getReliableHeadingDegrees } from '@/features/location/lib/position-fix';
import { getAngleDifferenceDegrees, type Coordinates, type LatLng } from '@/lib/geometry';
import type { PositionFix } from '@/services/types';

import {
  buildEdges,
  findMinimum,
  getEdgeLengthMeters,
  getPositionOnEdge,
  projectOntoEdges,
  type Edge,
} from './polyline';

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

/** For a car too slow to have a heading, a smaller advance can be GPS jitter. */
const MAX_JITTER_METERS = 30;

/** A stopped car's reported speed fluctuates below this. */
const MIN_MOVING_SPEED_METERS_PER_SECOND = 1;

export interface RouteStep extends Maneuver {
  offsetMeters: number;
}

export interface MeasuredRoute {
  edges: Edge[];
  steps: RouteStep[];
  lengthMeters: number;
  durationSeconds: number;
  arrivalSide: RelativeSide | null;
}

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
}

export function measureRoute(route: Route, arrivalSide: RelativeSide | null): MeasuredRoute {
  const edges = buildEdges(route.polyline);
  const lengthMeters = edges.at(-1)?.endOffsetMeters ?? 0;
  return {
    // A repeated vertex has no bearing. A route that starts at the spot has nothing else.
    edges: lengthMeters === 0 ? edges : edges.filter((edge) => getEdgeLengthMeters(edge) > 0),
    steps: route.maneuvers.map((maneuver) => ({
      ...maneuver,
      offsetMeters: edges[maneuver.polylineIndex]?.startOffsetMeters ?? lengthMeters,
    })),
    lengthMeters,
    durationSeconds: route.durationSeconds,
    arrivalSide,
  };
}

function getElapsedSeconds(progress: RouteProgress, fix: PositionFix): number {
  return Math.max(0, fix.timestampMs - progress.timestampMs) / 1000;
}

/**
 * Matches `fix` to the part of the route that the car can have reached since `progress`. A later
 * part that passes nearby, as on a loop around the block, is outside that range.
 */
export function matchFix(
  route: MeasuredRoute,
  progress: RouteProgress,
  fix: PositionFix,
): RouteMatch | undefined {
  const elapsedSeconds = getElapsedSeconds(progress, fix);
  const range = {
    fromMeters: progress.offsetMeters - LOOK_BEHIND_METERS,
    toMeters:
      progress.offsetMeters + LOOK_AHEAD_METERS + MAX_SPEED_METERS_PER_SECOND * elapsedSeconds,
  };
  const headingDegrees = getReliableHeadingDegrees(fix);

  const matches = projectOntoEdges(fix, route.edges, range).map(({ edge, ...projection }) => ({
    ...projection,
    headingErrorDegrees:
      headingDegrees === null
        ? null
        : getAngleDifferenceDegrees(headingDegrees, edge.bearingDegrees),
  }));
  return findMinimum(
    matches,
    (match) =>
      match.distanceMeters + HEADING_COST_METERS_PER_DEGREE * (match.headingErrorDegrees ?? 0),
  );
}

/** Returns the progress after a fix that is on the route. It never moves backwards. */
export function advanceProgress(
  progress: RouteProgress,
  match: RouteMatch,
  fix: PositionFix,
): RouteProgress {
  let offsetMeters = Math.max(progress.offsetMeters, match.offsetMeters);

  // Jitter must not carry a waiting car past its turn, so a slow car advances by its speed only.
  if (
    match.headingErrorDegrees === null &&
    offsetMeters - progress.offsetMeters <= MAX_JITTER_METERS
  ) {
    const speed = fix.speedMetersPerSecond ?? 0;
    const isMoving = speed >= MIN_MOVING_SPEED_METERS_PER_SECOND;
    const travelledMeters = isMoving ? speed * getElapsedSeconds(progress, fix) : 0;
    offsetMeters = Math.min(offsetMeters, progress.offsetMeters + travelledMeters);
  }
  return { offsetMeters, timestampMs: fix.timestampMs };
}

/** Returns the steps ahead of `offsetMeters`. The last step, the arrival, is never passed. */
export function getRemainingSteps(route: MeasuredRoute, offsetMeters: number): RouteStep[] {
  return route.steps.filter(
    (step) =>
      step.type === 'arrive' || (step.type !== 'depart' && step.offsetMeters >= offsetMeters),
  );
}

export interface RemainingPath {
  position: LatLng;
  bearingDegrees: number;
  polyline: Coordinates[];
}

/** Returns the route from `offsetMeters` on, or null once the car has reached its end. */
export function getRemainingPath(route: MeasuredRoute, offsetMeters: number): RemainingPath | null {
  if (offsetMeters >= route.lengthMeters) return null;
  const edges = route.edges.filter((edge) => edge.endOffsetMeters >= offsetMeters);
  const [currentEdge] = edges;
  if (!currentEdge) return null;

  const position = getPositionOnEdge(currentEdge, offsetMeters);
  return {
    position,
    bearingDegrees: currentEdge.bearingDegrees,
    polyline: [position, ...edges.map((edge) => edge.end)].map(({ lat, lng }) => [lat, lng]),
  };
}
