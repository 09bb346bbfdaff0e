import { expect, test } from './support/fixtures';
import { answerQuestions } from './support/onboarding';

test('acceptance 1: a fresh install ends on the map with SUV, Balanced and no alerts', async ({
  page,
  app,
}) => {
  await app.open({ vehicleSize: 'suv', strategy: 'balanced' });

  const { car, locationAccess } = await app.getDevice();
  expect(locationAccess).toBe('precise');
  await expect
    .poll(() => app.getMapContent())
    .toMatchObject({
      driver: { lat: car!.lat, lng: car!.lng },
      coverage: expect.arrayContaining([expect.any(Array)]),
    });

  await app.restart();
  await page.getByRole('tab', { name: 'Preferences' }).click();
  await expect(page.getByRole('combobox', { name: 'Vehicle size' })).toHaveValue('suv');
  await expect(page.getByRole('radio', { name: 'Balanced' })).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Nearby spot alerts' })).not.toBeChecked();
});

test('quitting onboarding halfway starts it again', async ({ page, app }) => {
  await app.launch();
  await answerQuestions(page);

  await app.restart();

  await expect(page.getByRole('heading', { name: 'See free spots, live' })).toBeVisible();
});

test('scrolling sideways shows the next card', async ({ page, app }) => {
  await app.launch();
  await page.getByRole('heading', { name: 'See free spots, live' }).hover();

  await page.mouse.wheel(page.viewportSize()!.width, 0);

  await expect(page.getByRole('img', { name: 'Page 2 of 3' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Drive to the spot itself' })).toBeInViewport();
});
