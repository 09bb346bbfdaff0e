import { eq, sql } from 'drizzle-orm';

import type { FeedDelta } from '@/api/types';
import type { Database, Transaction } from '@/db/database';
import {
  feedMetadata,
  feedSegments,
  feedSpots,
  feedZones,
  SINGLE_ROW_ID,
  type FeedTable,
} from '@/db/schema';

import { cachedFeedSchema } from './lib/cached-feed-schema';
import { indexById, type Feed } from './lib/feed';

async function selectRecords(transaction: Transaction, table: FeedTable): Promise<unknown[]> {
  const rows = await transaction.select({ record: table.record }).from(table);
  return rows.map((row) => row.record);
}

async function replaceRecords(
  transaction: Transaction,
  table: FeedTable,
  records: ReadonlyMap<string, object>,
): Promise<void> {
  await transaction.delete(table);
  await transaction.run(sql`
    INSERT INTO ${table} (id, record)
    SELECT value ->> 'id', value FROM json_each(${JSON.stringify([...records.values()])})`);
}

/** Merges all `updates` into their records with one statement. */
async function patchRecords(
  transaction: Transaction,
  table: FeedTable,
  updates: object[],
): Promise<void> {
  if (updates.length === 0) return;
  await transaction.run(sql`
    UPDATE ${table} SET record = json_patch(record, updates.value)
    FROM json_each(${JSON.stringify(updates)}) AS updates
    WHERE ${table.id} = updates.value ->> 'id'`);
}

function getTiming({ cursor, serverTimeMs, receivedAtMs }: Feed) {
  return { cursor, serverTimeMs, receivedAtMs };
}

async function replaceFeed(transaction: Transaction, feed: Feed): Promise<void> {
  await transaction.delete(feedMetadata);
  await transaction
    .insert(feedMetadata)
    .values({ id: SINGLE_ROW_ID, coverage: feed.coverage, ...getTiming(feed) });
  await replaceRecords(transaction, feedZones, feed.zones);
  await replaceRecords(transaction, feedSegments, feed.segments);
  await replaceRecords(transaction, feedSpots, feed.spots);
}

/** Returns null if nothing is cached, and rejects if the cache is corrupt. */
export function loadCachedFeed(database: Database): Promise<Feed | null> {
  return database.transact(async (transaction) => {
    const metadata = await transaction.select().from(feedMetadata).get();
    if (!metadata) return null;

    const { zones, segments, spots, ...fields } = cachedFeedSchema.parse({
      ...metadata,
      zones: await selectRecords(transaction, feedZones),
      segments: await selectRecords(transaction, feedSegments),
      spots: await selectRecords(transaction, feedSpots),
    });
    return {
      ...fields,
      zones: indexById(zones),
      segments: indexById(segments),
      spots: indexById(spots),
    };
  });
}

export function cacheFullFeed(database: Database, feed: Feed): Promise<void> {
  return database.transact((transaction) => replaceFeed(transaction, feed));
}

/**
 * Writes only what `delta` changed, provided that the cache is at `baseCursor`. Otherwise an
 * earlier write failed, and the whole of `feed` (the result of applying `delta`) is written.
 */
export function cacheFeedDelta(
  database: Database,
  { feed, delta, baseCursor }: { feed: Feed; delta: FeedDelta; baseCursor: string },
): Promise<void> {
  return database.transact(async (transaction) => {
    const updatedRows = await transaction
      .update(feedMetadata)
      .set(getTiming(feed))
      .where(eq(feedMetadata.cursor, baseCursor))
      .returning({ id: feedMetadata.id });
    if (updatedRows.length === 0) return replaceFeed(transaction, feed);

    await patchRecords(transaction, feedZones, delta.zones);
    await patchRecords(transaction, feedSegments, delta.segments);
    await patchRecords(transaction, feedSpots, delta.spots);
  });
}
