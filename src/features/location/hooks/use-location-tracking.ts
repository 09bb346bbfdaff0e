import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/use-dependencies';
import { useIsForeground } from '@/hooks/use-device-state';

import { isLocationGranted } from '../lib/position-fix';
import { useLocationStore } from '../store';
import { getLocationAccessQuery } from './use-location-access';

/** Location can be switched off from the quick settings, which sends the app no event. */
const ACCESS_CHECK_INTERVAL_MS = 5_000;

/** Keeps the location store current while the app is in the foreground and has access. */
export function useLocationTracking(): void {
  const { location } = useServices();
  const isForeground = useIsForeground();
  const { data: access } = useQuery({
    ...getLocationAccessQuery(location),
    refetchInterval: ACCESS_CHECK_INTERVAL_MS,
  });

  useEffect(() => {
    if (!isForeground || !isLocationGranted(access)) return;
    const stopWatching = location.watchPosition((fix) => useLocationStore.setState({ fix }));
    return () => {
      stopWatching();
      useLocationStore.setState({ fix: null });
    };
  }, [access, isForeground, location]);
}
