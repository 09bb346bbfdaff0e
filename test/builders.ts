import type { FeedDelta, FullFeed, Route, Segment, Spot, Zone } from '@/api/types';
import { applyFeedResponse, type Feed } from '@/features/feed/lib/feed';
import { DEFAULT_PREFERENCES, type Preferences } from '@/features/preferences/lib/preferences';
import { getDistanceMeters, type Coordinates, type LatLng } from '@/lib/geometry';
import type { PositionFix } from '@/services/types';

export const NOW = '2027-03-01T09:00:00.000Z';
export const NOW_MS = Date.parse(NOW);
export const ORIGIN: LatLng = { lat: 48.887, lng: 2.318 };

const METERS_PER_DEGREE = 111_195;

/** Returns the position `northMeters` north and `eastMeters` east of `ORIGIN`. */
export function buildPosition(northMeters = 0, eastMeters = 0): LatLng {
  return {
    lat: ORIGIN.lat + northMeters / METERS_PER_DEGREE,
    lng: ORIGIN.lng + eastMeters / (METERS_PER_DEGREE * Math.cos((ORIGIN.lat * Math.PI) / 180)),
  };
}

export function buildCoordinates(northMeters = 0, eastMeters = 0): Coordinates {
  const { lat, lng } = buildPosition(northMeters, eastMeters);
  return [lat, lng];
}

/** A closed square ring centred on `ORIGIN`. */
export function buildSquare(halfSideMeters: number): Coordinates[] {
  const [low, high] = [-halfSideMeters, halfSideMeters];
  return [
    buildCoordinates(low, low),
    buildCoordinates(low, high),
    buildCoordinates(high, high),
    buildCoordinates(high, low),
    buildCoordinates(low, low),
  ];
}

export function buildZone(overrides: Partial<Zone> = {}): Zone {
  return {
    id: 'zone-1',
    name: 'Batignolles 1',
    polygon: buildSquare(1000),
    freeCount: 1,
    updatedAt: NOW,
    ...overrides,
  };
}

/** Runs north through `ORIGIN`, with the even numbers on its east side. */
export function buildSegment(overrides: Partial<Segment> = {}): Segment {
  return {
    id: 'segment-1',
    zoneId: 'zone-1',
    streetName: 'Rue Nollet',
    geometry: [buildCoordinates(-900), buildCoordinates(900)],
    evenNumberSide: 'right',
    freeCount: 1,
    probability: 0.5,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildSpot(overrides: Partial<Spot> = {}): Spot {
  return {
    id: 'spot-1',
    segmentId: 'segment-1',
    ...buildPosition(300, 4),
    side: 'even',
    type: 'standard',
    maxVehicleSize: 'van',
    status: 'free',
    probability: 0.8,
    updatedAt: NOW,
    ...overrides,
  };
}

export function buildFullFeed(overrides: Partial<FullFeed> = {}): FullFeed {
  return {
    responseType: 'full',
    cursor: NOW,
    serverTime: NOW,
    coverage: [[buildSquare(1000)]],
    zones: [buildZone()],
    segments: [buildSegment()],
    spots: [buildSpot()],
    ...overrides,
  };
}

export function buildFeedDelta(overrides: Partial<FeedDelta> = {}): FeedDelta {
  const time = new Date(NOW_MS + 15_000).toISOString();
  return {
    responseType: 'delta',
    cursor: time,
    serverTime: time,
    zones: [],
    segments: [],
    spots: [],
    ...overrides,
  };
}

export function buildFeed(overrides: Partial<FullFeed> = {}): Feed {
  return applyFeedResponse(null, buildFullFeed(overrides), NOW_MS);
}

export function buildStraightRoute(from: LatLng, to: LatLng): Route {
  const polyline: Coordinates[] = [
    [from.lat, from.lng],
    [to.lat, to.lng],
  ];
  const distanceMeters = getDistanceMeters(from, to);
  return {
    polyline,
    maneuvers: (['depart', 'arrive'] as const).map((type, polylineIndex) => ({
      type,
      modifier: null,
      exitNumber: null,
      streetName: 'Rue Nollet',
      position: polyline[polylineIndex]!,
      polylineIndex,
    })),
    distanceMeters,
    durationSeconds: distanceMeters / 5,
  };
}

export function buildFix(overrides: Partial<PositionFix> = {}): PositionFix {
  return {
    ...ORIGIN,
    accuracyMeters: 5,
    headingDegrees: null,
    speedMetersPerSecond: 0,
    timestampMs: Date.now(),
    ...overrides,
  };
}

export function buildPreferences(overrides: Partial<Preferences> = {}): Preferences {
  return {
    ...DEFAULT_PREFERENCES,
    vehicleSize: 'compact',
    onboardedAt: new Date(NOW),
    ...overrides,
  };
}
