import { expect, type Page } from '@playwright/test';

import { getDistanceMeters, type LatLng } from '@/lib/geometry';

import type { SpotRecord } from '../../dev/feed-server/snapshot';
import type { AppDriver } from '../support/app-driver';
import type { FeedDriver } from '../support/feed-driver';

export const TAKEN_PROMPT = 'Spot just taken — go to alternative?';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Taps "Go" on the map, and waits for Guidance to open. */
export async function startGuidance(page: Page): Promise<void> {
  await getButton(page, 'Go').click();
  await expect(getButton(page, 'Alternative')).toBeVisible();
}

export async function getTargetSpotId(app: AppDriver): Promise<string | undefined> {
  const { pins } = await app.getMapContent();
  return pins.find((pin) => pin.image === 'spot')?.id;
}

/** Waits until the route on the map ends beside the target's pin. */
export async function waitForRouteToTarget(app: AppDriver): Promise<void> {
  const getGapMeters = async () => {
    const { pins, route } = await app.getMapContent();
    const pin = pins.find(({ image }) => image === 'spot');
    const end = route?.at(-1);
    return pin && end ? getDistanceMeters(pin.position, { lat: end[0], lng: end[1] }) : Infinity;
  };
  // Half the width of a boulevard.
  await expect.poll(getGapMeters).toBeLessThan(20);
}

/** Returns `spot` as a free, standard spot that fits any vehicle. */
export function toFreeSpot(spot: SpotRecord, overrides: Partial<SpotRecord> = {}): SpotRecord {
  return { ...spot, status: 'free', type: 'standard', maxVehicleSize: 'van', ...overrides };
}

/** Returns open spots on `count` different segments, 300 m or more from `origin`, nearest first. */
function findDistantSpots(spots: SpotRecord[], origin: LatLng, count: number): SpotRecord[] {
  return [...new Map(spots.map((spot) => [spot.segmentId, spot])).values()]
    .filter((spot) => getDistanceMeters(origin, spot) >= 300)
    .sort((first, second) => getDistanceMeters(origin, first) - getDistanceMeters(origin, second))
    .slice(0, count)
    .map((spot) => toFreeSpot(spot));
}

/** Starts guidance in a feed whose only spots are `spotCount` free ones, each a real drive away. */
export async function startDistantGuidance(
  { page, app, feed }: { page: Page; app: AppDriver; feed: FeedDriver },
  spotCount: number,
): Promise<SpotRecord[]> {
  await app.launch();
  const { car } = await app.getDevice();
  const spots = findDistantSpots(feed.snapshot.spots, car!, spotCount);
  await feed.setSpots(spots);
  await app.open();
  await startGuidance(page);
  return spots;
}
