import type { ConfirmedSpot } from '@/api/types';
import { buildFeed, buildSpot, NOW_MS } from '@test/builders';

import { resolveTargetStatus } from './target-status';

function buildTakenPoll(offsetMs: number): ConfirmedSpot {
  const time = new Date(NOW_MS + offsetMs).toISOString();
  return { ...buildSpot({ status: 'taken' }), confirmedAt: time, serverTime: time };
}

function getStatus(overrides: Partial<Parameters<typeof resolveTargetStatus>[1]>) {
  const sources = { feed: buildFeed(), polledSpot: undefined, serverNowMs: NOW_MS, ...overrides };
  return resolveTargetStatus('spot-1', sources).status;
}

describe('resolveTargetStatus', () => {
  it('uses the feed before the first poll', () => {
    expect(getStatus({})).toBe('free');
  });

  it('prefers a poll that is newer than the feed', () => {
    expect(getStatus({ polledSpot: buildTakenPoll(5_000) })).toBe('taken');
  });

  it('prefers a feed that is newer than the poll', () => {
    expect(getStatus({ polledSpot: buildTakenPoll(-5_000) })).toBe('free');
  });

  it('is unknown once both are stale', () => {
    const serverNowMs = NOW_MS + 126_000;

    expect(getStatus({ polledSpot: buildTakenPoll(5_000), serverNowMs })).toBe('unknown');
  });

  it('counts a spot that the API no longer knows as taken', () => {
    expect(getStatus({ polledSpot: null })).toBe('taken');
  });

  it('counts a spot that has left the feed as taken', () => {
    expect(getStatus({ feed: buildFeed({ spots: [] }) })).toBe('taken');
  });
});
