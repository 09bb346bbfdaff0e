import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Haptics } from './types';

export const haptics: Haptics = {
  playWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
};
