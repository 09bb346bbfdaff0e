import { screen } from '@testing-library/react-native';

import * as ranking from '@/features/spots/lib/ranking';
import { toLatLng } from '@/lib/geometry';
import { buildFix, buildPosition, buildSpot, buildSquare } from '@test/builders';
import {
  advanceTime,
  applyChange,
  createDevice,
  getMapProps,
  launchApp,
  pressControl,
  renderApp,
} from '@test/render-app';

const spots = [100, 200, 300, 400].map((meters) =>
  buildSpot({ id: `at${meters}`, ...buildPosition(meters) }),
);

const getPinIds = () => getMapProps().pins.map(({ id }) => id);

describe('suggestions', () => {
  it('pins the top three in rank order', async () => {
    await renderApp({ feed: { spots } });

    expect(getMapProps().pins).toMatchObject([
      { id: 'at100', image: 'rank1' },
      { id: 'at200', image: 'rank2' },
      { id: 'at300', image: 'rank3' },
    ]);
  });

  it('shows the type, route distance and probability', async () => {
    const device = await createDevice();
    device.server.distances = { 'spot-1': 640 };

    await launchApp(device);

    const name = 'Suggestion 1: Rue Nollet, Standard, 640 m, 80% chance of being free';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('uses the straight line when distances fail', async () => {
    const device = await createDevice();
    device.server.faults.distances = 500;

    await launchApp(device);

    expect(screen.getByText('Standard · 300 m')).toBeOnTheScreen();
  });

  it('drops a spot that was taken at the next poll', async () => {
    const { server } = await renderApp({ feed: { spots } });

    server.updateSpot('at100', { status: 'taken' });
    await advanceTime(16_000);

    expect(getPinIds()).toEqual(['at200', 'at300', 'at400']);
  });

  it("states a reserved spot's condition", async () => {
    await renderApp({
      preferences: { spotTypes: ['evCharging'] },
      feed: { spots: [buildSpot({ type: 'evCharging' })] },
    });

    expect(screen.getByText('Only while charging')).toBeOnTheScreen();
  });

  it('offers standard spots when no selected type exists nearby', async () => {
    await renderApp({ preferences: { spotTypes: ['carpool'] } });

    await pressControl('Include standard spots');

    expect(getPinIds()).toEqual(['spot-1']);
  });

  it('ranks nothing again for a position that barely moved', async () => {
    const { location } = await renderApp();
    const rankSpots = jest.spyOn(ranking, 'rankSpots');

    await applyChange(() => location.moveTo(buildPosition(10)));
    const callCountAfterSmallMove = rankSpots.mock.calls.length;
    await applyChange(() => location.moveTo(buildPosition(30)));

    expect([callCountAfterSmallMove, rankSpots.mock.calls.length]).toEqual([0, 1]);
  });
});

describe('route distances', () => {
  const getRequestedIds = (server) =>
    server.getRequests('distances').map(({ body }) => body.spotIds);

  it('are requested again only for new candidates', async () => {
    const { server } = await renderApp({
      feed: { spots: [spots[0], { ...spots[1], status: 'taken' }] },
    });

    server.updateSpot('at200', { status: 'free' });
    await advanceTime(31_000);

    expect(getRequestedIds(server)).toEqual([['at100'], ['at200']]);
  });

  it('are kept while the driver stays within 100 m', async () => {
    const { server, location } = await renderApp();

    await applyChange(() => location.moveTo(buildPosition(90)));
    await advanceTime(16_000);

    expect(getRequestedIds(server)).toHaveLength(1);
  });

  it('are measured again at most once a poll', async () => {
    const { server, location } = await renderApp();

    for (const meters of [110, 220, 330])
      await applyChange(() => location.moveTo(buildPosition(meters)));
    await advanceTime(16_000);

    expect(getRequestedIds(server)).toHaveLength(2);
  });

  it('are kept offline', async () => {
    const device = await createDevice();
    device.server.distances = { 'spot-1': 640 };
    await launchApp(device);

    await applyChange(() => device.setOnline(false));

    expect(screen.getByText('Standard · 640 m')).toBeOnTheScreen();
  });

  it('give way to the straight line when the driver moves on while polls fail', async () => {
    const { server, location } = await renderApp();
    server.faults.feed = 500;
    await advanceTime(16_000);

    await applyChange(() => location.moveTo(buildPosition(250)));

    expect(screen.getByText('Standard · 50 m')).toBeOnTheScreen();
  });

  it('send the position and none of the rest of the fix', async () => {
    const { server } = await renderApp();

    expect(Object.keys(server.getRequests('distances')[0].body.origin)).toEqual(['lat', 'lng']);
  });
});

describe('type chips', () => {
  it('apply at once', async () => {
    await renderApp({ feed: { spots: [buildSpot({ type: 'delivery' })] } });

    await pressControl('Deliveries', 'checkbox');

    expect(getPinIds()).toEqual(['spot-1']);
  });

  it('keep the last type and say why', async () => {
    await renderApp();

    await pressControl('Standard', 'checkbox');

    expect(screen.getByRole('checkbox', { name: 'Standard' })).toBeChecked();
    expect(screen.getByText(/Keep at least one spot type/)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('shows the coverage and a banner to a driver outside it', async () => {
    const device = await createDevice();
    device.location.fix = buildFix(buildPosition(5000));

    await launchApp(device);

    expect(screen.getByText('Not yet available here')).toBeOnTheScreen();
    expect(getMapProps().camera).toEqual({
      type: 'bounds',
      isTight: true,
      positions: buildSquare(1000).map(toLatLng),
    });
  });

  it('does not move for a poll that changes no suggestion', async () => {
    await renderApp();
    const { camera } = getMapProps();

    await advanceTime(16_000);

    expect(getMapProps().camera).toBe(camera);
  });

  it('is left alone after a gesture', async () => {
    const { location } = await renderApp();

    await applyChange(() => getMapProps().onCameraGesture());
    await applyChange(() => location.moveTo(buildPosition(200)));

    expect(getMapProps().camera).toBeNull();
  });

  it('frames a spot again when it is reopened after a gesture', async () => {
    await renderApp();
    await pressControl(/Suggestion 1/);
    await applyChange(() => getMapProps().onCameraGesture());
    await pressControl('Back');

    await pressControl(/Suggestion 1/);

    expect(getMapProps().camera?.type).toBe('center');
  });

  it('follows again after "Recentre"', async () => {
    await renderApp();
    await applyChange(() => getMapProps().onCameraGesture());

    await pressControl('Recentre the map');

    expect(getMapProps().camera?.type).toBe('bounds');
  });
});
