import { screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { guidanceSessions } from '@/db/schema';
import { useGuidanceStore } from '@/features/guidance/store';
import { useTripStore } from '@/features/map/store';
import { buildPosition, buildSegment, buildSpot, NOW_MS } from '@test/builders';
import { advanceTime, applyChange, pressControl, restartApp } from '@test/render-app';
import {
  getTargetSpotId,
  moveNorth,
  queryButton,
  renderGuidance,
  THREE_SPOTS,
} from '@test/render-guidance';

const DESTINATION = { label: '12 Rue Nollet', address: '12 Rue Nollet', ...buildPosition(350, 0) };

type Device = Awaited<ReturnType<typeof renderGuidance>>;

function listStoredSessions({ database }: Device) {
  return database.transact((transaction) => transaction.select().from(guidanceSessions).all());
}

async function parkAtTarget(device: Device) {
  await moveNorth(device, 295);
  await pressControl('I parked');
}

function renderGuidanceToDestination() {
  return renderGuidance({}, () => useTripStore.setState({ destination: DESTINATION }));
}

describe('the summary', () => {
  it('gives the street, side, duration and reminder', async () => {
    const device = await renderGuidance();
    jest.setSystemTime(NOW_MS + 4 * 60_000);

    await parkAtTarget(device);

    for (const text of ['Rue Nollet', 'Even-numbered side', '4 min', /pay at the meter/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
    expect(screen.queryByText(/walk/)).toBeNull();
  });

  it('gives the walk to the destination', async () => {
    const device = await renderGuidanceToDestination();
    device.server.distances = { 'spot-1': 225 };

    await parkAtTarget(device);

    expect(screen.getByText('12 Rue Nollet')).toBeOnTheScreen();
    expect(screen.getByText('3 min walk · 230 m')).toBeOnTheScreen();
  });

  it('gives the straight-line walk offline', async () => {
    const device = await renderGuidanceToDestination();
    await applyChange(() => device.setOnline(false));

    await parkAtTarget(device);

    expect(screen.getByText('1 min walk · 50 m')).toBeOnTheScreen();
  });

  it('names the street of a gap found on the way, and no side', async () => {
    const device = await renderGuidance({
      feed: {
        segments: [buildSegment(), buildSegment({ id: 'segment-2', streetName: 'Rue Truffaut' })],
        spots: [
          buildSpot(),
          buildSpot({
            id: 'gap',
            segmentId: 'segment-2',
            status: 'taken',
            ...buildPosition(180, 4),
          }),
        ],
      },
    });
    await moveNorth(device, 180);

    await pressControl('I parked');

    expect(screen.getByText('Rue Truffaut')).toBeOnTheScreen();
    expect(screen.queryByText(/numbered side/)).toBeNull();
  });

  it('returns to the map and keeps nothing of the trip', async () => {
    const device = await renderGuidanceToDestination();
    await parkAtTarget(device);

    await pressControl('Done');

    expect(queryButton('Go')).toBeOnTheScreen();
    expect(useGuidanceStore.getState()).toEqual({ session: null, summary: null });
    expect(useTripStore.getState().destination).toBeNull();
    expect(await listStoredSessions(device)).toEqual([]);
  });
});

describe('"Cancel"', () => {
  it('returns to the map and deletes the session', async () => {
    const device = await renderGuidance();

    await pressControl('Cancel');

    expect(queryButton('Go')).toBeOnTheScreen();
    expect(await listStoredSessions(device)).toEqual([]);
  });

  it('lets the screen sleep again', async () => {
    const device = await renderGuidance();
    expect(device.isScreenAwake).toBe(true);

    await pressControl('Cancel');

    expect(device.isScreenAwake).toBe(false);
  });

  it('stops polling the target', async () => {
    const { server } = await renderGuidance();

    await pressControl('Cancel');
    const pollCount = server.getRequests('spots').length;
    await advanceTime(15_000);

    expect(server.getRequests('spots')).toHaveLength(pollCount);
  });
});

describe("Android's back button", () => {
  async function pressBackInGuidance() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderGuidance();
    await applyChange(() => addListener.mock.calls.at(-1)![1]());
  }

  afterEach(() => jest.restoreAllMocks());

  it('asks first, and guidance can go on', async () => {
    await pressBackInGuidance();

    await pressControl('Keep going');

    expect(queryButton('Alternative')).toBeOnTheScreen();
  });

  it('ends guidance once confirmed', async () => {
    await pressBackInGuidance();

    await pressControl('End guidance');

    expect(queryButton('Go')).toBeOnTheScreen();
  });
});

describe('after a restart', () => {
  it('the stored session holds no position of the driver', async () => {
    const device = await renderGuidance();

    await moveNorth(device, 200);

    expect(await listStoredSessions(device)).toEqual([
      {
        id: expect.any(String),
        destination: null,
        targetSpotId: 'spot-1',
        excludedSpotIds: [],
        state: 'arriving',
        startedAt: expect.any(Date),
      },
    ]);
  });

  it('a recent session resumes with its exclusions', async () => {
    const device = await renderGuidance({ feed: { spots: THREE_SPOTS } });
    await pressControl('Alternative');

    await restartApp(device);
    await pressControl('Resume');
    expect(getTargetSpotId()).toBe('spot-2');
    await pressControl('Alternative');

    expect(getTargetSpotId()).toBe('spot-3');
  });

  it('a declined session is deleted', async () => {
    const device = await renderGuidance();

    await restartApp(device);
    await pressControl('No thanks');

    expect(await listStoredSessions(device)).toEqual([]);
  });

  it('an old session is deleted without a prompt', async () => {
    const device = await renderGuidance();
    jest.setSystemTime(NOW_MS + 61 * 60_000);

    await restartApp(device);

    expect(queryButton('Resume')).toBeNull();
    expect(await listStoredSessions(device)).toEqual([]);
  });

  it('a session to a spot that no longer exists is deleted without a prompt', async () => {
    const device = await renderGuidance({ feed: { spots: THREE_SPOTS } });
    device.server.feed.spots = THREE_SPOTS.slice(1);

    await restartApp(device);

    expect(queryButton('Resume')).toBeNull();
    expect(await listStoredSessions(device)).toEqual([]);
  });
});

describe('analytics', () => {
  const listEventNames = ({ server }: Device) =>
    server
      .getRequests('analytics')
      .flatMap(({ body }) => body.events.map(({ eventName }) => eventName))
      .filter((name) => name !== 'appOpened');

  it('names each step of a trip', async () => {
    const device = await renderGuidance({
      preferences: { analyticsOn: true },
      feed: { spots: THREE_SPOTS },
    });

    device.server.updateSpot('spot-1', { status: 'taken' });
    await advanceTime(5_000);
    await pressControl('Go to alternative');
    await parkAtTarget(device);

    expect(listEventNames(device)).toEqual([
      'guidanceStarted',
      'targetTaken',
      'alternativeRequested',
      'guidanceParked',
    ]);
  });

  it('names a cancellation', async () => {
    const device = await renderGuidance({ preferences: { analyticsOn: true } });

    await pressControl('Cancel');

    expect(listEventNames(device)).toEqual(['guidanceStarted', 'guidanceCancelled']);
  });
});
