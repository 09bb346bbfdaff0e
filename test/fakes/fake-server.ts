import type { AddressSuggestion, FullFeed, Route, Spot } from '@/api/types';
import { getDistanceMeters, type LatLng } from '@/lib/geometry';
import { buildFullFeed, buildStraightRoute } from '@test/builders';

type Endpoint = 'feed' | 'spots' | 'route' | 'distances' | 'geocode' | 'analytics';

interface RecordedRequest {
  endpoint: Endpoint;
  url: URL;
  body: unknown;
  signal: AbortSignal;
  timeMs: number;
}

function parsePosition(text: string | null): LatLng {
  const [lat, lng] = String(text).split(',').map(Number);
  return { lat, lng };
}

function waitForAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new Error('Request aborted'))),
  );
}

/** Answers the app's requests from memory, behind the `fetch` that the real client calls. */
export class FakeServer {
  feed: FullFeed = buildFullFeed();
  addresses: AddressSuggestion[] = [];
  /** Route distances by spot id; any other spot is at its straight-line distance. */
  distances: Record<string, number | null> = {};
  /** False simulates a dead source: responses succeed, but segments are no longer confirmed. */
  isSourceAlive = true;
  isReachable = true;
  /** A status code, or `hang` for a request that never completes. */
  faults: Partial<Record<Endpoint, number | 'hang'>> = {};
  createRoute: (from: LatLng, to: LatLng, spotId: string) => Route | Promise<Route> = (from, to) =>
    buildStraightRoute(from, { lat: to.lat, lng: from.lng });

  private readonly requests: RecordedRequest[] = [];

  getRequests(endpoint: Endpoint) {
    return this.requests.filter((request) => request.endpoint === endpoint);
  }

  updateSpot(spotId: string, changes: Partial<Spot>) {
    const updatedAt = new Date().toISOString();
    this.feed.spots = this.feed.spots.map((spot) =>
      spot.id === spotId ? { ...spot, updatedAt, ...changes } : spot,
    );
  }

  fetch = async (request: Request): Promise<Response> => {
    const url = new URL(request.url);
    const endpoint = url.pathname.split('/')[1] as Endpoint;
    const body = request.method === 'POST' ? await request.json() : undefined;
    this.requests.push({ endpoint, url, body, signal: request.signal, timeMs: Date.now() });
    if (!this.isReachable) throw new TypeError('Network request failed');

    const fault = this.faults[endpoint];
    if (fault === 'hang') return waitForAbort(request.signal);
    if (fault) return Response.json({ code: 'fault' }, { status: fault });
    return this.createResponse(endpoint, url, body);
  };

  private async createResponse(endpoint: Endpoint, url: URL, body): Promise<Response> {
    const serverTime = new Date().toISOString();
    if (this.isSourceAlive) {
      this.feed.segments = this.feed.segments.map((item) => ({ ...item, updatedAt: serverTime }));
    }

    switch (endpoint) {
      case 'feed':
        return Response.json(this.getFeedBody(url.searchParams.get('since'), serverTime));
      case 'spots': {
        const spot = this.findSpot(decodeURIComponent(url.pathname.split('/')[2]));
        if (!spot) return Response.json({ code: 'notFound' }, { status: 404 });
        const segment = this.feed.segments.find(({ id }) => id === spot.segmentId);
        return Response.json({ ...spot, confirmedAt: segment?.updatedAt, serverTime });
      }
      case 'route': {
        const [from, to] = ['from', 'to'].map((name) => parsePosition(url.searchParams.get(name)));
        return Response.json(await this.createRoute(from, to, url.searchParams.get('spotId')));
      }
      case 'distances': {
        const entries = body.spotIds.map((id) => [id, this.getDistance(body.origin, id)]);
        return Response.json({ distancesMeters: Object.fromEntries(entries) });
      }
      case 'geocode':
        return Response.json(this.addresses);
      case 'analytics':
        return new Response(null, { status: 204 });
    }
  }

  private findSpot(spotId: string) {
    return this.feed.spots.find(({ id }) => id === spotId);
  }

  private getDistance(origin: LatLng, spotId: string) {
    if (spotId in this.distances) return this.distances[spotId];
    const spot = this.findSpot(spotId);
    return spot ? getDistanceMeters(origin, spot) : null;
  }

  /** Replacing `feed.spots` with a different set of ids counts as an inventory change. */
  private getFeedBody(since: string | null, serverTime: string) {
    const inventory = this.feed.spots.map(({ id }) => id).join();
    const isDelta = since !== null && inventory === this.servedInventory;
    this.servedInventory = inventory;
    if (!isDelta) return { ...this.feed, cursor: serverTime, serverTime };

    return {
      responseType: 'delta',
      cursor: serverTime,
      serverTime,
      zones: [],
      segments: this.feed.segments.map(({ id, freeCount, probability, updatedAt }) => ({
        id,
        freeCount,
        probability,
        updatedAt,
      })),
      spots: this.feed.spots.filter(({ updatedAt }) => updatedAt >= since),
    };
  }

  private servedInventory = '';
}
