import { create } from 'zustand';

import type { AlertLogEntry } from './lib/cooldown';

interface AlertState {
  /** The zones in cooldown. Null until the stored log has been read. */
  log: AlertLogEntry[] | null;
  /** The spot that the latest notification named. In memory only. */
  lastAlert: { zoneId: string; spotId: string } | null;
}

export const useAlertStore = create<AlertState>(() => ({ log: null, lastAlert: null }));
