import createClient from 'openapi-fetch';

import type { LatLng } from '@/lib/geometry';
import type { Services } from '@/services/types';

import type { paths } from './schema';
import type {
  AnalyticsEventName,
  DistancesBySpotId,
  DistancesRequest,
  FeedResponse,
  Route,
} from './types';

/** Covers the whole exchange, body included. */
export const REQUEST_TIMEOUT_MS = 10_000;

/** The server's limit, which a dense area can exceed when most of its spots are free. */
const MAX_SPOT_IDS_PER_REQUEST = 2_000;

/** The API answered with an error status. The message never contains the request's parameters. */
export class ApiError extends Error {
  constructor(readonly statusCode: number) {
    super(`API request failed with status ${statusCode}`);
  }
}

export interface RouteRequest {
  from: LatLng;
  to: LatLng;
  spotId: string;
  headingDegrees: number | null;
}

/** Runs `send` with a signal that aborts on `callerSignal` or after `REQUEST_TIMEOUT_MS`. */
async function sendRequest<Body>(
  send: (signal: AbortSignal) => Promise<{ data?: Body; response: Response }>,
  callerSignal?: AbortSignal,
): Promise<Body> {
  const timeoutSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const { data, response } = await send(
    callerSignal ? AbortSignal.any([callerSignal, timeoutSignal]) : timeoutSignal,
  );
  if (!response.ok) throw new ApiError(response.status);
  return data as Body;
}

function formatPosition({ lat, lng }: LatLng): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** openapi-fetch widens the schema's `[lat, lng]` tuples to arrays; the assertions restore them. */
export function createApi({ apiUrl, fetch }: Pick<Services, 'apiUrl' | 'fetch'>) {
  const client = createClient<paths>({ baseUrl: apiUrl, fetch });

  return {
    fetchFeed(since: string | undefined, callerSignal?: AbortSignal) {
      const params = { query: { since } };
      const feed = sendRequest((signal) => client.GET('/feed', { params, signal }), callerSignal);
      return feed as Promise<FeedResponse>;
    },

    fetchSpot(id: string, callerSignal?: AbortSignal) {
      const params = { path: { id } };
      return sendRequest((signal) => client.GET('/spots/{id}', { params, signal }), callerSignal);
    },

    searchAddresses(query: string, callerSignal?: AbortSignal) {
      const params = { query: { q: query } };
      return sendRequest((signal) => client.GET('/geocode', { params, signal }), callerSignal);
    },

    fetchRoute({ from, to, spotId, headingDegrees }: RouteRequest, callerSignal?: AbortSignal) {
      const query = {
        from: formatPosition(from),
        to: formatPosition(to),
        spotId,
        headingDegrees: headingDegrees ?? undefined,
      };
      return sendRequest(
        (signal) => client.GET('/route', { params: { query }, signal }),
        callerSignal,
      ) as Promise<Route>;
    },

    async fetchDistances(request: DistancesRequest, callerSignal?: AbortSignal) {
      // An origin is often a PositionFix, whose other fields must stay on the device.
      const origin = { lat: request.origin.lat, lng: request.origin.lng };
      const distances: DistancesBySpotId = {};
      for (let start = 0; start < request.spotIds.length; start += MAX_SPOT_IDS_PER_REQUEST) {
        const spotIds = request.spotIds.slice(start, start + MAX_SPOT_IDS_PER_REQUEST);
        const body = { ...request, origin, spotIds };
        const { distancesMeters } = await sendRequest(
          (signal) => client.POST('/distances', { body, signal }),
          callerSignal,
        );
        Object.assign(distances, distancesMeters);
      }
      return distances;
    },

    async sendEvent(eventName: AnalyticsEventName) {
      const body = { events: [{ eventName }] };
      await sendRequest((signal) => client.POST('/analytics', { body, signal }));
    },
  };
}

export type Api = ReturnType<typeof createApi>;
