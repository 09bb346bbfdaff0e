import { createApi } from '@/api/client';
import type { RelativeSide, Route } from '@/api/types';
import { applyFeedResponse } from '@/features/feed/lib/feed';
import {
  createSession,
  findTarget,
  type GuidanceSession,
  type GuidanceTarget,
} from '@/features/guidance/lib/session';
import { reduceSession } from '@/features/guidance/lib/session-reducer';
import type { LatLng } from '@/lib/geometry';

export interface Trip {
  origin: LatLng;
  target: GuidanceTarget;
  route: Route;
}

export type TripPlanner = Awaited<ReturnType<typeof createTripPlanner>>;

/** Plans trips between the spots that the API at `apiUrl` serves, through the app's own client. */
export async function createTripPlanner(apiUrl: string) {
  const api = createApi({ apiUrl, fetch });
  const feed = applyFeedResponse(null, await api.fetchFeed(undefined), Date.now());

  return {
    targets: [...feed.spots.keys()].flatMap((spotId) => findTarget(feed, spotId) ?? []),

    async planTrip(origin: LatLng, target: GuidanceTarget): Promise<Trip> {
      const { spot } = target;
      const request = { from: origin, to: spot, spotId: spot.id, headingDegrees: null };
      return { origin, target, route: await api.fetchRoute(request) };
    },
  };
}

/** Returns the session as it is when the route of `trip` has just arrived. */
export function startSession({ origin, target, route }: Trip): GuidanceSession {
  const fields = { id: 'replay', destination: null, excludedSpotIds: [], startedAt: new Date(0) };
  const session = createSession(fields, target);
  const unknowns = { accuracyMeters: null, headingDegrees: null, speedMetersPerSecond: null };
  return reduceSession(session, {
    type: 'routeReceived',
    requestId: session.routeRequestId,
    route,
    origin: { lat: origin.lat, lng: origin.lng, ...unknowns, timestampMs: 0 },
  });
}

/** The reference: where the spot's raw coordinates lie beside the route's last leg. */
export function getTrueSide({ route, target: { spot } }: Trip): RelativeSide {
  const [fromLat, fromLng] = route.polyline.at(-2)!;
  const [toLat, toLng] = route.polyline.at(-1)!;
  const crossProduct =
    (toLng - fromLng) * (spot.lat - toLat) - (toLat - fromLat) * (spot.lng - toLng);
  return crossProduct > 0 ? 'left' : 'right';
}
