import { screen } from '@testing-library/react-native';

import { buildPosition, buildSpot } from '@test/builders';
import type { FakeDevice } from '@test/fakes/fake-device';
import { buildDrive, type Point } from '@test/guidance-builders';
import {
  advanceTime,
  applyChange,
  createDevice,
  getMapProps,
  launchApp,
  pressControl,
} from '@test/render-app';

/** Three spots on the street north of the car; "Go" picks the first. */
export const THREE_SPOTS = [300, 400, 500].map((northMeters, index) =>
  buildSpot({ id: `spot-${index + 1}`, ...buildPosition(northMeters, 4) }),
);

/** Launches the app and taps "Go". `arrange` prepares the device first. */
export async function renderGuidance(
  options?: Parameters<typeof createDevice>[0],
  arrange?: (device: FakeDevice) => void,
) {
  const device = await createDevice(options);
  arrange?.(device);
  await launchApp(device);
  await pressControl('Go');
  return device;
}

/** Drives through `points` at one fix a second. */
export async function driveThrough(device: FakeDevice, ...points: Point[]) {
  for (const fix of buildDrive(points)) {
    await advanceTime(1000);
    await applyChange(() => device.location.moveTo(fix));
  }
}

/** Puts the car `northMeters` up the street, heading north, after a gap in fixes long enough to get there. */
export async function moveNorth(device: FakeDevice, northMeters: number) {
  await advanceTime(12_000);
  const motion = { headingDegrees: 0, speedMetersPerSecond: 5 };
  await applyChange(() => device.location.moveTo({ ...buildPosition(northMeters, 0), ...motion }));
}

export function getTargetSpotId() {
  return getMapProps().pins.find((pin) => pin.image === 'spot')?.id;
}

export function getSpokenTexts(device: FakeDevice): string[] {
  return jest.mocked(device.services.speech.speak).mock.calls.map(([text]) => text);
}

export function queryButton(name: string) {
  return screen.queryByRole('button', { name });
}
