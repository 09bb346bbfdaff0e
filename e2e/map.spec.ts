import type { Page } from '@playwright/test';

import { createApi } from '@/api/client';

import { expect, test } from './support/fixtures';

const getSuggestions = (page: Page) => page.getByRole('button', { name: /^Suggestion \d/ });

test(
  'the map opens live, inside coverage, with three suggestions',
  { tag: '@real-data' },
  async ({ page, app, feed }) => {
    await app.open();

    await expect(getSuggestions(page)).toHaveCount(3);
    await expect(page.getByText(/^Live · /)).toBeVisible();
    await expect(page.getByText('Not yet available here')).toBeHidden();
    expect((await app.getMapContent()).segments).toHaveLength(feed.snapshot.segments.length);
  },
);

test('the suggestions are still in view after a visit to another screen', async ({ page, app }) => {
  await app.open();
  await expect(getSuggestions(page)).toHaveCount(3);

  await page.getByRole('button', { name: 'Where are you going?' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getSuggestions(page).last()).toBeInViewport({ ratio: 0.9 });
});

test('acceptance 2: a van is offered no compact-sized spot', async ({ page, app, feed }) => {
  await feed.setSpots(feed.snapshot.spots.map((spot) => ({ ...spot, maxVehicleSize: 'compact' })));

  await app.open({ vehicleSize: 'van' });

  await expect(page.getByText('No fitting spot nearby — widen filters or try later')).toBeVisible();
  await expect(getSuggestions(page)).toHaveCount(0);
});

test('acceptance 3: with only EV charging selected, every spot shown is one', async ({
  page,
  app,
  feed,
}) => {
  await feed.setSpots(feed.snapshot.spots.map((spot) => ({ ...spot, status: 'free' })));
  await app.open({ vehicleSize: 'cityCar' });

  await page.getByRole('checkbox', { name: 'EV charging' }).click();
  await page.getByRole('checkbox', { name: 'Standard' }).click();

  await expect(getSuggestions(page)).toHaveText([/EV charging/, /EV charging/, /EV charging/]);
  for (const index of [0, 1, 2]) {
    await getSuggestions(page).nth(index).click();
    await expect(page.getByText('Type', { exact: true }).locator('..')).toContainText(
      'EV charging',
    );
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('acceptance 4: the strategy decides between a near spot and a likely one', async ({
  page,
  app,
  feed,
  stack,
}) => {
  await app.launch();
  const { car } = await app.getDevice();
  const distances = await createApi({ apiUrl: stack.api.url, fetch }).fetchDistances({
    origin: car!,
    travelMode: 'driving',
    spotIds: feed.snapshot.spots.filter(({ type }) => type === 'standard').map(({ id }) => id),
  });
  const buildSpotAt = (meters: number, probability: number) => {
    const spot = feed.snapshot.spots.find(
      ({ id }) => Math.abs((distances[id] ?? Infinity) - meters) < 15,
    );
    return { ...spot!, status: 'free', maxVehicleSize: 'van', probability } as const;
  };
  const [spotA, spotB] = [buildSpotAt(100, 0.3), buildSpotAt(600, 0.95)];
  await feed.setSpots([spotA, spotB]);
  const getPinIds = async () => (await app.getMapContent()).pins.map(({ id }) => id);

  await app.open({ strategy: 'closest' });
  await expect.poll(getPinIds).toEqual([spotA.id, spotB.id]);

  await page.getByRole('tab', { name: 'Preferences' }).click();
  await page.getByRole('radio', { name: /Maximize my chances/ }).click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect.poll(getPinIds).toEqual([spotB.id, spotA.id]);
});

test('acceptance 10: offline shows the banner and the age, and disables "Go"', async ({
  page,
  app,
}) => {
  await app.open();
  await expect(page.getByRole('button', { name: 'Go', exact: true })).toBeEnabled();

  await app.setDevice({ isOnline: false });

  await expect(page.getByText('Offline — availability not live')).toBeVisible();
  await expect(page.getByText(/^Updated \d+\ss ago$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Go', exact: true })).toBeDisabled();
});

test('the cached feed is shown after a restart offline', async ({ page, app }) => {
  await app.open();
  await expect(getSuggestions(page)).toHaveCount(3);
  // The first feed is cached in the background, well before the second poll.
  await page.waitForResponse(/feed\?since=/);

  await app.restart({ isOnline: false });

  await expect(getSuggestions(page)).toHaveCount(3);
});
