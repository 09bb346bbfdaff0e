import type { AnalyticsEventName } from '@/api/types';
import { usePreferencesStore } from '@/features/preferences/store';
import { useApi } from '@/hooks/use-dependencies';

/** Returns a function that sends an event's name, and only if the driver has opted in. */
export function useTrackEvent(): (eventName: AnalyticsEventName) => void {
  const api = useApi();

  return (eventName) => {
    // Read at call time, so that opting out also stops a callback that was created earlier.
    if (!usePreferencesStore.getState().preferences?.analyticsOn) return;
    api.sendEvent(eventName).catch(() => {
      // A lost count is not the driver's problem, and a retry queue would be a usage history.
    });
  };
}
