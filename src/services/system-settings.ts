import { Linking, Platform } from 'react-native';

import type { SettingsPage } from './types';

export function openSettings(page: SettingsPage): Promise<void> {
  // Android's page for the app has no switch for location services. iOS offers no other page.
  return page === 'locationServices' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}
