import { Linking, Platform } from 'react-native';

import { openSettings } from './system-settings';

beforeEach(() => jest.clearAllMocks());

it("opens Android's location page when location services are off", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await openSettings('locationServices');

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
});

it.each([
  ['android', 'app'],
  ['ios', 'app'],
  ['ios', 'locationServices'],
])("opens the app's page on %s for %s", async (platform, page) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await openSettings(page);

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
