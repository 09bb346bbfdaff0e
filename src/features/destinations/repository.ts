import { desc, eq } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { savedDestinations } from '@/db/schema';

import { createValidLabel } from './lib/label';
import { findByAddress, listOtherLabels, type SavedDestination } from './lib/saved-destination';

/** Newest first. */
export function loadSavedDestinations(database: Database): Promise<SavedDestination[]> {
  return database.transact((transaction) =>
    transaction.select().from(savedDestinations).orderBy(desc(savedDestinations.createdAt)),
  );
}

/**
 * Inserts `destination` or, if its address is already saved, renames that row. The label is made
 * valid in the same transaction, so no sequence of stars and undos can store a duplicate.
 */
export function upsertDestination(
  database: Database,
  destination: SavedDestination,
): Promise<void> {
  return database.transact(async (transaction) => {
    const rows = await transaction.select().from(savedDestinations);
    const id = findByAddress(rows, destination)?.id ?? destination.id;
    const label = createValidLabel(destination.label, listOtherLabels(rows, destination));

    await transaction
      .insert(savedDestinations)
      .values({ ...destination, id, label })
      .onConflictDoUpdate({
        target: savedDestinations.id,
        set: { label, updatedAt: destination.updatedAt },
      });
  });
}

export async function deleteDestination(database: Database, id: string): Promise<void> {
  await database.transact((transaction) =>
    transaction.delete(savedDestinations).where(eq(savedDestinations.id, id)),
  );
}
