import { Appearance } from 'react-native';

import { getApiUrl } from './api-url';
import { watchConnectivity } from './connectivity';
import { watchForeground } from './foreground';
import { GoogleMap } from './google-map/google-map';
import { haptics } from './haptics';
import { keepScreenAwake } from './keep-awake';
import { locationProvider } from './location';
import { createNotifier } from './notifier';
import { speechSynthesizer } from './speech';
import { openDatabase } from './sqlite';
import { openSettings } from './system-settings';
import type { Services } from './types';

export function createDeviceServices(): Services {
  return {
    apiUrl: getApiUrl(),
    fetch: (request) => fetch(request),
    openDatabase,
    MapView: GoogleMap,
    location: locationProvider,
    notifier: createNotifier(),
    speech: speechSynthesizer,
    haptics,
    watchConnectivity,
    watchForeground,
    keepScreenAwake,
    openSettings,
    setNativeAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
