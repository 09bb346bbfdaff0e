import type { Page } from '@playwright/test';

import { getDistanceMeters } from '@/lib/geometry';

import {
  addDestination,
  getDestinationRow,
  searchAddress,
  selectDestination,
  submitLabel,
  swipeToDelete,
} from './support/destinations';
import { expect, test } from './support/fixtures';

const REAL_DATA = { tag: '@real-data' };
const ADDRESS = '12 Rue Nollet';
const COVERAGE_STATEMENT = /Créneau covers the Batignolles neighbourhood/;
/** On Boulevard de Clichy, about 500 m east of coverage. */
const OUTSIDE_COVERAGE = { lat: 48.8837, lng: 2.3325 };

function getBestSuggestion(page: Page) {
  return page.getByRole('button', { name: /^Suggestion 1:/ });
}

async function openSavedTab(page: Page) {
  await page.getByRole('tab', { name: 'Saved' }).click();
}

test(
  'acceptance 9: an address outside coverage is rejected with the coverage message',
  REAL_DATA,
  async ({ page, app }) => {
    await app.open();
    await page.getByRole('button', { name: 'Where are you going?' }).click();

    // The street is covered, and this number is past the boundary.
    await searchAddress(page, '150 rue Legendre');

    await expect(page.getByText('No address found in coverage area')).toBeVisible();
    await expect(page.getByText(COVERAGE_STATEMENT)).toBeVisible();
  },
);

test('acceptance 12: a destination is added, renamed and deleted, across restarts', async ({
  page,
  app,
}) => {
  const emptyTitle = page.getByText('No saved destinations yet');
  await app.open();
  await openSavedTab(page);
  await expect(emptyTitle).toBeVisible();

  await addDestination(page, ADDRESS, 'Work');

  await getDestinationRow(page, 'Work').click();
  await submitLabel(page, 'Office');
  await expect(getDestinationRow(page, 'Office')).toBeVisible();
  await expect(getDestinationRow(page, 'Work')).toBeHidden();

  await app.restart();
  await openSavedTab(page);
  await expect(getDestinationRow(page, 'Office')).toBeVisible();

  await swipeToDelete(page, 'Office');
  await expect(emptyTitle).toBeVisible();

  await app.restart();
  await openSavedTab(page);
  await expect(emptyTitle).toBeVisible();
});

test('a swipe deletes one destination, and Undo brings it back', async ({ page, app }) => {
  await app.open();
  await openSavedTab(page);
  await addDestination(page, ADDRESS, 'Work');
  await addDestination(page, '8 Rue Truffaut', 'Home');

  await swipeToDelete(page, 'Home');
  await expect(getDestinationRow(page, 'Home')).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getDestinationRow(page, 'Home')).toBeInViewport({ ratio: 1 });
  await expect(getDestinationRow(page, 'Work')).toBeInViewport({ ratio: 1 });
});

test('a saved destination works after an offline restart', async ({ page, app }) => {
  await app.open();
  await openSavedTab(page);
  await addDestination(page, ADDRESS, 'Work');
  await app.restart({ isOnline: false });

  await openSavedTab(page);
  await page.getByRole('button', { name: 'Park nearby: Work' }).click();

  await expect(getBestSuggestion(page)).toHaveAccessibleName(/min walk/);
});

test(
  'a destination ranks spots around it, with the drive and the walk',
  REAL_DATA,
  async ({ page, app }) => {
    await app.open({ strategy: 'closest' });

    await selectDestination(page, ADDRESS);

    await expect(getBestSuggestion(page)).toHaveAccessibleName(/, [\d.]+\sk?m, \d+\smin walk/);
    const { pins } = await app.getMapContent();
    const getPinPosition = (image: string) => pins.find((pin) => pin.image === image)!.position;
    expect(getDistanceMeters(getPinPosition('destination'), getPinPosition('rank1'))).toBeLessThan(
      150,
    );
  },
);

test('clearing the destination ranks around the driver again', async ({ page, app }) => {
  await app.open();
  await selectDestination(page, ADDRESS);
  await expect(getBestSuggestion(page)).toHaveAccessibleName(/min walk/);

  await page.getByRole('button', { name: 'Clear destination' }).click();

  await expect(getBestSuggestion(page)).not.toHaveAccessibleName(/min walk/);
  await expect(page.getByRole('button', { name: /^Destination:/ })).toBeHidden();
});

test('with location denied, a destination gives spots but no guidance', async ({ page, app }) => {
  await app.open({ settings: { locationPromptAnswer: 'blocked' } });

  await selectDestination(page, ADDRESS);

  await expect(getBestSuggestion(page)).toHaveAccessibleName(/Standard, \d+\smin walk/);
  await expect(page.getByRole('button', { name: 'Go', exact: true })).toBeDisabled();
});

test('from outside coverage, the driver is guided to a spot and told the walk', async ({
  page,
  app,
}) => {
  await app.open();
  await app.moveCar(OUTSIDE_COVERAGE);
  await expect(page.getByText('Not yet available here')).toBeVisible();

  await selectDestination(page, ADDRESS);
  await expect(getBestSuggestion(page)).toHaveAccessibleName(/, [\d.]+\sk?m, \d+\smin walk/);
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await app.driveRoute();
  await page.getByRole('button', { name: 'I parked' }).click();

  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await expect(page.getByText(/walk/i).filter({ visible: true })).toBeVisible();
});
