import { createMigratedDatabase } from '@test/fakes/sql-connection';

import { migrateDatabase, MIGRATIONS } from './migrate';
import journal from './migrations/meta/_journal.json';
import { alertLog } from './schema';

const insertAlert = (transaction, zoneId) =>
  transaction.insert(alertLog).values({ zoneId, firedAt: new Date(0) });
const selectZoneIds = (transaction) => transaction.select({ id: alertLog.zoneId }).from(alertLog);

describe('transact', () => {
  it('keeps a transaction when a concurrent one fails', async () => {
    const { database } = await createMigratedDatabase();

    await Promise.allSettled([
      database.transact(async (transaction) => {
        await insertAlert(transaction, 'rolled-back');
        throw new Error('Simulated failure');
      }),
      database.transact((transaction) => insertAlert(transaction, 'committed')),
    ]);

    expect(await database.transact(selectZoneIds)).toEqual([{ id: 'committed' }]);
  });
});

describe('migrateDatabase', () => {
  it('lists every generated migration', () => {
    expect(MIGRATIONS).toHaveLength(journal.entries.length);
  });

  it('keeps the data of an up-to-date database', async () => {
    const { database } = await createMigratedDatabase();
    await database.transact((transaction) => insertAlert(transaction, 'zone-1'));

    await migrateDatabase(database);

    expect(await database.transact(selectZoneIds)).toEqual([{ id: 'zone-1' }]);
  });
});
