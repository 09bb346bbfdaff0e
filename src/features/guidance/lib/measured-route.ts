import type { Maneuver, RelativeSide, Route } from '@/api/types';
import {
  getAngleDifferenceDegrees,
  getBearingDegrees,
  type Coordinates,
  type LatLng,
} from '@/lib/geometry';

import { buildEdges, getPositionOnEdge, type Edge } from './polyline';

/** A junction is drawn with short edges, so a turn's directions are measured over this distance. */
const TURN_BASELINE_METERS = 15;

/** A GPS heading, which errs by about 10 degrees, cannot confirm a smaller change of direction. */
const MIN_TURN_DEGREES = 55;

/** A step that no heading can confirm stays this far past its junction, to outlast GPS error. */
const UNCONFIRMED_STEP_MARGIN_METERS = 25;

export interface Turn {
  entryDegrees: number;
  exitDegrees: number;
}

export interface RouteStep extends Maneuver {
  offsetMeters: number;
  /** The step is shown until progress exceeds this offset. */
  passedOffsetMeters: number;
  /** Null if the direction changes too little for a heading to confirm it. */
  turn: Turn | null;
}

export interface MeasuredRoute {
  edges: Edge[];
  steps: RouteStep[];
  lengthMeters: number;
  durationSeconds: number;
  arrivalSide: RelativeSide | null;
}

function measureTurn(edges: Edge[], offsetMeters: number): Turn | null {
  const [before, at, after] = [-TURN_BASELINE_METERS, 0, TURN_BASELINE_METERS].map((meters) => {
    const clampedMeters = Math.max(0, offsetMeters + meters);
    const edge = edges.find(({ endOffsetMeters }) => endOffsetMeters >= clampedMeters);
    return edge ? getPositionOnEdge(edge, clampedMeters) : edges.at(-1)?.end;
  });
  if (!before || !at || !after) return null;

  const entryDegrees = getBearingDegrees(before, at);
  const exitDegrees = getBearingDegrees(at, after);
  const isTurn = getAngleDifferenceDegrees(entryDegrees, exitDegrees) >= MIN_TURN_DEGREES;
  return isTurn ? { entryDegrees, exitDegrees } : null;
}

export function measureRoute(route: Route, arrivalSide: RelativeSide | null): MeasuredRoute {
  const edges = buildEdges(route.polyline);
  const lengthMeters = edges.at(-1)?.endOffsetMeters ?? 0;
  const getOffsetMeters = (maneuver?: Maneuver) =>
    (maneuver && edges[maneuver.polylineIndex]?.startOffsetMeters) ?? lengthMeters;

  const steps = route.maneuvers.map((maneuver, index) => {
    const offsetMeters = getOffsetMeters(maneuver);
    const isJunction = offsetMeters > 0 && offsetMeters < lengthMeters;
    const turn = isJunction ? measureTurn(edges, offsetMeters) : null;
    const metersToNextStep = getOffsetMeters(route.maneuvers[index + 1]) - offsetMeters;
    const marginMeters = turn
      ? 0
      : Math.min(UNCONFIRMED_STEP_MARGIN_METERS, 0.75 * metersToNextStep);
    return { ...maneuver, offsetMeters, passedOffsetMeters: offsetMeters + marginMeters, turn };
  });
  return { edges, steps, lengthMeters, durationSeconds: route.durationSeconds, arrivalSide };
}

/** Returns the steps ahead of `offsetMeters`. The last step, the arrival, is never passed. */
export function getRemainingSteps(route: MeasuredRoute, offsetMeters: number): RouteStep[] {
  return route.steps.filter(
    (step) =>
      step.type === 'arrive' || (step.type !== 'depart' && step.passedOffsetMeters >= offsetMeters),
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
