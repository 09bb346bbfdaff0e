import { create } from 'zustand';

import type { Preferences } from './lib/preferences';

interface PreferencesState {
  /** Null until onboarding is complete. */
  preferences: Preferences | null;
}

export const usePreferencesStore = create<PreferencesState>(() => ({ preferences: null }));
