import { useEffect, useEffectEvent } from 'react';

import { useTrackEvent } from './use-track-event';

/** Counts one `appOpened` event when the calling component mounts. */
export function useTrackAppOpened(): void {
  const trackEvent = useTrackEvent();
  const trackAppOpened = useEffectEvent(() => trackEvent('appOpened'));
  useEffect(() => trackAppOpened(), []);
}
