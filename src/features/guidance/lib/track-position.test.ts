import { buildPosition } from '@test/builders';
import { buildDrive, SessionRunner, startNorthbound, type Point } from '@test/guidance-builders';

import { getDirections, getTargetSide } from './directions';

/** North for 100 m, then right. */
const CORNER_ROUTE: Point[] = [
  [0, 0],
  [100, 0],
  [100, 300],
];

function getNextStepIndex({ session, fix }: SessionRunner) {
  const directions = getDirections(session, fix);
  return directions.type === 'route' ? directions.nextStep.polylineIndex : null;
}

describe('the state', () => {
  it.each([
    [145, 'routing'],
    [155, 'arriving'],
    [245, 'arriving'],
    [255, 'arrived'],
  ])('after %i m of a 300 m route is %s', (drivenMeters, expectedState) => {
    const runner = startNorthbound().driveThrough([0, 0], [drivenMeters, 0]);

    expect(runner.session.state).toBe(expectedState);
  });

  it('is routing on the next street over, 40 m from the spot', () => {
    const runner = new SessionRunner().receiveRoute([
      [300, 40],
      [100, 40],
      [100, 0],
      [300, 0],
    ]);

    expect(runner.standAt([300, 40]).session.state).toBe('routing');
  });

  it('waits for the first route rather than trust the straight line', () => {
    expect(new SessionRunner().standAt([280, 0]).session.state).toBe('routing');
  });

  it('follows the straight line once routing has failed', () => {
    expect(new SessionRunner().failRoute().standAt([280, 0]).session.state).toBe('arrived');
  });

  it('does not flicker when the straight line jitters around 50 m', () => {
    const runner = new SessionRunner().failRoute().standAt([255, 0], [240, 0]);

    expect(runner.session.state).toBe('arrived');
  });

  it('is arrived, with no side, on a route that starts at the spot', () => {
    const runner = new SessionRunner().receiveRoute([
      [300, 0],
      [300, 0],
    ]);

    runner.standAt([301, 0]);

    expect([runner.session.state, getTargetSide(runner.session)]).toEqual(['arrived', null]);
  });

  it('ignores a fix from a cell tower', () => {
    const runner = new SessionRunner().failRoute();

    runner.reportFixes([{ ...buildPosition(290, 0), accuracyMeters: 800 }]);

    expect(runner.session.state).toBe('routing');
  });
});

describe('progress', () => {
  it('shows each turn of a loop around the block in order', () => {
    const loop: Point[] = [
      [200, 0],
      [360, 0],
      [360, 30],
      [180, 30],
      [180, 0],
      [300, 0],
    ];
    const runner = new SessionRunner().receiveRoute(loop);

    const stepIndices = buildDrive(loop).map((fix) => getNextStepIndex(runner.reportFixes([fix])));

    expect([...new Set(stepIndices)]).toEqual([1, 2, 3, 4, 5]);
  });

  it('keeps the turn while jitter puts a waiting car round the corner', () => {
    const runner = new SessionRunner().receiveRoute(CORNER_ROUTE).driveThrough([0, 0], [90, 0]);

    runner.standAt([104, 12], [100, 20], [98, 25]);

    expect(getNextStepIndex(runner)).toBe(1);
  });

  it('follows a car that creeps in traffic', () => {
    const creepingFixes = [1.5, 3, 4.5, 6].map((northMeters) => ({
      ...buildPosition(northMeters, 0),
      speedMetersPerSecond: 1.5,
    }));

    const runner = startNorthbound().reportFixes(creepingFixes);

    expect(runner.session.tracking?.progress.offsetMeters).toBeCloseTo(6, 1);
  });

  it('catches up after a minute without fixes', () => {
    const runner = startNorthbound();
    runner.fix = { ...runner.fix, timestampMs: runner.fix.timestampMs + 60_000 };

    runner.standAt([260, 0]);

    expect(runner.session.state).toBe('arrived');
  });
});

describe('rerouting', () => {
  it('follows a wrong turn', () => {
    const runner = startNorthbound().driveThrough([0, 0], [100, 0], [100, 35]);

    expect(runner.session.routeStatus).toBe('pending');
  });

  it('follows a missed turn', () => {
    const runner = new SessionRunner().receiveRoute(CORNER_ROUTE).driveThrough([0, 0], [140, 0]);

    expect(runner.session.routeStatus).toBe('pending');
  });

  it('does not follow two stray fixes', () => {
    const strayFix = { ...buildPosition(100, 60), headingDegrees: 0, speedMetersPerSecond: 5 };
    const runner = startNorthbound().driveThrough([0, 0], [100, 0]);

    runner.reportFixes([strayFix, strayFix]).driveThrough([100, 0], [120, 0]);

    expect(runner.session.routeRequestId).toBe(1);
  });

  it('does not follow jitter at a red light', () => {
    const runner = startNorthbound().driveThrough([0, 0], [100, 0]);

    runner.standAt([100, 45], [110, 50], [95, 55], [100, 60], [90, 48]);

    expect(runner.session.routeRequestId).toBe(1);
  });

  it('does not follow inaccurate fixes', () => {
    const runner = startNorthbound().driveThrough([0, 0], [100, 0]);
    const detour = buildDrive([
      [100, 0],
      [100, 70],
    ]);

    runner.reportFixes(detour.map((fix) => ({ ...fix, accuracyMeters: 65 })));

    expect(runner.session.routeRequestId).toBe(1);
  });

  it('waits five seconds after the last route', () => {
    const runner = startNorthbound();

    const statuses = [50, 55, 60, 65, 70].map(
      (eastMeters) => runner.driveThrough([0, eastMeters - 5], [0, eastMeters]).session.routeStatus,
    );

    expect(statuses).toEqual(['ready', 'ready', 'ready', 'ready', 'pending']);
  });

  it('is not repeated for a car that stands far from the start of its route', () => {
    const runner = startNorthbound();
    runner.session.tracking!.origin = { ...runner.fix, ...buildPosition(0, 120) };

    runner.standAt(...Array<Point>(20).fill([0, 120]));

    expect(runner.session.routeRequestId).toBe(1);
  });

  it('is abandoned when the car rejoins its route', () => {
    const runner = startNorthbound().driveThrough([0, 0], [100, 0], [100, 60]).failRoute();

    runner.driveThrough([100, 60], [160, 60], [160, 0], [180, 0]);

    expect(runner.session.routeStatus).toBe('ready');
  });
});

describe('at the spot', () => {
  it('keeps the card and its side while the car pulls past and reverses in', () => {
    const runner = startNorthbound().driveThrough([0, 0], [310, 0], [300, 3]);

    expect([runner.session.state, getTargetSide(runner.session)]).toEqual(['arrived', 'right']);
  });

  it('is still arrived 40 m past it', () => {
    expect(startNorthbound().driveThrough([0, 0], [340, 0]).session.state).toBe('arrived');
  });

  it('reroutes once the car drives on', () => {
    const runner = startNorthbound().driveThrough([0, 0], [355, 0]);

    expect(runner.session).toMatchObject({ state: 'routing', routeStatus: 'pending' });
  });

  it('does not reuse the side for a car that comes back the other way', () => {
    const runner = startNorthbound().driveThrough([0, 0], [380, 0]).failRoute();

    runner.driveThrough([380, 0], [320, 0]);

    expect([runner.session.state, getTargetSide(runner.session)]).toEqual(['arrived', null]);
  });
});
