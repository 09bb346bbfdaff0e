import type { Route, SpotStatus } from '@/api/types';
import type { PositionFix } from '@/services/types';

import { getArrivalSide, getFinalBearingDegrees } from './arrival-side';
import { measureRoute } from './measured-route';
import {
  getInitialTargetFields,
  isActiveState,
  type GuidanceSession,
  type GuidanceTarget,
} from './session';
import { trackPosition, updateState } from './track-position';

export type SessionEvent =
  | { type: 'positionChanged'; fix: PositionFix }
  | { type: 'routeReceived'; requestId: number; route: Route; origin: PositionFix }
  | { type: 'routeFailed'; requestId: number }
  | { type: 'statusChanged'; spotId: string; status: SpotStatus }
  | { type: 'promptDismissed' }
  | { type: 'alternativeRequested' }
  | { type: 'alternativeResolved'; target: GuidanceTarget | null }
  | { type: 'parked' }
  | { type: 'cancelled' };

function isAwaitingRoute(session: GuidanceSession, requestId: number): boolean {
  return session.routeStatus !== 'ready' && session.routeRequestId === requestId;
}

function applyRoute(session: GuidanceSession, route: Route, origin: PositionFix): GuidanceSession {
  const { spot, segment } = session.target;
  const arrivalSide = getArrivalSide(spot, segment, getFinalBearingDegrees(route.polyline));
  const tracking = {
    route: measureRoute(route, arrivalSide),
    progress: { offsetMeters: 0, timestampMs: origin.timestampMs },
    origin,
    offRouteFixCount: 0,
  };
  return updateState({ ...session, routeStatus: 'ready', tracking }, origin);
}

function applyStatus(session: GuidanceSession, status: SpotStatus): GuidanceSession {
  // Only `free` re-arms the prompt: taken, stale, then taken again is still the same car.
  if (status === 'free') return { ...session, takenPrompt: 'closed' };
  const isNewlyTaken = status === 'taken' && session.takenPrompt === 'closed';
  return isNewlyTaken ? { ...session, takenPrompt: 'open' } : session;
}

function dismissPrompt(session: GuidanceSession): GuidanceSession {
  const takenPrompt = session.takenPrompt === 'open' ? 'declined' : session.takenPrompt;
  return { ...session, takenPrompt, alternativeSearch: 'idle' };
}

/** Returns the spots that an alternative must not be: the current target and all earlier ones. */
export function getRejectedSpotIds(session: GuidanceSession): string[] {
  return [...session.excludedSpotIds, session.targetSpotId];
}

function applyAlternative(
  session: GuidanceSession,
  target: GuidanceTarget | null,
): GuidanceSession {
  const excludedSpotIds = getRejectedSpotIds(session);
  // With nothing to replace it, the current target stays and is not excluded yet.
  if (!target || excludedSpotIds.includes(target.spot.id)) {
    return { ...dismissPrompt(session), alternativeSearch: 'empty' };
  }
  return {
    ...session,
    ...getInitialTargetFields(target),
    excludedSpotIds,
    routeRequestId: session.routeRequestId + 1,
  };
}

/** "I parked" is also allowed in `arriving`, for a gap found on the way. */
export function canPark({ state }: GuidanceSession): boolean {
  return state === 'arriving' || state === 'arrived';
}

/** The session's state machine. An event that does not apply returns `session` itself. */
export function reduceSession(session: GuidanceSession, event: SessionEvent): GuidanceSession {
  if (!isActiveState(session.state)) return session;

  switch (event.type) {
    case 'positionChanged':
      return trackPosition(session, event.fix);
    case 'routeReceived':
      return isAwaitingRoute(session, event.requestId)
        ? applyRoute(session, event.route, event.origin)
        : session;
    case 'routeFailed':
      return isAwaitingRoute(session, event.requestId)
        ? { ...session, routeStatus: 'failed' }
        : session;
    case 'statusChanged':
      return event.spotId === session.targetSpotId ? applyStatus(session, event.status) : session;
    case 'promptDismissed':
      return dismissPrompt(session);
    case 'alternativeRequested':
      return { ...session, alternativeSearch: 'pending' };
    case 'alternativeResolved':
      return session.alternativeSearch === 'pending'
        ? applyAlternative(session, event.target)
        : session;
    case 'parked':
      return canPark(session) ? { ...session, state: 'parked' } : session;
    case 'cancelled':
      return { ...session, state: 'cancelled' };
  }
}
