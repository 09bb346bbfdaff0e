import { isUsableFix } from '@/features/location/lib/position-fix';
import { useLocationStore } from '@/features/location/store';
import type { PositionFix } from '@/services/types';

/** Returns the current fix, or null if there is none that is accurate enough to guide by. */
export function useUsableFix(): PositionFix | null {
  return useLocationStore(({ fix }) => (fix && isUsableFix(fix) ? fix : null));
}
