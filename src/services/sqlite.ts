import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from './types';

const DATABASE_NAME = 'creneau.db';

export async function openDatabase(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  // Deleted sessions and alerts would be a location history. secure_delete overwrites their bytes
  // with zeros. The default rollback journal is kept because a WAL file retains old pages.
  await database.execAsync('PRAGMA secure_delete = ON');

  return {
    async execute(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<unknown[]>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
