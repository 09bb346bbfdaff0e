import type { Page } from '@playwright/test';

import { isInsideCoverage } from '@/lib/geometry';

import { expect, test } from './support/fixtures';

const DESKTOP_VIEWPORT = { width: 1200, height: 900 };
const SPOT_IDS_PER_REQUEST = 1000;

function getPhoneFrame(page: Page) {
  return page.frameLocator('iframe');
}

test(
  'the preview opens with the car inside coverage',
  { tag: '@real-data' },
  async ({ page, app }) => {
    await app.open();
    await expect(page.getByRole('button', { name: 'Go', exact: true })).toBeEnabled();

    const { driver, coverage } = await app.getMapContent();

    expect(isInsideCoverage(driver!, coverage!)).toBe(true);
  },
);

test('a car can reach every spot of the sample', async ({ request, stack }) => {
  const { spots } = stack.snapshot;
  const origin = { lat: spots[0]!.lat, lng: spots[0]!.lng };
  const distancesMeters: (number | null)[] = [];

  for (let index = 0; index < spots.length; index += SPOT_IDS_PER_REQUEST) {
    const spotIds = spots.slice(index, index + SPOT_IDS_PER_REQUEST).map(({ id }) => id);
    const data = { origin, travelMode: 'driving', spotIds };
    const response = await request.post(`${stack.api.url}/distances`, { data });
    distancesMeters.push(...Object.values<number | null>((await response.json()).distancesMeters));
  }

  expect(distancesMeters.filter((meters) => meters !== null)).toHaveLength(spots.length);
});

test.describe('the control panel', () => {
  test.beforeEach(async ({ page, app }) => {
    await app.open();
    await page.setViewportSize(DESKTOP_VIEWPORT);
    await page.reload();
    await expect(
      getPhoneFrame(page).getByRole('button', { name: 'Go', exact: true }),
    ).toBeEnabled();
  });

  test('takes the phone offline', async ({ page }) => {
    await page.getByRole('checkbox', { name: 'Offline' }).check();

    await expect(getPhoneFrame(page).getByText('Offline — availability not live')).toBeVisible();
  });

  test('says why it cannot drive without a route', async ({ page }) => {
    await page.getByRole('button', { name: 'Drive', exact: true }).click();

    await expect(page.getByRole('alert')).toHaveText('Tap Go first: there is no route yet.');
  });

  test('drives the car to the spot', async ({ page }) => {
    const phone = getPhoneFrame(page);
    await phone.getByRole('button', { name: 'Go', exact: true }).click();
    await expect(phone.getByText(/min$/).last()).toBeVisible();

    await page.getByRole('button', { name: 'Drive 4×' }).click();

    await expect(phone.getByRole('heading', { name: /^Spot on your/ })).toBeVisible({
      timeout: 60_000,
    });
  });

  test('takes the target spot', async ({ page }) => {
    const phone = getPhoneFrame(page);
    await phone.getByRole('button', { name: 'Go', exact: true }).click();
    await expect(phone.getByRole('button', { name: 'Alternative' })).toBeVisible();

    await page.getByRole('button', { name: 'Take the target spot' }).click();

    await expect(phone.getByText('Spot just taken — go to alternative?')).toBeVisible();
  });
});
