import { create } from 'zustand';

import type { GuidanceSession } from './lib/session';
import { reduceSession, type SessionEvent } from './lib/session-reducer';
import type { ParkingSummary } from './lib/summary';

interface GuidanceState {
  /** Stays in its final state until the Guidance screen has closed. */
  session: GuidanceSession | null;
  /** In memory only, while the Summary screen shows it. */
  summary: ParkingSummary | null;
}

export const useGuidanceStore = create<GuidanceState>(() => ({ session: null, summary: null }));

export function dispatchSessionEvent(event: SessionEvent): void {
  useGuidanceStore.setState(({ session }) => ({
    session: session && reduceSession(session, event),
  }));
}
