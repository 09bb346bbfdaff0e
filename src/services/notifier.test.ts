import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const TEXT = { title: 'Free spot nearby', body: 'Rue Nollet' };

function tapNotification(data: object) {
  const [listener] = library.addNotificationResponseReceivedListener.mock.lastCall;
  listener({ notification: { request: { content: { data } } } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

it('presents foreground notifications with a sound, which Android needs for a banner', async () => {
  createNotifier();

  const [handler] = library.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

it.each([true, false])('reports a permission of granted: %s', async (granted) => {
  library.getPermissionsAsync.mockResolvedValue({ granted });

  expect(await createNotifier().hasPermission()).toBe(granted);
});

it('creates the Android channel before it requests permission', async () => {
  await createNotifier().requestPermission();

  const [channelCallIndex] = library.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestCallIndex] = library.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(requestCallIndex);
});

it('creates no channel on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await createNotifier().requestPermission();

  expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
});

it('delivers a notification immediately on its channel', async () => {
  await createNotifier().notify('zone-1', TEXT);

  const [channelId] = library.setNotificationChannelAsync.mock.lastCall;
  const [request] = library.scheduleNotificationAsync.mock.lastCall;
  expect(request.trigger).toEqual({ channelId });
  expect(request.content).toMatchObject({ ...TEXT, data: { zoneId: 'zone-1' } });
});

it('replaces the previous notification', async () => {
  const notifier = createNotifier();

  await notifier.notify('zone-1', TEXT);
  await notifier.notify('zone-2', TEXT);

  const [[first], [second]] = library.scheduleNotificationAsync.mock.calls;
  expect(first.identifier).toBeDefined();
  expect(second.identifier).toBe(first.identifier);
});

it('reports the zone of a tapped notification', () => {
  const listener = jest.fn();
  createNotifier().watchTaps(listener);

  tapNotification({ zoneId: 'zone-1' });

  expect(listener).toHaveBeenCalledWith('zone-1');
});

it('ignores a tapped notification without a zone', () => {
  const listener = jest.fn();
  createNotifier().watchTaps(listener);

  tapNotification({});

  expect(listener).not.toHaveBeenCalled();
});
