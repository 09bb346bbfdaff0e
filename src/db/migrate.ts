import { sql } from 'drizzle-orm';

import type { Database } from './database';
import initialSchema from './migrations/0000_initial_schema.sql';

/** Every file in `migrations/`, in order. SQLite's `user_version` counts the applied ones. */
export const MIGRATIONS = [initialSchema];

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** Drizzle's own migrators need a file system or expo-sqlite's synchronous API. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.transact(async (transaction) => {
    const [appliedCount] = await transaction.get<[number]>(sql`PRAGMA user_version`);
    if (appliedCount >= MIGRATIONS.length) return;

    const statements = MIGRATIONS.slice(appliedCount).flatMap((migration) =>
      migration.split(STATEMENT_SEPARATOR),
    );
    for (const statement of statements) await transaction.run(sql.raw(statement));
    await transaction.run(sql.raw(`PRAGMA user_version = ${MIGRATIONS.length}`));
  });
}
