import { openDatabaseAsync } from 'expo-sqlite';

import { openDatabase } from './sqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function mockDatabase() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [['Work', 1]] })),
    finalizeAsync: jest.fn(),
  };
  const database = { execAsync: jest.fn(), prepareAsync: jest.fn(async () => statement) };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  return { database, statement };
}

it('enables secure_delete', async () => {
  const { database } = mockDatabase();

  await openDatabase();

  expect(database.execAsync).toHaveBeenCalledWith('PRAGMA secure_delete = ON');
});

it('binds the parameters and returns rows as arrays', async () => {
  const { statement } = mockDatabase();
  const connection = await openDatabase();

  const rows = await connection.execute('SELECT ?, ?', ['Work', 1]);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith(['Work', 1]);
  expect(rows).toEqual([['Work', 1]]);
});

it('finalizes a statement that fails', async () => {
  const { statement } = mockDatabase();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('UNIQUE constraint failed'));
  const connection = await openDatabase();

  await expect(connection.execute('INSERT', [])).rejects.toThrow('UNIQUE constraint failed');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
