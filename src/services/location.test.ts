import * as Location from 'expo-location';

import { locationProvider } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const subscription = { remove: jest.fn() };

function emitLocation(coords: Partial<Location.LocationObjectCoords> = {}) {
  const [, callback] = library.watchPositionAsync.mock.lastCall;
  callback({
    timestamp: 1000,
    coords: { latitude: 48.88, longitude: 2.32, accuracy: 5, heading: 90, speed: 8, ...coords },
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.watchPositionAsync.mockResolvedValue(subscription);
});

describe('getAccess', () => {
  it.each([
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['precise', { ...GRANTED, ios: { accuracy: 'full' } }],
    ['precise', { ...GRANTED, android: { accuracy: 'fine' } }],
    ['approximate', { ...GRANTED, ios: { accuracy: 'reduced' } }],
    ['approximate', { ...GRANTED, android: { accuracy: 'coarse' } }],
    ['denied', DENIED],
    ['blocked', { ...DENIED, canAskAgain: false }],
  ])('returns %s for %j', async (expectedAccess, permission) => {
    library.getForegroundPermissionsAsync.mockResolvedValue(permission);

    expect(await locationProvider.getAccess()).toBe(expectedAccess);
  });

  it.each([GRANTED, DENIED])(
    'returns servicesOff although the status is $status',
    async (permission) => {
      library.getForegroundPermissionsAsync.mockResolvedValue(permission);
      library.hasServicesEnabledAsync.mockResolvedValue(false);

      expect(await locationProvider.getAccess()).toBe('servicesOff');
    },
  );
});

describe('requestAccess', () => {
  it('returns the answer to the foreground prompt', async () => {
    library.requestForegroundPermissionsAsync.mockResolvedValue(DENIED);

    expect(await locationProvider.requestAccess()).toBe('denied');
  });
});

describe('watchPosition', () => {
  it('converts a location to a fix', () => {
    const listener = jest.fn();
    locationProvider.watchPosition(listener);

    emitLocation();

    expect(listener).toHaveBeenCalledWith({
      lat: 48.88,
      lng: 2.32,
      accuracyMeters: 5,
      headingDegrees: 90,
      speedMetersPerSecond: 8,
      timestampMs: 1000,
    });
  });

  it.each([
    [
      "iOS's -1 as unknown",
      { heading: -1, speed: -1, accuracy: -1 },
      { headingDegrees: null, speedMetersPerSecond: null, accuracyMeters: null },
    ],
    ["Android's heading 0 at rest as unknown", { heading: 0, speed: 0 }, { headingDegrees: null }],
    ['heading 0 in motion as north', { heading: 0, speed: 8 }, { headingDegrees: 0 }],
  ])('reads %s', (_description, coords, expectedFields) => {
    const listener = jest.fn();
    locationProvider.watchPosition(listener);

    emitLocation(coords);

    expect(listener).toHaveBeenCalledWith(expect.objectContaining(expectedFields));
  });

  it('removes a watcher that starts after it was unsubscribed', async () => {
    const unsubscribe = locationProvider.watchPosition(jest.fn());

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });

  it('reports no fix after it was unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = locationProvider.watchPosition(listener);

    unsubscribe();
    emitLocation();

    expect(listener).not.toHaveBeenCalled();
  });
});
