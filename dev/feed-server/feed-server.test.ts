import { createFeedClient, type FeedClient } from './feed-client';
import { startFeedServer } from './feed-server';
import { fetchSnapshot } from './snapshot';
import { buildSnapshot } from '../sample/build-snapshot';
import type { HttpServer } from '../stack/http-server';

const snapshot = buildSnapshot();
let server: HttpServer;
let client: FeedClient;

beforeEach(async () => {
  // Only the simulation's interval is faked: HTTP needs the other timers.
  jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout', 'setImmediate', 'nextTick'] });
  server = await startFeedServer({ snapshot, port: 0, isSimulationRunning: true });
  client = createFeedClient(server.url);
});

afterEach(async () => {
  await server.stop();
  jest.useRealTimers();
});

describe('stand-in feed', () => {
  it('serves the snapshot', async () => {
    expect(await fetchSnapshot(server.url)).toEqual(snapshot);
  });

  it('changes statuses over time', async () => {
    jest.advanceTimersByTime(60_000);

    expect((await fetchSnapshot(server.url)).spots).not.toEqual(snapshot.spots);
  });

  it('freezes statuses while the simulation is stopped', async () => {
    await client.setSimulationRunning(false);

    jest.advanceTimersByTime(60_000);

    expect((await fetchSnapshot(server.url)).spots).toEqual(snapshot.spots);
  });

  it('sets the status of a spot', async () => {
    const freeSpot = snapshot.spots.find((spot) => spot.status === 'free')!;

    await client.setSpotStatus(freeSpot.id, 'taken');

    const { spots } = await fetchSnapshot(server.url);
    expect(spots.find((spot) => spot.id === freeSpot.id)?.status).toBe('taken');
  });

  it('names an unknown spot id', async () => {
    await expect(client.setSpotStatus('s-0', 'taken')).rejects.toThrow(/404.*s-0/);
  });

  it('replaces the snapshot', async () => {
    const replacement = { ...snapshot, spots: snapshot.spots.slice(0, 1) };

    await client.setSnapshot(replacement);

    expect(await fetchSnapshot(server.url)).toEqual(replacement);
  });

  it('rejects an invalid snapshot and keeps the current one', async () => {
    const spots = [{ ...snapshot.spots[0]!, probability: 2 }];

    await expect(client.setSnapshot({ ...snapshot, spots })).rejects.toThrow(/400.*probability/);

    expect(await fetchSnapshot(server.url)).toEqual(snapshot);
  });

  it('answers with the status code of a fault', async () => {
    await client.setFault({ statusCode: 500 });

    expect((await fetch(`${server.url}/feed`)).status).toBe(500);
  });

  it('withholds the response during a delay', async () => {
    await client.setFault({ delayMs: 12_000 });

    const request = fetch(`${server.url}/feed`, { signal: AbortSignal.timeout(100) });

    await expect(request).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('recovers when the fault is cleared', async () => {
    await client.setFault({ statusCode: 500 });

    await client.setFault({});

    expect(await fetchSnapshot(server.url)).toEqual(snapshot);
  });
});
