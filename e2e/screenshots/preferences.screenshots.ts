import type { Locator } from '@playwright/test';

import { expect, test } from '../support/fixtures';

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

test('preferences', async ({ page, app, saveScreenshots }) => {
  await app.open({ vehicleSize: 'sedan', settings: { notificationPromptAnswer: 'denied' } });
  await page.getByRole('tab', { name: 'Preferences' }).click();
  await saveScreenshots('preferences');

  await scrollToTop(page.getByRole('heading', { name: 'Parking strategy' }));
  await saveScreenshots('preferences-strategy');

  await page.getByRole('switch', { name: 'Nearby spot alerts' }).click();
  await expect(page.getByText('Notifications are off for Créneau')).toBeVisible();
  await scrollToTop(page.getByRole('heading', { name: 'While driving' }));
  await saveScreenshots('preferences-notifications-denied');
});

test('last spot type', async ({ page, app, saveScreenshots }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Preferences' }).click();
  await page.getByRole('checkbox', { name: 'Standard' }).click();
  await expect(page.getByText('Keep at least one spot type')).toBeVisible();
  await saveScreenshots('preferences-last-spot-type');
});

test('above guidance', async ({ page, app, feed, saveScreenshots }) => {
  const onlySpot = feed.snapshot.spots.find(
    ({ type, status }) => type === 'standard' && status === 'free',
  )!;
  await feed.setSpots([onlySpot]);
  await app.open({ vehicleSize: 'cityCar' });
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await page.getByRole('button', { name: 'Alternative' }).click();
  await page.getByRole('button', { name: 'Preferences', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await saveScreenshots('preferences-above-guidance');
});

test('about', async ({ page, app, saveScreenshots }) => {
  await app.open();
  await page.getByRole('tab', { name: 'About' }).click();
  await saveScreenshots('about');

  await scrollToTop(page.getByRole('heading', { name: 'Analytics' }));
  await saveScreenshots('about-analytics-off');
  await page.getByRole('switch', { name: 'Anonymous usage analytics' }).click();
  await saveScreenshots('about-analytics-on');
});
