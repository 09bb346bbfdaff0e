import { buildFeed, buildFeedDelta, buildSegment, buildSpot, NOW, NOW_MS } from '@test/builders';
import { createMigratedDatabase } from '@test/fakes/sql-connection';

import { applyFeedResponse } from './lib/feed';
import { cacheFeedDelta, cacheFullFeed, loadCachedFeed } from './repository';

const segments = Array.from({ length: 50 }, (_, index) => buildSegment({ id: `segment-${index}` }));
const spots = Array.from({ length: 200 }, (_, index) => buildSpot({ id: `spot-${index}` }));
const initialFeed = buildFeed({ segments, spots });
const delta = buildFeedDelta({
  segments: segments.map(({ id }) => ({
    id,
    freeCount: 0,
    probability: 0.1,
    updatedAt: '2027-03-01T09:00:15Z',
  })),
  spots: [buildSpot({ id: 'spot-7', status: 'taken' })],
});
const feed = applyFeedResponse(initialFeed, delta, NOW_MS + 15_000);

async function createCache() {
  const { connection, database } = await createMigratedDatabase();
  await cacheFullFeed(database, initialFeed);
  return { connection, database };
}

async function countWrittenRows(connection) {
  const [[rowCount]] = await connection.execute('SELECT total_changes()', []);
  return rowCount;
}

describe('feed cache', () => {
  it('is null before the first write', async () => {
    const { database } = await createMigratedDatabase();

    expect(await loadCachedFeed(database)).toBeNull();
  });

  it('returns the feed that was cached', async () => {
    const { database } = await createCache();

    expect(await loadCachedFeed(database)).toEqual(initialFeed);
  });

  it('equals the feed in memory after a delta', async () => {
    const { database } = await createCache();

    await cacheFeedDelta(database, { feed, delta, baseCursor: NOW });

    expect(await loadCachedFeed(database)).toEqual(feed);
  });

  it('writes only the metadata, the confirmed segments and the changed spot', async () => {
    const { connection, database } = await createCache();
    const initialRowCount = await countWrittenRows(connection);

    await cacheFeedDelta(database, { feed, delta, baseCursor: NOW });

    expect((await countWrittenRows(connection)) - initialRowCount).toBe(1 + segments.length + 1);
  });

  it('confirms every segment in one statement', async () => {
    const { connection, database } = await createCache();
    connection.statements.length = 0;

    await cacheFeedDelta(database, { feed, delta, baseCursor: NOW });

    expect(connection.statements.filter((sql) => sql.includes('feed_segments'))).toHaveLength(1);
  });

  it('catches up in full after a missed write', async () => {
    const { database } = await createCache();

    await cacheFeedDelta(database, { feed, delta: buildFeedDelta(), baseCursor: feed.cursor });

    expect(await loadCachedFeed(database)).toEqual(feed);
  });

  it.each(['{"id":', '{"id":"spot-1"}'])('rejects the corrupt record %s', async (record) => {
    const { connection, database } = await createCache();

    await connection.execute("UPDATE feed_spots SET record = ? WHERE id = 'spot-1'", [record]);

    await expect(loadCachedFeed(database)).rejects.toThrow();
  });
});
