import { expect, type Locator, type Page } from '@playwright/test';

export async function searchAddress(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Address' }).fill(text);
}

/** Returns the row of a search result or a saved destination. */
export function getDestinationRow(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}, .*Paris$`) });
}

/** From the map, makes `address` the trip's destination. */
export async function selectDestination(page: Page, address: string): Promise<void> {
  await page
    .getByRole('button', { name: /^(Where are you going|Search a destination)/ })
    .first()
    .click();
  await searchAddress(page, address);
  await getDestinationRow(page, address).click();
}

export async function submitLabel(page: Page, label: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(label);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
}

/** From the Saved tab, saves `address` as `label`. */
export async function addDestination(page: Page, address: string, label: string): Promise<void> {
  await page.getByRole('button', { name: /^Add/ }).click();
  await searchAddress(page, address);
  await getDestinationRow(page, address).click();
  await submitLabel(page, label);
  await expect(getDestinationRow(page, label)).toBeVisible();
}

export async function swipeToDelete(page: Page, label: string): Promise<void> {
  const row = getDestinationRow(page, label);
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
