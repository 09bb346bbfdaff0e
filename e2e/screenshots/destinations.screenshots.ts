import type { Page } from '@playwright/test';

import {
  addDestination,
  getDestinationRow,
  searchAddress,
  submitLabel,
  swipeToDelete,
} from '../support/destinations';
import { expect, test } from '../support/fixtures';

async function openSearch(page: Page) {
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: 'Where are you going?' }).click();
}

async function saveDestinations(page: Page) {
  await page.getByRole('tab', { name: 'Saved' }).click();
  await addDestination(
    page,
    '3 Place du Docteur Félix Lobligeois',
    'École de musique des enfants, le samedi',
  );
  await addDestination(page, '20 Rue des Batignolles', 'Work');
  await addDestination(page, '12 Rue Nollet', 'Home');
}

test.beforeEach(({ app }) => app.open());

test('search without results', async ({ page, consoleMonitor, saveScreenshots }) => {
  await openSearch(page);
  await saveScreenshots('search-empty');

  await searchAddress(page, '10 rue de Rivoli');
  await expect(page.getByText('No address found in coverage area')).toBeVisible();
  await saveScreenshots('search-none');

  consoleMonitor.allow(/status of 500/);
  await page.route('**/geocode?*', (route) => route.fulfill({ status: 500, json: {} }));
  await searchAddress(page, '12 rue Nollet');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await saveScreenshots('search-error');
});

test('search loading', async ({ page, saveScreenshots }) => {
  await openSearch(page);
  // Keeps the request pending for all variants, past the client's timeout.
  await page.evaluate(() => void (window.fetch = () => new Promise(() => {})));
  await searchAddress(page, '12 rue Nollet');
  await saveScreenshots('search-loading');
});

test('search with results', async ({ page, app, saveScreenshots }) => {
  await saveDestinations(page);
  await openSearch(page);
  await saveScreenshots('search-saved');

  await searchAddress(page, '20 batignolles');
  await expect(page.getByRole('heading', { name: 'Addresses' })).toBeVisible();
  await saveScreenshots('search-results');

  await app.setDevice({ isOnline: false });
  await saveScreenshots('search-offline');
});

test('search rejected', async ({ page, saveScreenshots }) => {
  const json = [
    {
      label: '10 Rue de Rivoli',
      address: '10 Rue de Rivoli, 75004 Paris',
      lat: 48.8556,
      lng: 2.3595,
    },
  ];
  await page.route('**/geocode?*', (route) => route.fulfill({ json }));
  await openSearch(page);
  await searchAddress(page, '10 rue de Rivoli');
  await getDestinationRow(page, '10 Rue de Rivoli').click();
  await saveScreenshots('search-rejected');
});

test('saved empty', async ({ page, saveScreenshots }) => {
  await page.getByRole('tab', { name: 'Saved' }).click();
  await saveScreenshots('saved-empty');

  await page.getByRole('button', { name: 'Add a destination' }).click();
  await searchAddress(page, '12 Rue Nollet');
  await getDestinationRow(page, '12 Rue Nollet').click();
  await saveScreenshots('saved-add');
});

test('saved list', async ({ page, saveScreenshots }) => {
  await saveDestinations(page);
  await saveScreenshots('saved-list');

  await getDestinationRow(page, 'Work').click();
  await submitLabel(page, 'home');
  await saveScreenshots('saved-invalid-label');
});

test('saved deletion', async ({ page, saveScreenshots }) => {
  await saveDestinations(page);
  await swipeToDelete(page, 'Work');
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await saveScreenshots('saved-deleted');
});
