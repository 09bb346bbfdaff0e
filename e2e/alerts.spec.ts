import type { Page } from '@playwright/test';

import { movePosition, toLatLng } from '@/lib/geometry';

import type { AppDriver } from './support/app-driver';
import type { FeedDriver } from './support/feed-driver';
import { expect, test } from './support/fixtures';

/** Several proximity checks. */
const OBSERVATION_MS = 6_000;

/** Leaves one free spot in the dataset, and opens the app 2 km south of that spot's zone. */
async function openFarFromZone(app: AppDriver, feed: FeedDriver) {
  const { zones, segments, spots } = feed.snapshot;
  const spot = spots.find(({ type }) => type === 'standard')!;
  const { zoneId, streetName } = segments.find(({ id }) => id === spot.segmentId)!;
  await feed.setSpots([{ ...spot, status: 'free', maxVehicleSize: 'van' }]);

  const southernVertex = zones
    .find(({ id }) => id === zoneId)!
    .polygon.map(toLatLng)
    .reduce((lowest, vertex) => (vertex.lat < lowest.lat ? vertex : lowest));
  const getPosition = (distanceMeters: number) => movePosition(southernVertex, distanceMeters, 180);

  await app.open({ notificationsOn: true, settings: { car: null } });
  await app.moveCar(getPosition(2000));
  return { zoneId, streetName, getPosition };
}

async function countNotifications(app: AppDriver): Promise<number> {
  return (await app.getDevice()).notifications.length;
}

/** Advances the clock, then lets a poll renew the data that the jump made stale. */
async function skipTime(page: Page, duration: string): Promise<void> {
  const poll = page.waitForResponse('**/feed*');
  await page.clock.fastForward(duration);
  await (await poll).finished();
}

test.beforeEach(({ page }) => page.clock.install());

test(
  'acceptance 8: one alert at 250 m from a zone, and no other for 10 minutes',
  { tag: '@real-data' },
  async ({ page, app, feed }) => {
    const { zoneId, streetName, getPosition } = await openFarFromZone(app, feed);
    await app.moveCar(getPosition(350));
    await page.clock.runFor(OBSERVATION_MS);
    expect(await countNotifications(app)).toBe(0);

    await app.moveCar(getPosition(250));
    await expect
      .poll(async () => (await app.getDevice()).notifications)
      .toMatchObject([{ zoneId, body: expect.stringContaining(streetName) }]);

    await app.moveCar(getPosition(2000));
    await skipTime(page, '09:00');
    await app.moveCar(getPosition(250));
    await page.clock.runFor(OBSERVATION_MS);
    expect(await countNotifications(app)).toBe(1);

    await skipTime(page, '01:00');
    await expect.poll(() => countNotifications(app)).toBe(2);
  },
);

test('tapping an alert shows its street on the map', async ({ page, app, feed }) => {
  const { zoneId, streetName, getPosition } = await openFarFromZone(app, feed);
  await page.getByRole('tab', { name: 'Saved' }).click();
  await app.moveCar(getPosition(250));
  await expect.poll(() => countNotifications(app)).toBe(1);

  await app.tapNotification(zoneId);

  await expect(page.getByRole('heading', { name: streetName })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Guide me' })).toBeVisible();
});
