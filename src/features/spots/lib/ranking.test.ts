import { buildSpot, NOW } from '@test/builders';

import { rankSpots } from './ranking';

function buildCandidate(id, distanceMeters, probability, updatedAt = NOW) {
  return { spot: buildSpot({ id, updatedAt }), distanceMeters, probability };
}

function rankIds(candidates, strategy) {
  return rankSpots(candidates, strategy).map(({ spot }) => spot.id);
}

describe('rankSpots', () => {
  // The near spot is at d = 0.9 and the far one at d = 1, so the far one wins once its probability
  // is higher by more than 0.1 × wd ÷ wp.
  describe.each([
    ['closest', 0.5],
    ['balanced', 0.1],
    ['maxChances', 0.03],
  ])('with the %s strategy', (strategy, breakEvenGap) => {
    const buildPair = (gap) => [
      buildCandidate('far', 500, 0.3 + gap),
      buildCandidate('near', 450, 0.3),
    ];

    it('prefers the near spot just below the break-even probability', () => {
      expect(rankIds(buildPair(breakEvenGap - 0.001), strategy)).toEqual(['near', 'far']);
    });

    it('prefers the far spot just above the break-even probability', () => {
      expect(rankIds(buildPair(breakEvenGap + 0.001), strategy)).toEqual(['far', 'near']);
    });
  });

  it.each([
    ['near', 'far'],
    ['far', 'near'],
  ])('gives a tie to the more recent spot (%s)', (recentId, olderId) => {
    const getTime = (id) => (id === recentId ? '2027-03-01T09:00:30Z' : NOW);
    const candidates = [
      buildCandidate('near', 450, 0.3, getTime('near')),
      buildCandidate('far', 500, 0.4, getTime('far')),
    ];

    expect(rankIds(candidates, 'balanced')).toEqual([recentId, olderId]);
  });

  it('ranks by probability when every distance is 0', () => {
    const candidates = [buildCandidate('low', 0, 0.2), buildCandidate('high', 0, 0.9)];

    expect(rankIds(candidates, 'closest')).toEqual(['high', 'low']);
  });

  it('ranks a stale spot below a live one at the same distance', () => {
    const candidates = [buildCandidate('stale', 100, null), buildCandidate('live', 100, 0.1)];

    expect(rankIds(candidates, 'balanced')).toEqual(['live', 'stale']);
  });
});
