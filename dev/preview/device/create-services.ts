import { openDatabase } from '@/services/sqlite';
import type { LocationProvider, Notifier, Services } from '@/services/types';

import { deviceStore } from './device-store';
import type { DeviceRecords } from './types';

const FIX_INTERVAL_MS = 1000;
/** What iOS reports without precise location. */
const APPROXIMATE_ACCURACY_METERS = 3000;

const { getState, setState, subscribe } = deviceStore;
const tapListeners = new Set<(zoneId: string) => void>();

/** Increments a counter until the returned function is called. */
function incrementCounter(name: 'positionWatcherCount' | 'keepAwakeCount'): () => void {
  setState((state) => ({ [name]: state[name] + 1 }));
  return () => setState((state) => ({ [name]: state[name] - 1 }));
}

function appendRecord<Name extends 'notifications' | 'utterances' | 'haptics'>(
  name: Name,
  record: DeviceRecords[Name][number],
): void {
  setState((state) => ({ [name]: [...state[name], record] }));
}

const location: LocationProvider = {
  getAccess: async () => getState().locationAccess,

  async requestAccess() {
    const { locationAccess, locationPromptAnswer } = getState();
    if (locationAccess === 'undetermined' || locationAccess === 'denied') {
      setState({ locationAccess: locationPromptAnswer });
    }
    return getState().locationAccess;
  },

  watchPosition(listener) {
    let timeout = setTimeout(reportFix);
    function reportFix() {
      clearTimeout(timeout);
      timeout = setTimeout(reportFix, FIX_INTERVAL_MS);
      const { car, locationAccess } = getState();
      if (!car) return;
      const fix = { ...car, timestampMs: Date.now() };
      if (locationAccess === 'precise') listener(fix);
      if (locationAccess === 'approximate') {
        listener({ ...fix, accuracyMeters: APPROXIMATE_ACCURACY_METERS, headingDegrees: null });
      }
    }

    const unsubscribe = subscribe((state) => state.car, reportFix);
    const decrementCounter = incrementCounter('positionWatcherCount');
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      decrementCounter();
    };
  },
};

const notifier: Notifier = {
  hasPermission: async () => getState().notificationPermission === 'granted',

  async requestPermission() {
    const { notificationPermission, notificationPromptAnswer } = getState();
    if (notificationPermission === 'undetermined') {
      setState({ notificationPermission: notificationPromptAnswer });
    }
    return notifier.hasPermission();
  },

  async notify(zoneId, text) {
    if (await notifier.hasPermission()) appendRecord('notifications', { zoneId, ...text });
  },

  watchTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};

export function tapNotification(zoneId: string): void {
  tapListeners.forEach((listener) => listener(zoneId));
}

/** The real database and network, and stand-ins for everything that only a phone has. */
export function createPreviewServices(apiUrl: string, MapView: Services['MapView']): Services {
  return {
    apiUrl,
    openDatabase,
    MapView,
    location,
    notifier,
    async fetch(request) {
      if (!getState().isOnline) throw new TypeError('Network request failed');
      return window.fetch(request);
    },
    speech: {
      speak: (text, languageTag) => appendRecord('utterances', { text, languageTag }),
      // A recorded utterance has no duration to interrupt.
      stop: () => {},
    },
    haptics: {
      playWarning: () => appendRecord('haptics', 'warning'),
      playSuccess: () => appendRecord('haptics', 'success'),
    },
    watchConnectivity: (listener) =>
      subscribe(
        (state) => state.isOnline,
        (isOnline) => listener(isOnline),
        { fireImmediately: true },
      ),
    watchForeground: (listener) =>
      subscribe(
        (state) => state.isForeground,
        (isForeground) => listener(isForeground),
      ),
    keepScreenAwake: () => incrementCounter('keepAwakeCount'),
    async openSettings() {
      setState((state) => ({ settingsOpenCount: state.settingsOpenCount + 1 }));
    },
    setNativeAppearance: (appearance) => setState({ appearance }),
  };
}
