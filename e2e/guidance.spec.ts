import type { Page } from '@playwright/test';

import { getFinalBearingDegrees } from '@/features/guidance/lib/arrival-side';
import { getAngleDifferenceDegrees, movePosition } from '@/lib/geometry';

import {
  getButton,
  getTargetSpotId,
  startDistantGuidance,
  startGuidance,
  TAKEN_PROMPT,
  toFreeSpot,
  waitForRouteToTarget,
} from './guidance/guidance-screen';
import { createTripPlanner, type Trip } from './guidance/trips';
import { expect, test } from './support/fixtures';

/** Finds a 40 m drive north to a spot on the even side, east of the street. */
async function findNorthboundTrip(apiUrl: string): Promise<Trip> {
  const planner = await createTripPlanner(apiUrl);
  for (const target of planner.targets.filter(({ spot }) => spot.side === 'even')) {
    const trip = await planner.planTrip(movePosition(target.spot, 40, 180), target);
    const { polyline, distanceMeters } = trip.route;
    const isNorthbound = getAngleDifferenceDegrees(getFinalBearingDegrees(polyline) ?? 180, 0) < 20;
    const isEastOfStreet = target.spot.lng > polyline.at(-1)![1];
    if (isNorthbound && isEastOfStreet && Math.abs(distanceMeters - 40) < 3) return trip;
  }
  throw new Error('The dataset has no northbound street with an even spot on its east side');
}

function listStoredTargetIds(page: Page): Promise<unknown[]> {
  return page.evaluate(async () => {
    const { execute } = await window.preview.openDatabase();
    return (await execute('SELECT target_spot_id FROM guidance_sessions', [])).flat();
  });
}

test('a driver goes from "Go" to "I parked"', { tag: '@real-data' }, async ({ page, app }) => {
  await app.open();
  await startGuidance(page);

  await app.driveRoute({ stopBeforeEndMeters: 10 });
  await expect(
    page.getByRole('heading', { name: /^Spot on your (LEFT|RIGHT) side$/ }),
  ).toBeVisible();
  await getButton(page, 'I parked').click();
  await expect(page.getByRole('heading', { name: 'You’re parked' })).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getButton(page, 'Go')).toBeVisible();
  expect((await app.getDevice()).keepAwakeCount).toBe(0);
});

test(
  'a drive across the neighbourhood is spoken from its first turn to the side of the spot',
  { tag: '@real-data' },
  async ({ page, app, feed }) => {
    await startDistantGuidance({ page, app, feed }, 1);

    await app.driveRoute({ stopBeforeEndMeters: 5 });

    const title = await page.getByRole('heading', { name: /^Spot on your/ }).innerText();
    const side = title.includes('LEFT') ? 'left' : 'right';
    const texts = (await app.getDevice()).utterances.map(({ text }) => text);
    expect(texts).toContainEqual(expect.stringMatching(/turn (left|right) onto/i));
    expect(texts.at(-1)).toBe(`Your spot is on the ${side}`);
  },
);

test('acceptance 5: a taken spot prompts for an alternative and never returns', async ({
  page,
  app,
  feed,
}) => {
  await startDistantGuidance({ page, app, feed }, 2);
  const firstSpotId = (await getTargetSpotId(app))!;

  await feed.setSpotStatus(firstSpotId, 'taken', { isAwaited: false });
  await expect(page.getByRole('heading', { name: TAKEN_PROMPT })).toBeVisible({ timeout: 15_000 });
  await getButton(page, 'Go to alternative').click();
  await expect.poll(() => getTargetSpotId(app)).not.toBe(firstSpotId);
  await waitForRouteToTarget(app);

  // The first spot is free again and is the only other one, yet it is not offered.
  await feed.setSpotStatus(firstSpotId, 'free');
  await (await page.waitForResponse('**/feed*')).finished();
  await getButton(page, 'Alternative').click();
  await expect(page.getByText('No fitting spot nearby — widen filters or try later')).toBeVisible();
  expect(await getTargetSpotId(app)).not.toBe(firstSpotId);
});

// benchmarks/guidance-latency.ts times this tap, and fails above its target.
test('acceptance 6: one tap on "Alternative" gives a new target and its route', async ({
  page,
  app,
  feed,
}) => {
  await startDistantGuidance({ page, app, feed }, 2);
  await waitForRouteToTarget(app);
  const firstSpotId = await getTargetSpotId(app);

  await getButton(page, 'Alternative').click();

  await expect.poll(() => getTargetSpotId(app)).not.toBe(firstSpotId);
  await waitForRouteToTarget(app);
});

test('acceptance 7: northbound, 40 m from an even spot on the east side, the card says RIGHT', async ({
  page,
  app,
  feed,
  stack,
}) => {
  const { origin, target } = await findNorthboundTrip(stack.api.url);
  await feed.setSpots([toFreeSpot(target.spot)]);
  await app.open();
  await startGuidance(page);

  await app.moveCar({ ...origin, headingDegrees: 0, speedMetersPerSecond: 4 });

  await expect(page.getByRole('heading', { name: 'Spot on your RIGHT side' })).toBeVisible();
});

test('an interrupted session resumes after a restart', async ({ page, app, feed }) => {
  await startDistantGuidance({ page, app, feed }, 2);
  await waitForRouteToTarget(app);
  const spotId = await getTargetSpotId(app);
  await expect.poll(() => listStoredTargetIds(page)).toEqual([spotId]);

  await app.restart();
  await getButton(page, 'Resume').click();

  await waitForRouteToTarget(app);
  expect(await getTargetSpotId(app)).toBe(spotId);
});
