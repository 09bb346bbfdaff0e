import type { PositionFix } from '@/services/types';

import type { MeasuredRoute } from './measured-route';
import type { RouteMatch } from './route-progress';

/** A less accurate fix cannot tell a street from the next one. */
const MAX_ACCURATE_FIX_METERS = 30;

/** Four times the GPS error in a street lined with buildings, which is about 8 m. */
const OFF_ROUTE_METERS = 32;

/** Straight on past a turn, the heading still agrees with the route, but only for that corner. */
const MISSED_TURN_METERS = 22;

/** A smaller distance is enough when the car also points away from the route. */
const DIVERGING_METERS = 15;

/** Well above the error of a GPS heading, which is about 10 degrees. */
const DIVERGING_DEGREES = 25;

/** A driver pulls past the spot and reverses in, so the route's end tolerates more. */
export const PASSED_TARGET_METERS = 40;

/** Beyond any jitter of an accurate fix: even a stopped car this far away has left the route. */
const OFF_ROUTE_WITHOUT_HEADING_METERS = 80;

/** `inconclusive` is evidence for neither: a weak fix, or a stopped car's jitter. */
export type RouteAdherence = 'onRoute' | 'offRoute' | 'inconclusive';

export function isAccurateFix(fix: PositionFix): boolean {
  return (fix.accuracyMeters ?? 0) <= MAX_ACCURATE_FIX_METERS;
}

export function isAlignedWithRoute({ headingErrorDegrees }: RouteMatch): boolean {
  return headingErrorDegrees !== null && headingErrorDegrees <= DIVERGING_DEGREES;
}

function getToleranceMeters(route: MeasuredRoute, match: RouteMatch): number {
  if (match.offsetMeters >= route.lengthMeters) return PASSED_TARGET_METERS;
  const isDiverging = match.headingErrorDegrees !== null && !isAlignedWithRoute(match);
  if (isDiverging) return DIVERGING_METERS;
  return match.isBeyondEdge ? MISSED_TURN_METERS : OFF_ROUTE_METERS;
}

/** Classifies one fix. Whether a run of them warrants a new route is the session's decision. */
export function getRouteAdherence(
  route: MeasuredRoute,
  match: RouteMatch,
  fix: PositionFix,
): RouteAdherence {
  if (match.distanceMeters <= getToleranceMeters(route, match)) return 'onRoute';

  const isJitter =
    match.headingErrorDegrees === null && match.distanceMeters <= OFF_ROUTE_WITHOUT_HEADING_METERS;
  return isJitter || !isAccurateFix(fix) ? 'inconclusive' : 'offRoute';
}
