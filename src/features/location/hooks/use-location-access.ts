import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/hooks/use-dependencies';
import type { LocationAccess, LocationProvider } from '@/services/types';

export function getLocationAccessQuery(location: LocationProvider) {
  return queryOptions({
    queryKey: ['locationAccess'],
    queryFn: () => location.getAccess(),
    // The driver may have changed it in Settings while the app was in the background.
    refetchOnWindowFocus: 'always',
  });
}

interface LocationAccessControls {
  /** Undefined until the device has answered. */
  access: LocationAccess | undefined;
  /** Shows the system prompt. */
  requestAccess: () => Promise<LocationAccess>;
  /** The "Enable location" action: the prompt if it was never answered, otherwise Settings. */
  enableLocation: () => void;
}

export function useLocationAccess(): LocationAccessControls {
  const { location, openSettings } = useServices();
  const queryClient = useQueryClient();
  const accessQuery = getLocationAccessQuery(location);
  const { data: access } = useQuery(accessQuery);

  async function requestAccess() {
    const nextAccess = await location.requestAccess();
    queryClient.setQueryData(accessQuery.queryKey, nextAccess);
    return nextAccess;
  }

  function enableLocation() {
    if (access === 'undetermined') void requestAccess();
    else void openSettings(access === 'servicesOff' ? 'locationServices' : 'app');
  }

  return { access, requestAccess, enableLocation };
}
