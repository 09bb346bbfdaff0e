import { screen } from '@testing-library/react-native';

import type { FullFeed } from '@/api/types';
import { CHECK_INTERVAL_MS } from '@/features/alerts/hooks/use-proximity-alerts';
import { loadAlertLog, replaceAlertLog } from '@/features/alerts/repository';
import { POLL_INTERVAL_MS } from '@/features/feed/hooks/use-feed-polling';
import type { Preferences } from '@/features/preferences/lib/preferences';
import {
  buildFix,
  buildPosition,
  buildSegment,
  buildSpot,
  buildZone,
  NOW_MS,
} from '@test/builders';
import type { FakeDevice } from '@test/fakes/fake-device';
import {
  advanceTime,
  applyChange,
  createDevice,
  getMapProps,
  launchApp,
  pressControl,
  restartApp,
} from '@test/render-app';

const MINUTE_MS = 60_000;
/** The default zone's southern edge is 1,000 m south of the origin. */
const NEAR_ZONE = buildPosition(-1250);
const FAR_FROM_ZONE = buildPosition(-2000);

const TWO_ZONES: Partial<FullFeed> = {
  zones: [buildZone(), buildZone({ id: 'zone-2' })],
  segments: [
    buildSegment(),
    buildSegment({ id: 'segment-2', zoneId: 'zone-2', streetName: 'Rue Truffaut' }),
  ],
  spots: [buildSpot(), buildSpot({ id: 'spot-2', segmentId: 'segment-2', ...buildPosition(600) })],
};

function createAlertDevice(feed?: Partial<FullFeed>, preferences?: Partial<Preferences>) {
  return createDevice({ feed, preferences: { notificationsOn: true, ...preferences } });
}

async function launchFarAway(feed?: Partial<FullFeed>, preferences?: Partial<Preferences>) {
  const device = await createAlertDevice(feed, preferences);
  device.location.fix = buildFix(FAR_FROM_ZONE);
  await launchApp(device);
  return device;
}

async function moveDriver(device: FakeDevice, position = NEAR_ZONE) {
  await applyChange(() => device.location.moveTo(position));
  await advanceTime(CHECK_INTERVAL_MS);
}

/** Guidance starts before the first proximity check. */
async function launchIntoGuidance(feed?: Partial<FullFeed>) {
  const device = await createAlertDevice(feed);
  await launchApp(device);
  await pressControl('Go');
  await advanceTime(CHECK_INTERVAL_MS);
  return device;
}

function listShownSpotIds() {
  return getMapProps()
    .pins.filter(({ image }) => image === 'spot')
    .map(({ id }) => id);
}

describe('approaching a zone', () => {
  it('sends one notification that names the street', async () => {
    const device = await launchFarAway();

    await moveDriver(device);

    expect(device.notifier.notifications).toEqual([
      {
        zoneId: 'zone-1',
        title: 'A spot is free nearby',
        body: expect.stringContaining('Rue Nollet'),
      },
    ]);
  });

  it('sends one notification for several zones, and logs them all', async () => {
    const device = await launchFarAway(TWO_ZONES);

    await moveDriver(device);
    await advanceTime(CHECK_INTERVAL_MS);

    expect(device.notifier.notifications).toHaveLength(1);
    expect(await loadAlertLog(device.database)).toMatchObject([
      { zoneId: 'zone-1' },
      { zoneId: 'zone-2' },
    ]);
  });

  it('alerts a stationary driver when a spot becomes free', async () => {
    const device = await launchFarAway({ spots: [buildSpot({ status: 'taken' })] });
    await moveDriver(device);

    device.server.updateSpot('spot-1', { status: 'free' });
    await advanceTime(POLL_INTERVAL_MS);

    expect(device.notifier.notifications).toHaveLength(1);
  });

  it('counts the alert in analytics, without its zone', async () => {
    const device = await launchFarAway({}, { analyticsOn: true });

    await moveDriver(device);

    expect(device.server.getRequests('analytics').at(-1).body).toEqual({
      events: [{ eventName: 'alertShown' }],
    });
  });
});

describe('no notification is sent', () => {
  it('while alerts are off', async () => {
    const device = await launchFarAway({}, { notificationsOn: false });

    await moveDriver(device);

    expect(device.notifier.notifications).toEqual([]);
  });

  it.each<[string, (device: FakeDevice) => void]>([
    ['in the background', (device) => device.setForeground(false)],
    ['offline', (device) => device.setOnline(false)],
  ])('%s', async (_description, changeDevice) => {
    const device = await launchFarAway();
    await applyChange(() => changeDevice(device));

    await moveDriver(device);

    expect(device.notifier.notifications).toEqual([]);
  });

  it('after the permission was revoked in Settings', async () => {
    const device = await launchFarAway();
    await applyChange(() => device.setForeground(false));
    device.notifier.isPermitted = false;
    await applyChange(() => device.setForeground(true));

    await moveDriver(device);

    expect(device.notifier.notifications).toEqual([]);
  });

  it('once the source has been silent for two minutes', async () => {
    const device = await launchFarAway();
    device.server.isSourceAlive = false;
    await advanceTime(2 * MINUTE_MS + 1000);

    await moveDriver(device);

    expect(device.notifier.notifications).toEqual([]);
  });
});

describe('the cooldown', () => {
  /** Launches inside a zone whose cooldown ends after `remainingMs`. */
  async function launchInCooldown(remainingMs: number, preferences?: Partial<Preferences>) {
    const device = await createAlertDevice({}, preferences);
    const firedAt = new Date(NOW_MS + remainingMs - 10 * MINUTE_MS);
    await replaceAlertLog(device.database, [{ zoneId: 'zone-1', firedAt }]);
    await launchApp(device);
    return device;
  }

  it('holds when the driver leaves and returns', async () => {
    const device = await launchFarAway();
    await moveDriver(device);

    await moveDriver(device, FAR_FROM_ZONE);
    await moveDriver(device);

    expect(device.notifier.notifications).toHaveLength(1);
  });

  it('survives a restart', async () => {
    const device = await launchFarAway();
    await moveDriver(device);

    await restartApp(device);
    await moveDriver(device);

    expect(device.notifier.notifications).toHaveLength(1);
  });

  it('holds when the log cannot be written', async () => {
    const device = await launchFarAway();
    await device.connection.execute('PRAGMA query_only = ON', []);

    await moveDriver(device);
    await moveDriver(device);

    expect(device.notifier.notifications).toHaveLength(1);
  });

  it.each([
    [9_000, 0],
    [13_000, 1],
  ])('with 10 s left, gives after %i ms %i notification', async (elapsedMs, expectedCount) => {
    const device = await launchInCooldown(10_000);

    await advanceTime(elapsedMs);

    expect(device.notifier.notifications).toHaveLength(expectedCount);
  });

  it('deletes its row when it ends, also with alerts off', async () => {
    const device = await launchInCooldown(10_000, { notificationsOn: false });

    await advanceTime(10_000);

    expect(await loadAlertLog(device.database)).toEqual([]);
  });

  it('deletes at launch a row that expired while the app was closed', async () => {
    const device = await launchInCooldown(-MINUTE_MS, { notificationsOn: false });

    expect(await loadAlertLog(device.database)).toEqual([]);
  });

  it('deletes on return a row that expired while the app was suspended', async () => {
    const device = await launchInCooldown(MINUTE_MS, { notificationsOn: false });
    await applyChange(() => device.setForeground(false));
    jest.setSystemTime(NOW_MS + 2 * MINUTE_MS);

    await applyChange(() => device.setForeground(true));

    expect(await loadAlertLog(device.database)).toEqual([]);
  });
});

describe('during guidance', () => {
  it('alerts for another zone, but not for the targeted one', async () => {
    const device = await launchIntoGuidance(TWO_ZONES);

    expect(device.notifier.notifications).toMatchObject([{ zoneId: 'zone-2' }]);
    expect(await loadAlertLog(device.database)).toMatchObject([{ zoneId: 'zone-2' }]);
  });

  it('stays on the screen when an alert is tapped', async () => {
    const device = await launchIntoGuidance(TWO_ZONES);

    await applyChange(() => device.notifier.taps.emit('zone-2'));

    expect(screen.getByRole('button', { name: 'Alternative' })).toBeOnTheScreen();
  });
});

describe('tapping an alert', () => {
  it.each([
    ['another tab', 'Saved'],
    ['the search page', 'Where are you going?'],
  ])('shows its spot on the map, from %s', async (_description, controlName) => {
    const device = await launchFarAway();
    await moveDriver(device);
    await pressControl(controlName);

    await applyChange(() => device.notifier.taps.emit('zone-1'));

    expect(listShownSpotIds()).toEqual(['spot-1']);
  });

  it('shows another spot of the street if its own was taken since', async () => {
    const spots = [buildSpot(), buildSpot({ id: 'spot-2', ...buildPosition(600) })];
    const device = await launchFarAway({ spots });
    await moveDriver(device);
    device.server.updateSpot('spot-1', { status: 'taken' });
    await advanceTime(POLL_INTERVAL_MS);

    await applyChange(() => device.notifier.taps.emit('zone-1'));

    expect(listShownSpotIds()).toEqual(['spot-2']);
  });

  it("shows the zone's best spot if the alert is from an earlier launch", async () => {
    const device = await launchFarAway();
    await pressControl('Saved');

    await applyChange(() => device.notifier.taps.emit('zone-1'));

    expect(listShownSpotIds()).toEqual(['spot-1']);
  });
});
