import { useEffect, useState } from 'react';

import { useIsForeground } from './use-device-state';

/** Returns the device time in milliseconds, updated every `intervalMs` and on foregrounding. */
export function useNow(intervalMs: number): number {
  const isForeground = useIsForeground();
  const [nowMs, setNowMs] = useState(() => Date.now());

  useEffect(() => {
    if (!isForeground) return;
    const updateTime = () => setNowMs(Date.now());
    updateTime();
    const timer = setInterval(updateTime, intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, isForeground]);

  return nowMs;
}
