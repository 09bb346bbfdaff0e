import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { FullFeed } from '@/api/types';
import { App } from '@/app';
import type { Preferences } from '@/features/preferences/lib/preferences';
import { saveOnboarding } from '@/features/preferences/repository';
import type { MapViewProps } from '@/services/types';

import { buildFullFeed, buildPreferences, NOW_MS } from './builders';
import { FakeDevice } from './fakes/fake-device';
import { createMigratedDatabase } from './fakes/sql-connection';
import { resetStores } from './stores';

/** React renders only when an `act` scope ends, so time advances in steps of at most this. */
const TIME_STEP_MS = 1000;
/** Enough render passes for the longest chain: start-up, location, feed, distances. */
const SETTLE_PASS_COUNT = 8;

interface DeviceOptions {
  /** Null is a fresh install, which opens on onboarding. */
  preferences?: Partial<Preferences> | null;
  feed?: Partial<FullFeed>;
}

/** Switches to fake timers at `NOW` and prepares a device, to be arranged before `launchApp`. */
export async function createDevice({ preferences = {}, feed }: DeviceOptions = {}) {
  jest.useFakeTimers({ now: NOW_MS, doNotFake: ['queueMicrotask', 'nextTick'] });
  const { connection, database } = await createMigratedDatabase();
  if (preferences) await saveOnboarding(database, buildPreferences(preferences));

  const device = new FakeDevice(connection);
  device.server.feed = buildFullFeed(feed);
  return Object.assign(device, { database });
}

/** Runs everything that is due now: requests, database work and the renders they cause. */
async function flushUpdates() {
  for (let pass = 0; pass < SETTLE_PASS_COUNT; pass += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

export async function advanceTime(durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(TIME_STEP_MS, durationMs - elapsedMs)));
  }
  await flushUpdates();
}

/** Applies a change to the device, such as a new position, and lets the app react to it. */
export async function applyChange(change: () => void) {
  await act(async () => change());
  await flushUpdates();
}

export async function launchApp(device: FakeDevice) {
  render(<App services={device.services} />);
  await flushUpdates();
}

export async function renderApp(options?: DeviceOptions) {
  const device = await createDevice(options);
  await launchApp(device);
  return device;
}

/** Quits and launches again with the same storage. */
export async function restartApp(device: FakeDevice) {
  screen.unmount();
  resetStores();
  await launchApp(device);
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await applyChange(() => fireEvent.press(screen.getByRole(role, { name })));
}

/** Returns the props of the map on the visible screen. */
export function getMapProps(): MapViewProps {
  return screen.getByTestId('map').props.mapProps;
}
