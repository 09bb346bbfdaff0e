import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Unsubscribe } from './types';

/** An unknown state counts as online, so that it never blocks a request that could succeed. */
function isOnline({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export function watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe {
  let isInitialStateObsolete = false;
  const subscription = addNetworkStateListener((state) => {
    isInitialStateObsolete = true;
    listener(isOnline(state));
  });
  void getNetworkStateAsync().then((state) => {
    if (!isInitialStateObsolete) listener(isOnline(state));
  });

  return () => {
    isInitialStateObsolete = true;
    subscription.remove();
  };
}
