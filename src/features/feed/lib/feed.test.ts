import { buildFeed, buildFeedDelta, buildFullFeed, buildSpot, NOW_MS } from '@test/builders';

import { applyFeedResponse } from './feed';

const SEGMENT_UPDATE = {
  id: 'segment-1',
  freeCount: 0,
  probability: 0.1,
  updatedAt: '2027-03-01T09:00:15Z',
};

describe('applyFeedResponse', () => {
  it('replaces a changed spot', () => {
    const delta = buildFeedDelta({ spots: [buildSpot({ status: 'taken' })] });

    expect(applyFeedResponse(buildFeed(), delta, NOW_MS).spots.get('spot-1')?.status).toBe('taken');
  });

  it('confirms a segment without replacing its geometry', () => {
    const feed = buildFeed();

    const { segments } = applyFeedResponse(
      feed,
      buildFeedDelta({ segments: [SEGMENT_UPDATE] }),
      NOW_MS,
    );

    expect(segments.get('segment-1')).toMatchObject(SEGMENT_UPDATE);
    expect(segments.get('segment-1')?.geometry).toBe(feed.segments.get('segment-1')?.geometry);
  });

  it('drops the spots that a full feed no longer lists', () => {
    const response = buildFullFeed({ spots: [buildSpot({ id: 'new' })] });

    expect([...applyFeedResponse(buildFeed(), response, NOW_MS).spots.keys()]).toEqual(['new']);
  });

  it('rejects a delta that has no feed to apply to', () => {
    expect(() => applyFeedResponse(null, buildFeedDelta(), NOW_MS)).toThrow('without a full feed');
  });
});
