import { create } from 'zustand';

import type { AddressSuggestion } from '@/api/types';

interface TripState {
  /** When set, spots are ranked around it instead of around the driver. */
  destination: AddressSuggestion | null;
}

export const useTripStore = create<TripState>(() => ({ destination: null }));
