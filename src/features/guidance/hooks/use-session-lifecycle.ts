import { useEffect } from 'react';

import { useLocationStore } from '@/features/location/store';
import { useDatabase, useServices } from '@/hooks/use-dependencies';
import type { PositionFix } from '@/services/types';

import { isActiveState, type GuidanceSession } from '../lib/session';
import { saveSession } from '../repository';
import { dispatchSessionEvent, useGuidanceStore } from '../store';

function dispatchPosition({ fix }: { fix: PositionFix | null }): void {
  if (fix) dispatchSessionEvent({ type: 'positionChanged', fix });
}

/** Drops an ended session, whose route is a location history. */
function releaseEndedSession(): void {
  const { session } = useGuidanceStore.getState();
  if (session && !isActiveState(session.state)) useGuidanceStore.setState({ session: null });
}

/** Feeds the session each fix, keeps the screen awake, and mirrors the session to the database. */
export function useSessionLifecycle(session: GuidanceSession): void {
  const database = useDatabase();
  const { keepScreenAwake } = useServices();
  const { id, destination, targetSpotId, excludedSpotIds, state, startedAt } = session;

  useEffect(() => keepScreenAwake(), [keepScreenAwake]);

  useEffect(() => releaseEndedSession, []);

  useEffect(() => {
    dispatchPosition(useLocationStore.getState());
    return useLocationStore.subscribe(dispatchPosition);
  }, [id]);

  // The row serves only to resume after a restart, so a failed write must not disturb the driver.
  useEffect(() => {
    if (!isActiveState(state)) return;
    const row = { id, destination, targetSpotId, excludedSpotIds, state, startedAt };
    saveSession(database, row).catch(() => undefined);
  }, [database, id, destination, targetSpotId, excludedSpotIds, state, startedAt]);
}
