import type { Page } from '@playwright/test';
import { escapeIdentifier } from 'pg';

import type { LatLng } from '@/lib/geometry';

import { queryDatabase } from '../../dev/stack/database';
import type { TestStack } from '../../dev/stack/test-stack';

/** Four decimals locate a car within about 10 m. */
const COORDINATE_PATTERN = /\d+\.\d{4,}/g;
/** The app sends six decimals, so a copy differs from the fix beyond the sixth. */
const MAX_COMPARED_DECIMALS = 6;

export type StoreName = 'sqlite' | 'asyncStorage' | 'analytics' | 'serverLog' | 'postgresql';

/** Whether `text` is `degrees`, rounded or truncated to the decimals that `text` has. */
function isSameCoordinate(text: string, degrees: number): boolean {
  const decimalCount = Math.min(text.length - text.indexOf('.') - 1, MAX_COMPARED_DECIMALS);
  return Math.abs(Number(text) - degrees) < 10 ** -decimalCount;
}

/**
 * Whether two consecutive coordinates in `record` are one of `positions`, in either order. One alone
 * proves nothing: the feed and the addresses hold thousands of coordinates on the same streets.
 */
export function containsPosition(record: string, positions: LatLng[]): boolean {
  const coordinates = record.match(COORDINATE_PATTERN) ?? [];
  return coordinates.slice(1).some((second, index) => {
    const first = coordinates[index]!;
    return positions.some(
      ({ lat, lng }) =>
        (isSameCoordinate(first, lat) && isSameCoordinate(second, lng)) ||
        (isSameCoordinate(first, lng) && isSameCoordinate(second, lat)),
    );
  });
}

function readSqliteRows(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const { execute } = await window.preview.openDatabase();
    const tables = await execute("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
    const rows: string[] = [];
    for (const [name] of tables) {
      const tableRows = await execute(`SELECT * FROM "${name}"`, []);
      rows.push(...tableRows.map((row) => `${name} ${JSON.stringify(row)}`));
    }
    return rows;
  });
}

/** In a browser, AsyncStorage is localStorage. */
function readAsyncStorageItems(page: Page): Promise<string[]> {
  return page.evaluate(() => Object.entries(localStorage).map((item) => item.join(' ')));
}

async function readPostgresqlRows(databaseUrl: string): Promise<string[]> {
  const tables = await queryDatabase<{ name: string }>(
    databaseUrl,
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'",
  );
  const rows: string[] = [];
  for (const { name } of tables) {
    const sql = `SELECT record::text AS text FROM ${escapeIdentifier(name)} AS record`;
    const tableRows = await queryDatabase<{ text: string }>(databaseUrl, sql);
    rows.push(...tableRows.map(({ text }) => `${name} ${text}`));
  }
  return rows;
}

/** Records where the car has been, and searches for those positions wherever data is kept or sent. */
export class PositionAudit {
  readonly positions: LatLng[] = [];
  private readonly analyticsRequests: string[] = [];

  private constructor(
    private readonly page: Page,
    private readonly stack: TestStack,
  ) {}

  /** Call once the app has launched. */
  static async start(page: Page, stack: TestStack): Promise<PositionAudit> {
    const audit = new PositionAudit(page, stack);
    page.on('request', (request) => {
      if (!request.url().startsWith(`${stack.api.url}/analytics`)) return;
      audit.analyticsRequests.push(
        JSON.stringify([request.url(), request.headers(), request.postData()]),
      );
    });

    await page.exposeFunction('recordPosition', (position: LatLng) =>
      audit.positions.push(position),
    );
    await page.evaluate(() => {
      const { recordPosition } = window as unknown as { recordPosition(position: LatLng): void };
      const { device } = window.preview;
      device.subscribe(({ car }, previous) => car && car !== previous.car && recordPosition(car));
      return recordPosition(device.getState().car!);
    });
    return audit;
  }

  async readStores(): Promise<Record<StoreName, string[]>> {
    return {
      sqlite: await readSqliteRows(this.page),
      asyncStorage: await readAsyncStorageItems(this.page),
      analytics: this.analyticsRequests,
      serverLog: this.stack.api.getOutput().split('\n'),
      postgresql: await readPostgresqlRows(this.stack.databaseUrl),
    };
  }

  /** Returns each record that holds a recorded position. */
  async findLeaks(): Promise<{ storeName: string; record: string }[]> {
    return Object.entries(await this.readStores()).flatMap(([storeName, records]) =>
      records
        .filter((record) => containsPosition(record, this.positions))
        .map((record) => ({ storeName, record })),
    );
  }
}
