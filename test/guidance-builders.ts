import type { Maneuver, Route, Spot } from '@/api/types';
import { createSession, type GuidanceSession } from '@/features/guidance/lib/session';
import { reduceSession, type SessionEvent } from '@/features/guidance/lib/session-reducer';
import { getBearingDegrees, getDistanceMeters } from '@/lib/geometry';
import type { PositionFix } from '@/services/types';

import {
  buildCoordinates,
  buildFix,
  buildPosition,
  buildSegment,
  buildSpot,
  NOW,
  NOW_MS,
} from './builders';

/** Metres north and east of the builders' origin. */
export type Point = [northMeters: number, eastMeters: number];

const SPEED_METERS_PER_SECOND = 5;

export function buildManeuver(overrides: Partial<Maneuver> = {}): Maneuver {
  return {
    type: 'turn',
    modifier: 'right',
    exitNumber: null,
    streetName: 'Rue des Dames',
    position: buildCoordinates(),
    polylineIndex: 1,
    ...overrides,
  };
}

/** A route through `points`, with a maneuver at each. `turns` describes the inner ones. */
export function buildRoute(points: Point[], turns: Partial<Maneuver>[] = []): Route {
  const polyline = points.map((point) => buildCoordinates(...point));
  const distanceMeters = points
    .slice(1)
    .reduce(
      (sum, [north, east], index) =>
        sum + Math.hypot(north - points[index][0], east - points[index][1]),
      0,
    );
  const getOverrides = (index: number): Partial<Maneuver> => {
    if (index === 0) return { type: 'depart', modifier: null };
    if (index < points.length - 1) return turns[index - 1] ?? {};
    return { type: 'arrive', modifier: null, streetName: 'Rue Nollet' };
  };
  return {
    polyline,
    maneuvers: polyline.map((position, polylineIndex) =>
      buildManeuver({ position, polylineIndex, ...getOverrides(polylineIndex) }),
    ),
    distanceMeters,
    durationSeconds: distanceMeters / SPEED_METERS_PER_SECOND,
  };
}

export function buildTarget(overrides: Partial<Spot> = {}) {
  return { spot: buildSpot(overrides), segment: buildSegment() };
}

/** A session that awaits its first route, to the spot 300 m north of the origin. */
export function buildSession(overrides: Partial<GuidanceSession> = {}): GuidanceSession {
  const fields = {
    id: 'session-1',
    destination: null,
    excludedSpotIds: [],
    startedAt: new Date(NOW),
  };
  return { ...createSession(fields, buildTarget()), ...overrides };
}

/** Returns the fixes of a car that drives through `points`, one every 5 m, without timestamps. */
export function buildDrive(points: Point[]): Partial<PositionFix>[] {
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const [from, to] = [buildPosition(...start), buildPosition(...end)];
    const fixCount = Math.round(getDistanceMeters(from, to) / SPEED_METERS_PER_SECOND);
    return Array.from({ length: fixCount }, (_, fixIndex) => {
      const ratio = (fixIndex + 1) / fixCount;
      return {
        ...buildPosition(
          start[0] + ratio * (end[0] - start[0]),
          start[1] + ratio * (end[1] - start[1]),
        ),
        headingDegrees: getBearingDegrees(from, to),
        speedMetersPerSecond: SPEED_METERS_PER_SECOND,
      };
    });
  });
}

/** Runs a session through the state machine, with one second between fixes. */
export class SessionRunner {
  fix = buildFix({ timestampMs: NOW_MS });

  constructor(public session = buildSession()) {}

  dispatch(...events: SessionEvent[]) {
    this.session = events.reduce(reduceSession, this.session);
    return this;
  }

  receiveRoute(points: Point[], turns?: Partial<Maneuver>[]) {
    this.fix = { ...this.fix, ...buildPosition(...points[0]) };
    const route = buildRoute(points, turns);
    const requestId = this.session.routeRequestId;
    return this.dispatch({ type: 'routeReceived', requestId, route, origin: this.fix });
  }

  failRoute() {
    return this.dispatch({ type: 'routeFailed', requestId: this.session.routeRequestId });
  }

  reportFixes(fixes: Partial<PositionFix>[]) {
    for (const fix of fixes) {
      this.fix = buildFix({ ...fix, timestampMs: this.fix.timestampMs + 1000 });
      this.dispatch({ type: 'positionChanged', fix: this.fix });
    }
    return this;
  }

  driveThrough(...points: Point[]) {
    return this.reportFixes(buildDrive(points));
  }

  /** Reports a stationary car at each of `points`. */
  standAt(...points: Point[]) {
    return this.reportFixes(points.map((point) => buildPosition(...point)));
  }
}

/** A session on the straight route north to its spot, with the car at the origin. */
export function startNorthbound(): SessionRunner {
  return new SessionRunner().receiveRoute([
    [0, 0],
    [300, 0],
  ]);
}
