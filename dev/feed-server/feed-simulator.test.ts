import { FeedSimulator } from './feed-simulator';
import { buildSnapshot } from '../sample/build-snapshot';

const snapshot = buildSnapshot();

function simulateSeconds(simulator: FeedSimulator, secondCount: number): void {
  for (let second = 0; second < secondCount; second += 1) simulator.advanceTime(1);
}

function listStatuses(simulator: FeedSimulator): string[] {
  return simulator.buildResponse().spots.map((spot) => spot.status);
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T09:00:00Z') }));
afterEach(() => jest.useRealTimers());

describe('FeedSimulator', () => {
  it('settles at about 92% occupancy from a full neighbourhood', () => {
    const spots = snapshot.spots.map((spot) => ({ ...spot, status: 'taken' as const }));
    const simulator = new FeedSimulator({ ...snapshot, spots });

    simulateSeconds(simulator, 1800);

    const takenCount = listStatuses(simulator).filter((status) => status === 'taken').length;
    expect(takenCount / spots.length).toBeGreaterThan(0.89);
    expect(takenCount / spots.length).toBeLessThan(0.95);
  });

  it('repeats the same arrivals and departures on every run', () => {
    const first = new FeedSimulator(snapshot);
    const second = new FeedSimulator(snapshot);

    simulateSeconds(first, 60);
    simulateSeconds(second, 60);

    expect(listStatuses(first)).toEqual(listStatuses(second));
  });

  it('keeps a pinned status', () => {
    const simulator = new FeedSimulator(snapshot);
    simulator.pinStatus('s-1', 'free');

    simulateSeconds(simulator, 1800);

    expect(listStatuses(simulator)[0]).toBe('free');
  });

  it('confirms segments at each response and dates spots by their last change', () => {
    const simulator = new FeedSimulator(snapshot);
    jest.advanceTimersByTime(60_000);
    simulator.pinStatus('s-2', 'free');
    jest.advanceTimersByTime(60_000);

    const { segments, spots } = simulator.buildResponse();

    expect(spots[0]?.updatedAt).toBe('2027-01-10T09:00:00.000Z');
    expect(spots[1]?.updatedAt).toBe('2027-01-10T09:01:00.000Z');
    expect(segments[0]?.updatedAt).toBe('2027-01-10T09:02:00.000Z');
  });

  it('derives free counts from the spots', () => {
    const spots = snapshot.spots.slice(0, 2).map((spot) => ({ ...spot, status: 'free' as const }));

    const { zones, segments } = new FeedSimulator({ ...snapshot, spots }).buildResponse();

    expect(segments[0]?.freeCount).toBe(2);
    expect(zones.find((zone) => zone.id === segments[0]?.zoneId)?.freeCount).toBe(2);
  });
});
