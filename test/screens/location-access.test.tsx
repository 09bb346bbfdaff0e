import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  applyChange,
  createDevice,
  getMapProps,
  launchApp,
  pressControl,
  renderApp,
} from '@test/render-app';

async function renderWithAccess(access) {
  const device = await createDevice();
  device.location.access = access;
  await launchApp(device);
  return device;
}

async function changeAccessInSettings(device, access) {
  await applyChange(() => device.setForeground(false));
  device.location.access = access;
  await applyChange(() => device.setForeground(true));
}

describe.each([
  ['denied', 'Créneau can’t see where you are'],
  ['blocked', 'Créneau can’t see where you are'],
  ['approximate', 'Your location is only approximate'],
  ['servicesOff', 'Location is off on this phone'],
])('with location %s', (access, expectedTitle) => {
  it('explains why there is no guidance', async () => {
    await renderWithAccess(access);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Go' })).toBeNull();
  });

  it('opens Settings from "Enable location"', async () => {
    const { services } = await renderWithAccess(access);

    await pressControl('Enable location');

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('location access', () => {
  it('is requested by "Enable location" if the prompt was never answered', async () => {
    await renderWithAccess('undetermined');

    await pressControl('Enable location');

    expect(screen.getByRole('button', { name: 'Go' })).toBeEnabled();
  });

  it('is picked up when granted in Settings', async () => {
    const device = await renderWithAccess('blocked');

    await changeAccessInSettings(device, 'precise');

    expect(screen.getByRole('button', { name: 'Go' })).toBeEnabled();
  });

  it('removes the driver from the map when revoked in Settings', async () => {
    const device = await renderApp();

    await changeAccessInSettings(device, 'blocked');

    expect(getMapProps().driver).toBeNull();
  });

  it('is noticed when location is switched off without leaving the app', async () => {
    const { location } = await renderApp();

    location.access = 'servicesOff';
    await advanceTime(5_000);

    expect(screen.getByText('Location is off on this phone')).toBeOnTheScreen();
  });

  it('is not used in the background', async () => {
    const device = await renderApp();

    await applyChange(() => device.setForeground(false));

    expect(device.location.isWatching).toBe(false);
  });

  it('shows that it is waiting for the first fix', async () => {
    const device = await createDevice();
    device.location.fix = null;

    await launchApp(device);

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
  });
});
