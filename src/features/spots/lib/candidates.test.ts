import {
  buildFeed,
  buildPosition,
  buildPreferences,
  buildSpot,
  NOW_MS,
  ORIGIN,
} from '@test/builders';

import { findCandidates } from './candidates';

function findCandidateIds(spots, serverNowMs = NOW_MS) {
  const query = { anchor: ORIGIN, filter: buildPreferences(), serverNowMs };
  return findCandidates(buildFeed({ spots }), query).map(({ spot }) => spot.id);
}

describe('findCandidates', () => {
  it('keeps free and unknown spots and drops taken ones', () => {
    const spots = ['free', 'unknown', 'taken'].map((status) => buildSpot({ id: status, status }));

    expect(findCandidateIds(spots)).toEqual(['free', 'unknown']);
  });

  it('stops at 800 m from the anchor', () => {
    const spots = [799, 801].map((meters) =>
      buildSpot({ id: `${meters}`, ...buildPosition(meters) }),
    );

    expect(findCandidateIds(spots)).toEqual(['799']);
  });

  it('drops ineligible spots', () => {
    expect(findCandidateIds([buildSpot({ maxVehicleSize: 'cityCar' })])).toEqual([]);
  });

  it('does not offer a taken spot once its status is stale', () => {
    expect(findCandidateIds([buildSpot({ status: 'taken' })], NOW_MS + 600_000)).toEqual([]);
  });
});
