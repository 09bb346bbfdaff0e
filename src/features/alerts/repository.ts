import type { Database } from '@/db/database';
import { alertLog } from '@/db/schema';

import type { AlertLogEntry } from './lib/cooldown';

export function loadAlertLog(database: Database): Promise<AlertLogEntry[]> {
  return database.transact((transaction) => transaction.select().from(alertLog));
}

export function replaceAlertLog(database: Database, entries: AlertLogEntry[]): Promise<void> {
  return database.transact(async (transaction) => {
    await transaction.delete(alertLog);
    if (entries.length > 0) await transaction.insert(alertLog).values(entries);
  });
}
