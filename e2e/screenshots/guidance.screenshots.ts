import type { Page } from '@playwright/test';

import type { RelativeSide } from '@/api/types';
import { movePosition } from '@/lib/geometry';

import {
  getButton,
  getTargetSpotId,
  startDistantGuidance,
  startGuidance,
  TAKEN_PROMPT,
  toFreeSpot,
  waitForRouteToTarget,
} from '../guidance/guidance-screen';
import { createTripPlanner, getTrueSide } from '../guidance/trips';
import { expect, test } from '../support/fixtures';

const TOAST_TEXT = 'Spot just taken';

/** Leaves route requests pending for as long as the screenshots take. */
async function suspendRoutes(page: Page) {
  await page.route('**/route?*', () => undefined);
  await page.addInitScript(() => (AbortSignal.timeout = () => new AbortController().signal));
  await page.evaluate(() => (AbortSignal.timeout = () => new AbortController().signal));
}

async function findSpotOnSide(apiUrl: string, side: RelativeSide) {
  const planner = await createTripPlanner(apiUrl);
  const origin = planner.targets[Math.floor(planner.targets.length / 2)]!.spot;
  for (const target of planner.targets) {
    const trip = await planner.planTrip(origin, target);
    const { distanceMeters } = trip.route;
    if (getTrueSide(trip) === side && distanceMeters > 300 && distanceMeters < 600) return trip;
  }
  throw new Error(`No spot within a short drive is on the ${side}`);
}

test('guidance: on the way', async ({ page, app, feed, consoleMonitor, saveScreenshots }) => {
  consoleMonitor.allow(/ERR_INTERNET_DISCONNECTED|Failed to fetch/);
  await startDistantGuidance({ page, app, feed }, 1);
  await app.driveRoute({ maxDistanceMeters: 40 });
  await saveScreenshots('guidance-routing');

  const { car } = await app.getDevice();
  await app.moveCar({ ...car!, accuracyMeters: 65 });
  await expect(page.getByText('Weak GPS signal')).toBeVisible();
  await saveScreenshots('guidance-weak-gps');
  await app.moveCar(car!);

  await app.setDevice({ isOnline: false });
  await expect(page.getByText('Offline — availability not live').last()).toBeVisible();
  await saveScreenshots('guidance-offline');
  await app.setDevice({ isOnline: true });

  await app.driveRoute({ stopBeforeEndMeters: 110 });
  await expect(getButton(page, 'I parked')).toBeVisible();
  await saveScreenshots('guidance-arriving');

  await app.setDevice({ locationAccess: 'blocked' });
  await expect(page.getByText('Guidance is paused', { exact: false })).toBeVisible();
  await saveScreenshots('guidance-location-off');
});

test('guidance: computing', async ({ page, app, feed, saveScreenshots }) => {
  await suspendRoutes(page);
  await startDistantGuidance({ page, app, feed }, 1);
  await expect(page.getByText('Finding the best route…')).toBeVisible();
  await saveScreenshots('guidance-computing');
});

test('guidance: rerouting', async ({ page, app, feed, saveScreenshots }) => {
  await startDistantGuidance({ page, app, feed }, 1);
  await waitForRouteToTarget(app);
  await suspendRoutes(page);
  const { car } = await app.getDevice();
  const headingDegrees = (car!.headingDegrees! + 180) % 360;
  await app.moveCar({
    ...movePosition(car!, 45, headingDegrees),
    headingDegrees,
    speedMetersPerSecond: 6,
  });
  await expect(page.getByText('Rerouting…')).toBeVisible();
  await saveScreenshots('guidance-rerouting');
});

test('guidance: no route', async ({ page, app, feed, consoleMonitor, saveScreenshots }) => {
  consoleMonitor.allow(/status of 500/);
  await page.route('**/route?*', (route) =>
    route.fulfill({ status: 500, json: {}, headers: { 'access-control-allow-origin': '*' } }),
  );
  const [spot] = await startDistantGuidance({ page, app, feed }, 1);
  await expect(page.getByText('In a straight line')).toBeVisible();
  await saveScreenshots('guidance-straight-line');

  await app.moveCar(movePosition(spot!, 30, 200));
  await expect(page.getByText(/-numbered side/)).toBeVisible();
  await saveScreenshots('arrival-number-side');
});

test('guidance: spot taken', async ({ page, app, feed, saveScreenshots }) => {
  await startDistantGuidance({ page, app, feed }, 1);
  await feed.setSpotStatus((await getTargetSpotId(app))!, 'taken');
  await expect(page.getByText(TAKEN_PROMPT)).toBeVisible();
  await expect(page.getByText(TOAST_TEXT, { exact: true })).toBeHidden();
  await saveScreenshots('guidance-spot-taken');

  await getButton(page, 'Go to alternative').click();
  await expect(getButton(page, 'Preferences')).toBeVisible();
  await saveScreenshots('guidance-no-alternative');

  await app.restart();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await saveScreenshots('guidance-resume');
});

test('guidance: arrival on the right', async ({ page, app, feed, stack, saveScreenshots }) => {
  const { origin, target } = await findSpotOnSide(stack.api.url, 'right');
  await feed.setSpots([toFreeSpot(target.spot)]);
  await app.open();
  await app.moveCar({ lat: origin.lat, lng: origin.lng });
  await startGuidance(page);
  await app.driveRoute({ stopBeforeEndMeters: 35 });
  await expect(page.getByText('Spot on your RIGHT side')).toBeVisible();
  await saveScreenshots('arrival-right');

  await feed.setSpotStatus(target.spot.id, 'taken');
  await expect(page.getByText(TAKEN_PROMPT)).toBeVisible();
  await expect(page.getByText(TOAST_TEXT, { exact: true })).toBeHidden();
  await saveScreenshots('arrival-taken-prompt');
  await getButton(page, 'Keep going').click();
  await saveScreenshots('arrival-taken');

  await getButton(page, 'I parked').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await saveScreenshots('summary');
});

test('guidance: reserved spot on the left', async ({ page, app, feed, stack, saveScreenshots }) => {
  const { origin, target } = await findSpotOnSide(stack.api.url, 'left');
  await feed.setSpots(
    feed.snapshot.spots.map((spot) =>
      spot.id === target.spot.id
        ? toFreeSpot(spot, { type: 'evCharging' })
        : { ...spot, status: 'taken' },
    ),
  );
  await app.open();
  await app.moveCar({ lat: origin.lat, lng: origin.lng });
  await page.getByRole('checkbox', { name: 'EV charging' }).click();
  await page.getByRole('button', { name: /^Where/ }).click();
  await page.getByRole('searchbox').fill(`12 ${target.segment.streetName}`);
  await page
    .getByRole('button', { name: /^\d+ .*750/ })
    .first()
    .click();
  await startGuidance(page);
  await app.driveRoute({ stopBeforeEndMeters: 20 });
  await expect(page.getByText('Spot on your LEFT side')).toBeVisible();
  await saveScreenshots('arrival-left');

  await getButton(page, 'I parked').click();
  await expect(page.getByText(/min walk ·/)).toBeVisible();
  await saveScreenshots('summary-destination');
});
