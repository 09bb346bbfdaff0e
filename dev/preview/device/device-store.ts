import { createStore } from 'zustand';
import { persist, subscribeWithSelector } from 'zustand/middleware';

import type { LatLng } from '@/lib/geometry';

import type { Car, DeviceState } from './types';

/** A good fix in a city street. */
const GPS_ACCURACY_METERS = 5;

export const deviceStore = createStore<DeviceState>()(
  subscribeWithSelector(
    persist(
      (): DeviceState => ({
        car: null,
        locationAccess: 'undetermined',
        locationPromptAnswer: 'precise',
        notificationPermission: 'undetermined',
        notificationPromptAnswer: 'granted',
        isOnline: true,
        isForeground: true,
        textScale: 1,
        notifications: [],
        utterances: [],
        haptics: [],
        settingsOpenCount: 0,
        positionWatcherCount: 0,
        keepAwakeCount: 0,
        appearance: 'system',
      }),
      {
        // Like a phone, the preview remembers permissions from one launch to the next.
        name: 'preview-permissions',
        partialize: ({ locationAccess, notificationPermission }) => ({
          locationAccess,
          notificationPermission,
        }),
      },
    ),
  ),
);

export function buildStationaryCar(position: LatLng & Partial<Car>): Car {
  return {
    accuracyMeters: GPS_ACCURACY_METERS,
    headingDegrees: null,
    speedMetersPerSecond: 0,
    ...position,
  };
}
