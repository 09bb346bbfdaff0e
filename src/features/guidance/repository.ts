import type { Database } from '@/db/database';
import { guidanceSessions } from '@/db/schema';

import type { StoredSession } from './lib/session';

/** A search for parking that began longer ago than this is over, one way or another. */
const MAX_RESUMABLE_AGE_MS = 60 * 60_000;

/** Replaces the stored session: the table holds at most one row. */
export async function saveSession(database: Database, session: StoredSession): Promise<void> {
  await database.transact(async (transaction) => {
    await transaction.delete(guidanceSessions);
    await transaction.insert(guidanceSessions).values(session);
  });
}

export async function deleteSession(database: Database): Promise<void> {
  await database.transact((transaction) => transaction.delete(guidanceSessions));
}

/** Returns the unfinished session if it is recent. An older one is deleted. */
export function loadResumableSession(
  database: Database,
  nowMs: number,
): Promise<StoredSession | null> {
  return database.transact(async (transaction) => {
    const session = await transaction.select().from(guidanceSessions).get();
    if (!session) return null;
    if (Math.abs(nowMs - session.startedAt.getTime()) <= MAX_RESUMABLE_AGE_MS) return session;

    await transaction.delete(guidanceSessions);
    return null;
  });
}
