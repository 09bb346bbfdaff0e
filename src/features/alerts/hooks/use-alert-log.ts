import { useEffect } from 'react';

import type { Database } from '@/db/database';
import { useDatabase } from '@/hooks/use-dependencies';
import { useIsForeground } from '@/hooks/use-device-state';

import { getRemainingCooldownMs, type AlertLogEntry } from '../lib/cooldown';
import { loadAlertLog, replaceAlertLog } from '../repository';
import { useAlertStore } from '../store';

/** Adds `newEntries` and drops the entries whose cooldown has ended, in memory and then on disk. */
function updateLog(database: Database, newEntries: AlertLogEntry[] = []): void {
  const log = [...(useAlertStore.getState().log ?? []), ...newEntries].filter(
    (entry) => getRemainingCooldownMs(entry, Date.now()) > 0,
  );
  useAlertStore.setState({ log });
  // After a failed write the cooldowns still hold in memory, and the next write repairs the table.
  replaceAlertLog(database, log).catch(() => undefined);
}

/**
 * Loads the log and deletes each entry when its cooldown ends, also while alerts are off, because
 * old entries would be a location history. Returns a function that starts the zones' cooldown.
 */
export function useAlertLog(): (zoneIds: string[]) => void {
  const database = useDatabase();
  const isForeground = useIsForeground();
  const log = useAlertStore((state) => state.log);

  useEffect(() => {
    loadAlertLog(database).then(
      (entries) => useAlertStore.setState({ log: entries }),
      () => updateLog(database),
    );
  }, [database]);

  // A suspended app runs no timer, so the delay is computed again on each return to the foreground.
  useEffect(() => {
    if (!log?.length) return;
    const delayMs = Math.min(...log.map((entry) => getRemainingCooldownMs(entry, Date.now())));
    const timer = setTimeout(() => updateLog(database), delayMs);
    return () => clearTimeout(timer);
  }, [database, isForeground, log]);

  return (zoneIds) => {
    const firedAt = new Date();
    const newEntries = zoneIds.map((zoneId) => ({ zoneId, firedAt }));
    updateLog(database, newEntries);
  };
}
