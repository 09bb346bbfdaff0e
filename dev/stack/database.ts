import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, DatabaseError, defaults, escapeIdentifier } from 'pg';

const UNDEFINED_DATABASE_CODE = '3D000';
const DEFAULT_TEST_DATABASE_URL = 'postgresql://localhost/postgres';

// The server's driver defaults to the operating system's user; node-postgres reads only $USER.
defaults.user ??= userInfo().username;

export type TemporaryDatabase = { url: string; drop(): Promise<void> };

export async function queryDatabase<Row extends object>(url: string, sql: string): Promise<Row[]> {
  const client = new Client({ connectionString: url });
  await client.connect();
  try {
    return (await client.query<Row>(sql)).rows;
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(url: string, databaseName: string): string {
  return Object.assign(new URL(url), { pathname: `/${databaseName}` }).href;
}

/** Rewords a failure as one line that names the setting, without the URL's password. */
function describeFailure(settingName: string, url: string, cause: unknown): Error {
  const { message, code } = cause as NodeJS.ErrnoException;
  const address = URL.parse(url)?.host || 'localhost';
  return new Error(
    `PostgreSQL at ${address} is not usable (${message || code}): start it, or set ${settingName}.`,
    { cause },
  );
}

/** Returns the OID of the database, which changes when it is dropped and created again. */
async function getDatabaseOid(url: string): Promise<number> {
  const [row] = await queryDatabase<{ oid: number }>(
    url,
    'SELECT oid FROM pg_database WHERE datname = current_database()',
  );
  return row!.oid;
}

/** Creates the database at `url` if it is missing, and returns its OID. */
export async function ensureDatabase(url: string): Promise<number> {
  try {
    return await getDatabaseOid(url).catch(async (error: unknown) => {
      if (!(error instanceof DatabaseError) || error.code !== UNDEFINED_DATABASE_CODE) throw error;
      const name = escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
      await queryDatabase(replaceDatabaseName(url, 'postgres'), `CREATE DATABASE ${name}`);
      return getDatabaseOid(url);
    });
  } catch (error) {
    throw describeFailure('DATABASE_URL', url, error);
  }
}

/** Creates a database with a unique name on the server at TEST_DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL || DEFAULT_TEST_DATABASE_URL;
  const name = `creneau_e2e_${randomUUID().replaceAll('-', '')}`;
  await queryDatabase(serverUrl, `CREATE DATABASE ${name}`).catch((error: unknown) => {
    throw describeFailure('TEST_DATABASE_URL', serverUrl, error);
  });

  return {
    url: replaceDatabaseName(serverUrl, name),
    async drop() {
      await queryDatabase(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
