import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import type { SqlConnection } from '@/services/types';

export type Transaction = Parameters<Parameters<SqliteRemoteDatabase['transaction']>[0]>[0];

export interface Database {
  /** Runs `work` in a transaction, after every transaction requested before it. */
  transact: <Result>(work: (transaction: Transaction) => Promise<Result>) => Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  const orm = drizzle(async (sql, parameters, method) => {
    const rows = await connection.execute(sql, parameters);
    // For `get`, Drizzle expects the first row itself, or undefined.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  // Overlapping transactions on one connection would roll each other back.
  const runExclusively = pLimit(1);

  return { transact: (work) => runExclusively(() => orm.transaction(work)) };
}
