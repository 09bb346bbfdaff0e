import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import type { Services } from '@/services/types';

/** Feeds the device's state to React Query, which holds it for the whole app. */
export function useDeviceStateSync({ watchConnectivity, watchForeground }: Services): void {
  useEffect(
    () => watchConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [watchConnectivity],
  );
  useEffect(
    () => watchForeground((isForeground) => focusManager.setFocused(isForeground)),
    [watchForeground],
  );
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
