import type { Page } from '@playwright/test';

import type { SpotRecord } from '../../dev/feed-server/snapshot';
import { selectDestination } from '../support/destinations';
import { expect, test } from '../support/fixtures';

const EIFFEL_TOWER = { lat: 48.8584, lng: 2.2945 };

const getFirstSuggestion = (page: Page) => page.getByRole('button', { name: /^Suggestion 1/ });

async function serveStaleFeed(page: Page) {
  await page.route('**/feed*', async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    const serverTime = new Date(Date.parse(body.serverTime) + 300_000).toISOString();
    await route.fulfill({ response, json: { ...body, serverTime } });
  });
}

test('map: live', { tag: '@real-data' }, async ({ page, app, saveScreenshots }) => {
  await app.open();
  await expect(getFirstSuggestion(page)).toBeVisible();
  await saveScreenshots('map-live');

  await getFirstSuggestion(page).click();
  await expect(page.getByText(/On your (left|right)/)).toBeVisible();
  await saveScreenshots('spot-free');
});

test('map: destination set', async ({ page, app, saveScreenshots }) => {
  await app.open();
  await selectDestination(page, '12 Rue Nollet');
  await expect(getFirstSuggestion(page)).toContainText('walk');
  await saveScreenshots('map-destination');

  await app.setDevice({ locationAccess: 'blocked' });
  await expect(page.getByRole('button', { name: 'Enable location' })).toBeVisible();
  await saveScreenshots('map-destination-location-denied');
});

test('map: first load', async ({ page, app, saveScreenshots }) => {
  await page.route('**/feed*', () => undefined);
  // Keeps the request pending for as long as the screenshots take.
  await page.addInitScript(() => (AbortSignal.timeout = () => new AbortController().signal));
  await app.open();
  await expect(page.getByRole('progressbar', { name: 'Looking for spots' })).toBeVisible();
  await saveScreenshots('map-first-load');
});

test('map: stale', async ({ page, app, saveScreenshots }) => {
  await serveStaleFeed(page);
  await app.open();
  await expect(page.getByText('Data may be outdated')).toBeVisible();
  await saveScreenshots('map-stale');

  await getFirstSuggestion(page).click();
  await saveScreenshots('spot-stale');
});

test('map: feed error', async ({ page, app, consoleMonitor, saveScreenshots }) => {
  consoleMonitor.allow(/status of 500/);
  const failFeed = () =>
    page.route('**/feed*', (route) =>
      route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
    );
  await failFeed();
  await app.open();
  await expect(page.getByText('Can’t load availability')).toBeVisible();
  await saveScreenshots('map-feed-error-no-cache');

  await page.unrouteAll();
  await app.restart();
  await expect(getFirstSuggestion(page)).toBeVisible();
  await failFeed();
  await expect(page.getByText(/Can’t refresh availability/)).toBeVisible({ timeout: 30_000 });
  await saveScreenshots('map-feed-error');
});

test('map: offline', async ({ page, app, saveScreenshots }) => {
  await app.open({ settings: { isOnline: false } });
  await expect(page.getByText('Nothing to show yet')).toBeVisible();
  await saveScreenshots('map-offline-no-cache');

  await app.setDevice({ isOnline: true });
  await expect(getFirstSuggestion(page)).toBeVisible();
  await app.setDevice({ isOnline: false });
  await saveScreenshots('map-offline');

  await getFirstSuggestion(page).click();
  await saveScreenshots('spot-guidance-unavailable');
});

test('map: outside coverage', async ({ page, app, consoleMonitor, saveScreenshots }) => {
  consoleMonitor.allow(/status of 404/);
  await app.open();
  await app.moveCar(EIFFEL_TOWER);
  await expect(page.getByText('Not yet available here')).toBeVisible();
  await saveScreenshots('map-outside-coverage');
});

for (const locationAccess of ['blocked', 'approximate', 'servicesOff'] as const) {
  test(`map: location ${locationAccess}`, async ({ page, app, saveScreenshots }) => {
    await app.open();
    await app.setDevice({ locationAccess });
    await expect(page.getByRole('button', { name: 'Enable location' })).toBeVisible();
    await saveScreenshots(`map-location-${locationAccess}`);
  });
}

test('map: no fix yet', async ({ page, app, saveScreenshots }) => {
  await app.open({ settings: { car: null } });
  await expect(page.getByText('Finding your position…')).toBeVisible();
  await saveScreenshots('map-no-fix');
});

test('map: no fitting spot', async ({ page, app, feed, saveScreenshots }) => {
  await feed.setSpots(
    feed.snapshot.spots
      .filter(({ type }) => type === 'standard')
      .map((spot) => ({ ...spot, status: 'taken' })),
  );
  await app.open();
  await expect(page.getByText(/is taken right now/)).toBeVisible();
  await saveScreenshots('map-all-taken');

  await page.getByRole('checkbox', { name: 'Carpool' }).click();
  await page.getByRole('checkbox', { name: 'Standard' }).click();
  await expect(page.getByRole('button', { name: 'Include standard spots' })).toBeVisible();
  await saveScreenshots('map-no-such-type');
});

test('spot: unconfirmed PMR', async ({ page, app, feed, saveScreenshots }) => {
  await feed.setSpots(
    feed.snapshot.spots.map((spot): SpotRecord => ({
      ...spot,
      status: spot.type === 'disabled' ? 'unknown' : 'taken',
    })),
  );
  await app.open();
  await page.getByRole('checkbox', { name: 'Disabled (PMR)' }).click();
  await expect(getFirstSuggestion(page)).toContainText('PMR card required');
  await saveScreenshots('map-reserved');

  await getFirstSuggestion(page).click();
  await expect(page.getByText(/can’t verify your permit/)).toBeVisible();
  await saveScreenshots('spot-unconfirmed-permit');
});

test('spot: just taken', async ({ page, app, feed, saveScreenshots }) => {
  await app.open();
  await getFirstSuggestion(page).click();
  const { pins } = await app.getMapContent();
  await feed.setSpotStatus(pins[0]!.id, 'taken');
  await expect(page.getByText(/just been taken/)).toBeVisible({ timeout: 20_000 });
  await saveScreenshots('spot-just-taken');
});

test('app: database fails to open', async ({ page, app, consoleMonitor, saveScreenshots }) => {
  consoleMonitor.allow(/./);
  await page.addInitScript(() => {
    window.Worker = undefined as never;
  });
  await app.launch();
  await expect(page.getByText('Créneau couldn’t start')).toBeVisible();
  await saveScreenshots('startup-error');
});
