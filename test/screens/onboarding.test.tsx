import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { loadPreferences } from '@/features/preferences/repository';
import type { LocationAccess } from '@/services/types';
import {
  applyChange,
  createDevice,
  getMapProps,
  launchApp,
  pressControl,
  restartApp,
} from '@test/render-app';

async function launchFreshInstall(promptResult: LocationAccess = 'precise') {
  const device = await createDevice({ preferences: null });
  device.location.access = 'undetermined';
  device.location.promptResult = promptResult;
  await launchApp(device);
  return device;
}

async function swipeToCard(index: number) {
  const contentOffset = { x: index * Dimensions.get('window').width, y: 0 };
  await applyChange(() =>
    fireEvent.scroll(screen.getByTestId('intro-pager'), { nativeEvent: { contentOffset } }),
  );
}

async function selectVehicleSize(size: string) {
  await applyChange(() => fireEvent(screen.getByLabelText('Vehicle size'), 'valueChange', size));
}

async function advanceToVehicleStep() {
  await swipeToCard(2);
  await pressControl('Get started');
}

async function advanceToStrategyStep() {
  await advanceToVehicleStep();
  await selectVehicleSize('suv');
  await pressControl('Continue');
}

async function advanceToLocationStep() {
  await advanceToStrategyStep();
  await pressControl('Continue');
}

async function advanceToAlertsStep() {
  await advanceToLocationStep();
  await pressControl('Continue');
}

describe('the intro cards', () => {
  it.each([
    [0, 'See free spots, live'],
    [1, 'Drive to the spot itself'],
    [2, 'Signs always come first'],
  ])('expose only card %i after a swipe to it', async (index, title) => {
    await launchFreshInstall();

    await swipeToCard(index);

    expect(screen.getByRole('heading')).toHaveTextContent(title);
  });
});

describe('the questions', () => {
  it('require a vehicle size', async () => {
    await launchFreshInstall();

    await advanceToVehicleStep();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('require it again once the size is cleared', async () => {
    await launchFreshInstall();
    await advanceToVehicleStep();
    await selectVehicleSize('van');

    await selectVehicleSize('none');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('preselect Balanced', async () => {
    await launchFreshInstall();

    await advanceToStrategyStep();

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Balanced');
  });

  it('keep an answer when the driver goes back', async () => {
    await launchFreshInstall();
    await advanceToStrategyStep();

    await pressControl('Back');

    expect(screen.getByText('Like a Peugeot 5008 or Toyota RAV4')).toBeOnTheScreen();
  });
});

describe('the location step', () => {
  it('states the use of location before the system prompt', async () => {
    const device = await launchFreshInstall();

    await advanceToLocationStep();

    expect(screen.getByText('Used only while the app is open')).toBeOnTheScreen();
    expect(device.location.access).toBe('undetermined');
  });

  it.each([
    ['denied', 'Location is off'],
    ['blocked', 'Location is off for Créneau in Settings'],
    ['servicesOff', 'Location is off on this phone'],
    ['approximate', 'Your location is approximate'],
  ] as const)('explains the result %s', async (promptResult, explanation) => {
    await launchFreshInstall(promptResult);
    await advanceToLocationStep();

    await pressControl('Continue');

    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('opens Settings from "Enable location"', async () => {
    const device = await launchFreshInstall('blocked');
    await advanceToLocationStep();
    await pressControl('Continue');

    await pressControl('Enable location');

    expect(device.services.openSettings).toHaveBeenCalledTimes(1);
  });

  it('confirms access that was granted in Settings', async () => {
    const device = await launchFreshInstall('blocked');
    await advanceToLocationStep();
    await pressControl('Continue');
    await applyChange(() => device.setForeground(false));

    device.location.access = 'precise';
    await applyChange(() => device.setForeground(true));

    expect(screen.getByText('Location is on')).toBeOnTheScreen();
  });

  it('can be left without location', async () => {
    await launchFreshInstall('denied');
    await advanceToLocationStep();
    await pressControl('Continue');

    await pressControl('Continue without location');

    expect(screen.getByRole('button', { name: 'Open the map' })).toBeOnTheScreen();
  });
});

describe('the last step', () => {
  it('saves the answers with the defaults', async () => {
    const device = await launchFreshInstall();
    await advanceToStrategyStep();
    await pressControl('Closest', 'radio');
    await pressControl('Continue');
    await pressControl('Continue');

    await pressControl('Open the map');

    expect(await loadPreferences(device.database)).toMatchObject({
      vehicleSize: 'suv',
      strategy: 'closest',
      spotTypes: ['standard'],
      notificationsOn: false,
      analyticsOn: false,
    });
  });

  it('saves alerts as on once they are permitted', async () => {
    const device = await launchFreshInstall();
    await advanceToAlertsStep();
    await pressControl('Nearby spot alerts', 'switch');

    await pressControl('Open the map');

    expect(await loadPreferences(device.database)).toMatchObject({ notificationsOn: true });
  });

  it('leaves alerts off, and says why, when notifications are denied', async () => {
    const device = await launchFreshInstall();
    device.notifier.isPermitted = false;
    await advanceToAlertsStep();

    await pressControl('Nearby spot alerts', 'switch');

    expect(screen.getByRole('switch')).not.toBeChecked();
    expect(screen.getByText('Notifications are off for Créneau')).toBeOnTheScreen();
  });

  it('works offline', async () => {
    const device = await launchFreshInstall();
    await applyChange(() => device.setOnline(false));
    await advanceToAlertsStep();

    await pressControl('Open the map');

    expect(getMapProps().driver).not.toBeNull();
  });

  it('reports a failed save and can be retried', async () => {
    const device = await launchFreshInstall();
    await advanceToAlertsStep();
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
    await pressControl('Open the map');
    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();

    await pressControl('Open the map');

    expect(await loadPreferences(device.database)).toMatchObject({ vehicleSize: 'suv' });
  });
});

describe('a restart', () => {
  it('finds nothing saved if onboarding was not finished', async () => {
    const device = await launchFreshInstall();
    await advanceToAlertsStep();

    await restartApp(device);

    expect(screen.getByRole('heading')).toHaveTextContent('See free spots, live');
    expect(await device.connection.execute('SELECT * FROM preferences', [])).toEqual([]);
  });

  it('opens on the map once onboarding is finished', async () => {
    const device = await launchFreshInstall();
    await advanceToAlertsStep();
    await pressControl('Open the map');

    await restartApp(device);

    expect(screen.getByTestId('map')).toBeOnTheScreen();
  });
});
