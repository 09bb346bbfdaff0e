import { findCandidates } from '@/features/spots/lib/candidates';
import {
  buildFeed,
  buildPosition,
  buildPreferences,
  buildSpot,
  NOW_MS,
  ORIGIN,
} from '@test/builders';

import { getNoCandidateReason, suggestSpots } from './suggestions';

const filter = buildPreferences();

function suggestIds({ driving, walking }) {
  const spots = [100, 200, 300, 400].map((meters) =>
    buildSpot({ id: `at${meters}`, ...buildPosition(meters) }),
  );
  const candidates = findCandidates(buildFeed({ spots }), {
    anchor: ORIGIN,
    filter,
    serverNowMs: NOW_MS,
  });
  return suggestSpots(candidates, {
    strategy: 'closest',
    driving: { origin: ORIGIN, distances: driving },
    walking: walking ? { origin: ORIGIN, distances: walking } : null,
  }).map(({ spot }) => spot.id);
}

describe('suggestSpots', () => {
  it('returns the top three by straight line without route distances', () => {
    expect(suggestIds({ driving: {} })).toEqual(['at100', 'at200', 'at300']);
  });

  it('ranks by driving distance', () => {
    expect(suggestIds({ driving: { at100: 900, at200: 200 } })).toEqual(['at200', 'at100']);
  });

  it('ranks by walking distance when there is a destination', () => {
    const distances = { driving: { at100: 900, at200: 200 }, walking: { at100: 100, at200: 200 } };

    expect(suggestIds(distances)).toEqual(['at100', 'at200']);
  });

  it('drops a spot that no car can reach, however short the walk', () => {
    const distances = { driving: { at100: null, at200: 200 }, walking: { at100: 100, at200: 200 } };

    expect(suggestIds(distances)).toEqual(['at200']);
  });

  it('holds a new candidate back until it has a route distance', () => {
    expect(suggestIds({ driving: { at400: 700 } })).toEqual(['at400']);
  });
});

describe('getNoCandidateReason', () => {
  it.each([
    [{ type: 'delivery' }, 'noSuchType'],
    [buildPosition(850), 'noSuchType'],
    [{ maxVehicleSize: 'cityCar' }, 'noneLargeEnough'],
    [{ status: 'taken' }, 'allTaken'],
  ])('explains a lone spot with %o as %s', (spot, expected) => {
    expect(getNoCandidateReason(buildFeed({ spots: [buildSpot(spot)] }), ORIGIN, filter)).toBe(
      expected,
    );
  });
});
