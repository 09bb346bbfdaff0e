import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
  type LocationObject,
  type LocationOptions,
  type LocationPermissionResponse,
} from 'expo-location';

import type { LocationAccess, LocationProvider, PositionFix } from './types';

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.Highest,
  timeInterval: 1000,
  // A stationary car must keep reporting, or a red light would look like a lost signal.
  distanceInterval: 0,
  // Android's dialog pauses the app, which restarts the watcher, which shows the dialog again.
  mayShowUserSettingsDialog: false,
};

async function resolveAccess(permission: LocationPermissionResponse): Promise<LocationAccess> {
  // Checked first: with location services off, iOS reports the permission as denied and
  // Android as granted, and the watcher never calls back on either.
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';
  if (permission.granted) {
    const isApproximate =
      permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
    return isApproximate ? 'approximate' : 'precise';
  }
  if (permission.status === 'undetermined') return 'undetermined';
  return permission.canAskAgain ? 'denied' : 'blocked';
}

/** iOS reports an unknown value as -1. Android reports it as 0, which for a heading is north. */
function toPositionFix({ coords, timestamp }: LocationObject): PositionFix {
  const { latitude, longitude, accuracy, heading, speed } = coords;
  const isMoving = speed !== null && speed > 0;
  return {
    lat: latitude,
    lng: longitude,
    accuracyMeters: accuracy !== null && accuracy > 0 ? accuracy : null,
    headingDegrees: isMoving && heading !== null && heading >= 0 ? heading : null,
    speedMetersPerSecond: speed !== null && speed >= 0 ? speed : null,
    timestampMs: timestamp,
  };
}

export const locationProvider: LocationProvider = {
  async getAccess() {
    return resolveAccess(await getForegroundPermissionsAsync());
  },

  async requestAccess() {
    return resolveAccess(await requestForegroundPermissionsAsync());
  },

  watchPosition(listener) {
    let isSubscribed = true;
    const pendingSubscription = watchPositionAsync(WATCH_OPTIONS, (location) => {
      if (isSubscribed) listener(toPositionFix(location));
    })
      // Rejects when access was just revoked. The listener gets no fix, and getAccess says why.
      .catch(() => null);

    return () => {
      isSubscribed = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
