import type { Page } from '@playwright/test';

import type { LatLng } from '@/lib/geometry';

import { expect, test } from './support/fixtures';
import { containsPosition, PositionAudit, type StoreName } from './support/position-audit';
import { queryDatabase } from '../dev/stack/database';
import type { TestStack } from '../dev/stack/test-stack';

async function enableAnalytics(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'About' }).click();
  await page.getByRole('switch', { name: 'Anonymous usage analytics' }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
}

test('acceptance 11: no position of a drive is stored, logged or sent with analytics', async ({
  page,
  app,
  stack,
}) => {
  await app.open({ notificationsOn: true });
  const audit = await PositionAudit.start(page, stack);
  await enableAnalytics(page);

  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await app.driveRoute({ stopBeforeEndMeters: 20 });
  await expect(page.getByRole('heading', { name: /^Spot on your/ })).toBeVisible();
  const leaksDuringGuidance = await audit.findLeaks();
  await page.getByRole('button', { name: 'I parked' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  // Each store must hold what it is known to hold, or an empty search would prove nothing.
  const matchRecordContaining = (text: string) =>
    expect.arrayContaining([expect.stringContaining(text)]);
  await expect
    .poll(() => audit.readStores())
    .toEqual({
      sqlite: matchRecordContaining('feed_spots'),
      asyncStorage: matchRecordContaining('isOnboarded'),
      analytics: matchRecordContaining('guidanceParked'),
      serverLog: matchRecordContaining('ingest'),
      postgresql: matchRecordContaining('guidanceParked'),
    });
  expect(audit.positions.length).toBeGreaterThan(10);
  expect(leaksDuringGuidance).toEqual([]);
  expect(await audit.findLeaks()).toEqual([]);
});

test.describe('the search of acceptance 11', () => {
  type WritePosition = (position: LatLng, page: Page, stack: TestStack) => Promise<unknown>;

  const writers: Record<Exclude<StoreName, 'serverLog'>, WritePosition> = {
    sqlite: (position, page) =>
      page.evaluate(async ({ lat, lng }) => {
        const { execute } = await window.preview.openDatabase();
        await execute(`CREATE TABLE leak AS SELECT ${lat} AS lat, ${lng} AS lng`, []);
      }, position),
    asyncStorage: (position, page) =>
      page.evaluate((value) => localStorage.setItem('leak', JSON.stringify(value)), position),
    analytics: ({ lat, lng }, page, { api }) =>
      page.evaluate(
        (url) => fetch(url, { method: 'POST' }),
        `${api.url}/analytics?position=${lat.toFixed(4)},${lng.toFixed(4)}`,
      ),
    postgresql: ({ lat, lng }, _page, { databaseUrl }) =>
      queryDatabase(databaseUrl, `CREATE TABLE leak AS SELECT point(${lng}, ${lat})`),
  };

  test.afterEach(({ stack }) => queryDatabase(stack.databaseUrl, 'DROP TABLE IF EXISTS leak'));

  for (const [storeName, writePosition] of Object.entries(writers)) {
    test(`finds a position written to ${storeName}`, async ({
      page,
      app,
      stack,
      consoleMonitor,
    }) => {
      consoleMonitor.allow(/status of 422/);
      await app.open();
      const audit = await PositionAudit.start(page, stack);

      await writePosition(audit.positions[0]!, page, stack);

      expect(await audit.findLeaks()).toEqual([expect.objectContaining({ storeName })]);
    });
  }

  test('finds a position in an access log line', () => {
    const line = '127.0.0.1:50312 - "GET /route?from=48.885123%2C2.319457&to=48.8861%2C2.3201" 200';

    expect(containsPosition(line, [{ lat: 48.88512345, lng: 2.31945678 }])).toBe(true);
  });
});
