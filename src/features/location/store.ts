import { create } from 'zustand';

import type { PositionFix } from '@/services/types';

interface LocationState {
  /** The only copy of the driver's position. Null without access and in the background. */
  fix: PositionFix | null;
}

export const useLocationStore = create<LocationState>(() => ({ fix: null }));
