import { expect, test } from '../support/fixtures';
import { answerQuestions, pressContinue, showNextCard } from '../support/onboarding';

test('intro cards', async ({ page, app, saveScreenshots }) => {
  await app.launch();
  await expect(page.getByRole('button', { name: 'Next' })).toBeVisible();
  await saveScreenshots('onboarding-live-map');
  await showNextCard(page, 'guidance');
  await saveScreenshots('onboarding-guidance');
  await showNextCard(page, 'signage');
  await saveScreenshots('onboarding-signage');
});

test('vehicle and strategy', async ({ page, app, saveScreenshots }) => {
  await app.launch();
  await showNextCard(page, 'guidance');
  await showNextCard(page, 'signage');
  await page.getByRole('button', { name: 'Get started' }).click();
  await saveScreenshots('onboarding-no-size');
  for (const size of ['cityCar', 'compact', 'sedan', 'suv', 'van']) {
    await page.getByRole('combobox').selectOption(size);
    await saveScreenshots(`onboarding-vehicle-${size}`);
  }
  await pressContinue(page);
  await saveScreenshots('onboarding-strategy');
  await page.getByRole('radio', { name: 'Maximize my chances' }).click();
  await saveScreenshots('onboarding-strategy-max-chances');
});

test('location granted', async ({ page, app, saveScreenshots }) => {
  await app.launch();
  await answerQuestions(page);
  await saveScreenshots('onboarding-location');
  await pressContinue(page);
  await expect(page.getByRole('switch')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshots('onboarding-location-granted');
});

for (const answer of ['denied', 'blocked', 'approximate', 'servicesOff'] as const) {
  test(`location ${answer}`, async ({ page, app, saveScreenshots }) => {
    await app.launch({ locationPromptAnswer: answer });
    await answerQuestions(page);
    await pressContinue(page);
    await expect(page.getByRole('alert')).toBeVisible();
    await saveScreenshots(`onboarding-location-${answer}`);
  });
}

test('alerts', async ({ page, app, saveScreenshots }) => {
  await app.launch({ notificationPromptAnswer: 'denied' });
  await answerQuestions(page);
  await pressContinue(page);
  await expect(page.getByRole('switch')).toBeVisible();
  await saveScreenshots('onboarding-alerts');
  await page.getByRole('switch').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshots('onboarding-alerts-denied');
});
