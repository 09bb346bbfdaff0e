import { fireEvent, screen } from '@testing-library/react-native';

import type { Preferences } from '@/features/preferences/lib/preferences';
import { loadPreferences } from '@/features/preferences/repository';
import { buildPosition, buildSpot } from '@test/builders';
import type { FakeDevice } from '@test/fakes/fake-device';
import {
  applyChange,
  createDevice,
  getMapProps,
  launchApp,
  pressControl,
  renderApp,
} from '@test/render-app';

const ALERTS_LABEL = 'Nearby spot alerts';
const DENIED_EXPLANATION = 'Notifications are off for Créneau';

async function openPreferences(preferences: Partial<Preferences> = {}) {
  const device = await renderApp({ preferences });
  await pressControl('Preferences');
  return device;
}

async function setPermissionInBackground(device: FakeDevice, isPermitted: boolean) {
  await applyChange(() => device.setForeground(false));
  device.notifier.isPermitted = isPermitted;
  await applyChange(() => device.setForeground(true));
}

describe('a change', () => {
  it.each([
    ['EV charging', 'checkbox', { spotTypes: ['standard', 'evCharging'] }],
    ['Maximize my chances', 'radio', { strategy: 'maxChances' }],
    [ALERTS_LABEL, 'switch', { notificationsOn: true }],
    ['Voice guidance', 'switch', { voiceOn: false }],
    ['Dark', 'radio', { appearance: 'dark' }],
    ['Français', 'radio', { language: 'fr' }],
  ])('to "%s" is saved at once', async (name, role, expectedPreferences) => {
    const device = await openPreferences();

    await pressControl(name, role);

    expect(await loadPreferences(device.database)).toMatchObject(expectedPreferences);
  });

  it('of vehicle size removes a spot that is too small from the map', async () => {
    await renderApp({
      preferences: { vehicleSize: 'compact' },
      feed: { spots: [buildSpot({ maxVehicleSize: 'compact' })] },
    });
    expect(getMapProps().pins).toHaveLength(1);
    await pressControl('Preferences');

    await applyChange(() => fireEvent(screen.getByLabelText('Vehicle size'), 'valueChange', 'van'));
    await pressControl('Map');

    expect(getMapProps().pins).toEqual([]);
  });

  it('of language translates the page', async () => {
    await openPreferences();

    await pressControl('Français', 'radio');

    expect(screen.getByRole('heading', { name: 'Préférences' })).toBeOnTheScreen();
  });

  it('of appearance reaches the native controls', async () => {
    const device = await openPreferences();

    await pressControl('Dark', 'radio');

    expect(device.services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
  });
});

it('keeps the last spot type and says why', async () => {
  await openPreferences({ spotTypes: ['standard'] });

  await pressControl('Standard', 'checkbox');

  expect(screen.getByRole('checkbox', { name: 'Standard' })).toBeChecked();
  expect(screen.getByText(/Keep at least one spot type/)).toBeOnTheScreen();
});

it('shows the units as a value, not a control', async () => {
  await openPreferences();

  expect(screen.getByText('Metric (m, km)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Units|Metric/ })).toBeNull();
});

describe('the back button', () => {
  it('is absent from the tab', async () => {
    await openPreferences();

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });

  it('returns to a running guidance session', async () => {
    await renderApp({ feed: { spots: [buildSpot(buildPosition(400))] } });
    await pressControl('Go');
    await pressControl('Alternative');
    await pressControl('Preferences');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Alternative' })).toBeOnTheScreen();
  });
});

describe('alerts', () => {
  it('stay off, with an explanation, when the prompt is refused', async () => {
    const device = await openPreferences();
    device.notifier.isPermitted = false;

    await pressControl(ALERTS_LABEL, 'switch');

    expect(screen.getByRole('switch', { name: ALERTS_LABEL })).not.toBeChecked();
    expect(screen.getByText(DENIED_EXPLANATION)).toBeOnTheScreen();
  });

  it('turn off, with an explanation, when the permission is revoked in Settings', async () => {
    const device = await openPreferences({ notificationsOn: true });

    await setPermissionInBackground(device, false);

    expect(await loadPreferences(device.database)).toMatchObject({ notificationsOn: false });
    expect(screen.getByText(DENIED_EXPLANATION)).toBeOnTheScreen();
  });

  it('turn off, with an explanation, when it was revoked before launch', async () => {
    const device = await createDevice({ preferences: { notificationsOn: true } });
    device.notifier.isPermitted = false;
    await launchApp(device);

    await pressControl('Preferences');

    expect(screen.getByRole('switch', { name: ALERTS_LABEL })).not.toBeChecked();
    expect(screen.getByText(DENIED_EXPLANATION)).toBeOnTheScreen();
  });

  it('offer Settings from the explanation', async () => {
    const device = await openPreferences({ notificationsOn: true });
    await setPermissionInBackground(device, false);

    await pressControl('Open Settings');

    expect(device.services.openSettings).toHaveBeenCalledTimes(1);
  });

  it('lose the explanation once the permission is granted in Settings', async () => {
    const device = await openPreferences({ notificationsOn: true });
    await setPermissionInBackground(device, false);

    await setPermissionInBackground(device, true);

    expect(screen.queryByText(DENIED_EXPLANATION)).toBeNull();
  });

  it('need no explanation when the driver never asked for them', async () => {
    const device = await openPreferences({ notificationsOn: false });

    await setPermissionInBackground(device, false);

    expect(screen.queryByText(DENIED_EXPLANATION)).toBeNull();
  });
});
