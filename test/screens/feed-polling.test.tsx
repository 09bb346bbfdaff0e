import { screen } from '@testing-library/react-native';

import { NOW_MS } from '@test/builders';
import {
  advanceTime,
  applyChange,
  createDevice,
  getMapProps,
  launchApp,
  pressControl,
  renderApp,
  restartApp,
} from '@test/render-app';

function getPollSeconds({ server }) {
  return server.getRequests('feed').map(({ timeMs }) => Math.round((timeMs - NOW_MS) / 1000));
}

describe('feed polling', () => {
  it('polls every 15 s', async () => {
    const device = await renderApp();

    await advanceTime(46_000);

    expect(getPollSeconds(device)).toEqual([0, 15, 30, 45]);
  });

  it("asks for the changes since the last response's cursor", async () => {
    const { server } = await renderApp();

    await advanceTime(16_000);

    const cursors = server.getRequests('feed').map(({ url }) => url.searchParams.get('since'));
    expect(cursors).toEqual([null, new Date(server.getRequests('feed')[0].timeMs).toISOString()]);
  });

  it('stops on another tab', async () => {
    const device = await renderApp();

    await pressControl('Preferences');
    await advanceTime(40_000);

    expect(getPollSeconds(device)).toEqual([0]);
  });

  it('stops in the background and resumes at once on return', async () => {
    const device = await renderApp();

    await applyChange(() => device.setForeground(false));
    await advanceTime(40_000);
    await applyChange(() => device.setForeground(true));

    expect(getPollSeconds(device)).toEqual([0, 40]);
  });

  it('retries after 5, 15 and then every 30 s', async () => {
    const device = await createDevice();
    device.server.faults.feed = 500;

    await launchApp(device);
    await advanceTime(81_000);

    expect(getPollSeconds(device)).toEqual([0, 5, 20, 50, 80]);
  });

  it('does not retry in the background', async () => {
    const device = await createDevice();
    device.server.faults.feed = 500;
    await launchApp(device);

    await applyChange(() => device.setForeground(false));
    await advanceTime(30_000);

    expect(getPollSeconds(device)).toEqual([0]);
  });

  it('treats 10 s without an answer as an error', async () => {
    const device = await createDevice();
    device.server.faults.feed = 'hang';

    await launchApp(device);
    await advanceTime(16_000);

    expect(getPollSeconds(device)).toEqual([0, 15]);
    expect(screen.getByText('Can’t load availability')).toBeOnTheScreen();
  });

  it.each([500, 'hang'])('keeps the suggestions when the API answers %s', async (fault) => {
    const { server } = await renderApp();

    server.faults.feed = fault;
    await advanceTime(26_000);

    expect(screen.getByText('Can’t refresh availability — retrying')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Suggestion 1: Rue Nollet/ })).toBeOnTheScreen();
  });

  it('is live again after a successful retry', async () => {
    const { server } = await renderApp();
    server.faults.feed = 500;
    await advanceTime(16_000);

    server.faults = {};
    await advanceTime(5_000);

    expect(screen.getByText(/^Live/)).toBeOnTheScreen();
  });

  it('turns stale 120 s after the source dies, although polls succeed', async () => {
    const { server } = await renderApp();

    server.isSourceAlive = false;
    await advanceTime(126_000);

    expect(screen.getByText('Data may be outdated')).toBeOnTheScreen();
    expect(getMapProps().segments[0].isHatched).toBe(true);
    expect(screen.getByText('Unconfirmed')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the cached feed and its age after a restart', async () => {
    const device = await renderApp();
    await applyChange(() => device.setOnline(false));
    await advanceTime(61_000);

    await restartApp(device);

    expect(screen.getByText('Updated 1 min ago')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Suggestion 1/ })).toBeOnTheScreen();
  });

  it('says so when there is no cache', async () => {
    const device = await createDevice();
    device.setOnline(false);

    await launchApp(device);

    expect(screen.getByText('Nothing to show yet')).toBeOnTheScreen();
  });

  it('polls at once when the network returns', async () => {
    const device = await renderApp();
    await applyChange(() => device.setOnline(false));
    await advanceTime(20_000);

    await applyChange(() => device.setOnline(true));

    expect(getPollSeconds(device)).toEqual([0, 20]);
  });
});
