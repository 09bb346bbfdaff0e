import { useEffect, useState } from 'react';

import { getDistanceMeters } from '@/lib/geometry';
import type { PositionFix } from '@/services/types';

import { useLocationStore } from '../store';

/** Returns the driver's position, and re-renders only once it has moved `thresholdMeters`. */
export function useSettledPosition(thresholdMeters: number): PositionFix | null {
  const [settledFix, setSettledFix] = useState(() => useLocationStore.getState().fix);

  useEffect(() => {
    function handleFix({ fix }: { fix: PositionFix | null }) {
      const isNearby = fix && settledFix && getDistanceMeters(settledFix, fix) < thresholdMeters;
      if (!isNearby) setSettledFix(fix);
    }
    handleFix(useLocationStore.getState());
    return useLocationStore.subscribe(handleFix);
  }, [settledFix, thresholdMeters]);

  return settledFix;
}
