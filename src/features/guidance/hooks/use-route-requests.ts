import { useQuery } from '@tanstack/react-query';

import type { Api } from '@/api/client';
import { useLocationStore } from '@/features/location/store';
import { useApi } from '@/hooks/use-dependencies';
import { useIsForeground } from '@/hooks/use-device-state';

import { isActiveState, type GuidanceSession } from '../lib/session';
import { dispatchSessionEvent, useGuidanceStore } from '../store';
import { useUsableFix } from './use-usable-fix';

/** A car covers about 40 m in this time, which can bring it into network or routing range. */
const ROUTE_RETRY_DELAY_MS = 5_000;

/** Reads the stores, so that each retry starts from the car's current position and heading. */
async function requestRoute(api: Api, signal: AbortSignal): Promise<number> {
  const { session } = useGuidanceStore.getState();
  const { fix: origin } = useLocationStore.getState();
  if (!session || !origin) throw new Error('A route request needs a session and a position fix');

  const { routeRequestId: requestId, target, headingDegrees } = session;
  try {
    const request = { from: origin, to: target.spot, spotId: target.spot.id, headingDegrees };
    const route = await api.fetchRoute(request, signal);
    dispatchSessionEvent({ type: 'routeReceived', requestId, route, origin });
    return requestId;
  } catch (error) {
    if (!signal.aborted) dispatchSessionEvent({ type: 'routeFailed', requestId });
    throw error;
  }
}

/** Fetches a route whenever the session needs one, and retries until it has one. */
export function useRouteRequests(session: GuidanceSession): void {
  const api = useApi();
  const isForeground = useIsForeground();
  const hasFix = useUsableFix() !== null;
  const needsRoute = isActiveState(session.state) && session.routeStatus !== 'ready';

  useQuery({
    queryKey: ['route', session.id, session.routeRequestId],
    queryFn: ({ signal }) => requestRoute(api, signal),
    // Unsubscribing aborts the request in flight and cancels a pending retry.
    subscribed: needsRoute && hasFix && isForeground,
    retry: true,
    retryDelay: ROUTE_RETRY_DELAY_MS,
  });
}
