import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/locales/i18n';

import type { Notifier } from './types';

const CHANNEL_ID = 'proximity-alerts';

/** Each alert replaces the last, so the notification list never becomes a history of streets. */
const NOTIFICATION_ID = 'proximity-alert';

/** Creates the Android channel, or renames it to the current language. */
async function upsertChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('preferences.alerts.title'),
    importance: AndroidImportance.HIGH,
  });
}

export function createNotifier(): Notifier {
  // Without a handler, a notification is dropped while the app is in the foreground.
  // Android shows no banner unless shouldPlaySound is true.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async hasPermission() {
      return (await getPermissionsAsync()).granted;
    },

    async requestPermission() {
      // Android 13 and later show no prompt until the app has a channel.
      await upsertChannel();
      const permission = await requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false },
      });
      return permission.granted;
    },

    async notify(zoneId, { title, body }) {
      await upsertChannel();
      await scheduleNotificationAsync({
        identifier: NOTIFICATION_ID,
        content: { title, body, sound: true, data: { zoneId } },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    watchTaps(listener) {
      const subscription = addNotificationResponseReceivedListener(({ notification }) => {
        const zoneId = notification.request.content.data?.zoneId;
        if (typeof zoneId === 'string') listener(zoneId);
      });
      return () => subscription.remove();
    },
  };
}
