import { AppState } from 'react-native';

import type { Unsubscribe } from './types';

export function watchForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is `inactive` under a system prompt or a call banner, with the app still on screen.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
