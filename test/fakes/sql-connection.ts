import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createDatabase } from '@/db/database';
import { migrateDatabase } from '@/db/migrate';
import type { SqlConnection } from '@/services/types';

const sqlJsPromise = initSqlJs();

/** An in-memory SQLite database that records the statements it executes. */
async function createSqlConnection(): Promise<SqlConnection & { statements: string[] }> {
  const sqlite = new (await sqlJsPromise).Database();
  const statements: string[] = [];
  return {
    statements,
    execute: async (sql, parameters) => {
      statements.push(sql);
      return sqlite.exec(sql, parameters)[0]?.values ?? [];
    },
  };
}

export async function createMigratedDatabase() {
  const connection = await createSqlConnection();
  const database = createDatabase(connection);
  await migrateDatabase(database);
  return { connection, database };
}
