import * as fc from 'fast-check';

import { buildFix, buildPosition } from '@test/builders';
import {
  buildRoute,
  buildSession,
  buildTarget,
  SessionRunner,
  startNorthbound,
} from '@test/guidance-builders';

import { isActiveState } from './session';
import { reduceSession, type SessionEvent } from './session-reducer';

const reportStatus = (status, spotId = 'spot-1'): SessionEvent => ({
  type: 'statusChanged',
  spotId,
  status,
});

const findAlternative = (id: string | null): SessionEvent[] => [
  { type: 'alternativeRequested' },
  { type: 'alternativeResolved', target: id === null ? null : buildTarget({ id }) },
];

describe('ending a session', () => {
  it('refuses "I parked" while routing', () => {
    expect(startNorthbound().dispatch({ type: 'parked' }).session.state).toBe('routing');
  });

  it.each(['arriving', 'arrived'] as const)('accepts "I parked" while %s', (state) => {
    expect(reduceSession(buildSession({ state }), { type: 'parked' }).state).toBe('parked');
  });

  it.each(['routing', 'arriving', 'arrived'] as const)('accepts "Cancel" while %s', (state) => {
    expect(reduceSession(buildSession({ state }), { type: 'cancelled' }).state).toBe('cancelled');
  });
});

describe('the taken prompt', () => {
  it('opens when the target turns taken', () => {
    expect(startNorthbound().dispatch(reportStatus('taken')).session.takenPrompt).toBe('open');
  });

  it('ignores the status of an earlier target', () => {
    const runner = startNorthbound().dispatch(...findAlternative('spot-2'));

    runner.dispatch(reportStatus('taken', 'spot-1'));

    expect(runner.session.takenPrompt).toBe('closed');
  });

  it('stays declined when the data goes stale and comes back taken', () => {
    const runner = startNorthbound().dispatch(reportStatus('taken'), { type: 'promptDismissed' });

    runner.dispatch(reportStatus('unknown'), reportStatus('taken'));

    expect(runner.session.takenPrompt).toBe('declined');
  });

  it('opens again when another car takes the freed spot', () => {
    const runner = startNorthbound().dispatch(reportStatus('taken'), { type: 'promptDismissed' });

    runner.dispatch(reportStatus('free'), reportStatus('taken'));

    expect(runner.session.takenPrompt).toBe('open');
  });

  it('closes by itself when the spot is freed', () => {
    const runner = startNorthbound().dispatch(reportStatus('taken'), reportStatus('free'));

    expect(runner.session.takenPrompt).toBe('closed');
  });
});

describe('an alternative', () => {
  it('replaces and excludes the target, and returns to routing', () => {
    const runner = new SessionRunner(buildSession({ state: 'arrived' }));

    runner.dispatch(...findAlternative('spot-2'));

    expect(runner.session).toMatchObject({
      targetSpotId: 'spot-2',
      excludedSpotIds: ['spot-1'],
      state: 'routing',
      routeStatus: 'pending',
    });
  });

  it('leaves the current target and route when there is none', () => {
    const runner = startNorthbound().dispatch(...findAlternative(null));

    expect(runner.session).toMatchObject({
      targetSpotId: 'spot-1',
      routeStatus: 'ready',
      alternativeSearch: 'empty',
    });
  });

  it('is dropped if the driver has chosen to keep the spot meanwhile', () => {
    const [request, response] = findAlternative('spot-2');

    const runner = startNorthbound().dispatch(request, { type: 'promptDismissed' }, response);

    expect(runner.session.targetSpotId).toBe('spot-1');
  });

  it('drops a late route to the earlier target', () => {
    const runner = new SessionRunner();
    const requestId = runner.session.routeRequestId;
    const route = buildRoute([
      [0, 0],
      [300, 0],
    ]);

    runner.dispatch(...findAlternative('spot-2'));
    runner.dispatch({ type: 'routeReceived', requestId, route, origin: buildFix() });

    expect(runner.session.tracking).toBeNull();
  });
});

describe('any sequence of events', () => {
  const spotId = fc.constantFrom('spot-1', 'spot-2', 'spot-3', 'spot-4');
  const requestId = fc.integer({ min: 1, max: 5 });
  const point = fc.tuple(fc.integer({ min: 150, max: 350 }), fc.integer({ min: -50, max: 50 }));
  const fix = fc
    .record({
      position: point,
      accuracyMeters: fc.option(fc.integer({ min: 1, max: 150 })),
      headingDegrees: fc.option(fc.integer({ min: 0, max: 359 })),
      speedMetersPerSecond: fc.option(fc.integer({ min: 0, max: 15 })),
      timestampMs: fc.integer({ min: 0, max: 60_000 }),
    })
    .map(({ position, ...fields }) => ({ ...buildPosition(...position), ...fields }));
  const buildEvent = (type: SessionEvent['type'], weight: number, fields = {}) => ({
    arbitrary: fc.record({ type: fc.constant(type), ...fields }) as fc.Arbitrary<SessionEvent>,
    weight,
  });
  const events = fc.array(
    fc.oneof(
      buildEvent('positionChanged', 10, { fix }),
      buildEvent('routeReceived', 8, {
        requestId,
        origin: fix,
        route: point.map((start) => buildRoute([start, [300, 0]])),
      }),
      buildEvent('routeFailed', 4, { requestId }),
      buildEvent('statusChanged', 4, {
        spotId,
        status: fc.constantFrom('free', 'taken', 'unknown'),
      }),
      buildEvent('promptDismissed', 2),
      buildEvent('alternativeRequested', 8),
      buildEvent('alternativeResolved', 8, {
        target: fc.option(spotId.map((id) => buildTarget({ id }))),
      }),
      buildEvent('parked', 2),
      buildEvent('cancelled', 1),
    ),
    { maxLength: 80, size: 'max' },
  );

  function assertForEachTransition(assertTransition: (before, after, earlierTargetIds) => void) {
    const property = fc.property(events, (sequence) => {
      let session = buildSession();
      const earlierTargetIds: string[] = [];
      for (const event of sequence) {
        const nextSession = reduceSession(session, event);
        if (nextSession.target !== session.target) earlierTargetIds.push(session.targetSpotId);
        assertTransition(session, nextSession, earlierTargetIds);
        session = nextSession;
      }
    });
    fc.assert(property, { numRuns: 500 });
  }

  it('never targets an excluded spot, and excludes every earlier target', () => {
    assertForEachTransition((_before, after, earlierTargetIds) => {
      expect(after.excludedSpotIds).toEqual(earlierTargetIds);
      expect(after.excludedSpotIds).not.toContain(after.targetSpotId);
    });
  });

  it('never leaves a final state', () => {
    assertForEachTransition((before, after) => {
      if (!isActiveState(before.state)) expect(after).toBe(before);
    });
  });
});
