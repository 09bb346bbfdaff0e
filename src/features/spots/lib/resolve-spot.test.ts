import { buildFeed, buildSegment, buildSpot, NOW_MS } from '@test/builders';

import { resolveSpot } from './resolve-spot';

const AN_HOUR_AGO = new Date(NOW_MS - 3_600_000).toISOString();

describe('resolveSpot', () => {
  it('keeps a long-unchanged spot live while its segment is confirmed', () => {
    const feed = buildFeed({ spots: [buildSpot({ updatedAt: AN_HOUR_AGO })] });

    expect(resolveSpot(feed, 'spot-1', NOW_MS)).toMatchObject({ status: 'free', probability: 0.8 });
  });

  it('keeps a just-changed spot live on a stale segment', () => {
    const feed = buildFeed({ segments: [buildSegment({ updatedAt: AN_HOUR_AGO })] });

    expect(resolveSpot(feed, 'spot-1', NOW_MS)?.isStale).toBe(false);
  });

  it('is still live at exactly 120 s', () => {
    expect(resolveSpot(buildFeed(), 'spot-1', NOW_MS + 120_000)?.isStale).toBe(false);
  });

  it('is unknown, with no probability, after 120 s', () => {
    expect(resolveSpot(buildFeed(), 'spot-1', NOW_MS + 120_001)).toMatchObject({
      status: 'unknown',
      probability: null,
    });
  });

  it('returns null for a spot that left the feed', () => {
    expect(resolveSpot(buildFeed(), 'removed', NOW_MS)).toBeNull();
  });
});
