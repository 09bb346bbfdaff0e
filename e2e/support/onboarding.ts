import { expect, type Page } from '@playwright/test';

import type { Preferences } from '@/features/preferences/lib/preferences';
import { onboarding } from '@/locales/en/onboarding';
import { preferences } from '@/locales/en/preferences';

export type OnboardingChoices = Partial<
  Pick<Preferences, 'vehicleSize' | 'strategy' | 'notificationsOn'>
>;

export async function pressContinue(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Continue/ }).click();
}

export async function showNextCard(page: Page, key: 'guidance' | 'signage'): Promise<void> {
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByRole('heading', { name: onboarding.intro[key].title })).toBeVisible();
}

/** From the first card to the location step. */
export async function answerQuestions(
  page: Page,
  { vehicleSize = 'compact', strategy = 'balanced' }: OnboardingChoices = {},
): Promise<void> {
  await showNextCard(page, 'guidance');
  await showNextCard(page, 'signage');
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('combobox', { name: 'Vehicle size' }).selectOption(vehicleSize);
  await pressContinue(page);
  await page.getByRole('radio', { name: preferences.strategy[strategy].name }).click();
  await pressContinue(page);
}

export async function completeOnboarding(page: Page, choices: OnboardingChoices): Promise<void> {
  await answerQuestions(page, choices);

  // Any answer but a precise location is explained in a banner, and takes a second press.
  await pressContinue(page);
  const alertsSwitch = page.getByRole('switch', { name: 'Nearby spot alerts' });
  await expect(alertsSwitch.or(page.getByRole('alert'))).toBeVisible();
  if (await alertsSwitch.isHidden()) await pressContinue(page);

  if (choices.notificationsOn) await alertsSwitch.click();
  await page.getByRole('button', { name: 'Open the map' }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
}
