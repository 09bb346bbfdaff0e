import { NOW_MS } from '@test/builders';
import { buildAddress, buildSavedDestination } from '@test/destination-builders';
import { createMigratedDatabase } from '@test/fakes/sql-connection';

import { deleteDestination, loadSavedDestinations, upsertDestination } from './repository';

const LATER = new Date(NOW_MS + 60_000);
const WORK = buildSavedDestination();
const HOME = buildSavedDestination({
  ...buildAddress(),
  id: 'home',
  label: 'Home',
  createdAt: LATER,
});

async function createDatabaseWithWork() {
  const { database } = await createMigratedDatabase();
  await upsertDestination(database, WORK);
  return database;
}

it('lists the newest destination first', async () => {
  const database = await createDatabaseWithWork();

  await upsertDestination(database, HOME);

  expect(await loadSavedDestinations(database)).toEqual([HOME, WORK]);
});

it('renames a saved address, and keeps its id and creation time', async () => {
  const database = await createDatabaseWithWork();

  await upsertDestination(database, {
    ...WORK,
    id: 'new',
    label: 'Office',
    createdAt: LATER,
    updatedAt: LATER,
  });

  expect(await loadSavedDestinations(database)).toEqual([
    { ...WORK, label: 'Office', updatedAt: LATER },
  ]);
});

it('numbers a label that another address has', async () => {
  const database = await createDatabaseWithWork();

  await upsertDestination(database, { ...HOME, label: 'WORK' });

  expect(await loadSavedDestinations(database)).toEqual([{ ...HOME, label: 'WORK (2)' }, WORK]);
});

it('stores one row for concurrent saves of one address', async () => {
  const { database } = await createMigratedDatabase();

  await Promise.all(['first', 'second'].map((id) => upsertDestination(database, { ...WORK, id })));

  expect(await loadSavedDestinations(database)).toEqual([{ ...WORK, id: 'first' }]);
});

it('deletes only the given destination', async () => {
  const database = await createDatabaseWithWork();
  await upsertDestination(database, HOME);

  await deleteDestination(database, WORK.id);

  expect(await loadSavedDestinations(database)).toEqual([HOME]);
});
