import type { FeedResponse, Segment, Spot, Zone } from '@/api/types';
import type { Coverage } from '@/lib/geometry';

export interface Feed {
  cursor: string;
  /** The server's clock in the last response. */
  serverTimeMs: number;
  /** The device's clock when that response arrived. */
  receivedAtMs: number;
  coverage: Coverage;
  zones: ReadonlyMap<string, Zone>;
  segments: ReadonlyMap<string, Segment>;
  spots: ReadonlyMap<string, Spot>;
}

export function indexById<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function mergeUpdates<Item extends { id: string }>(
  items: ReadonlyMap<string, Item>,
  updates: NoInfer<{ id: string } & Partial<Item>>[],
): ReadonlyMap<string, Item> {
  if (updates.length === 0) return items;

  const mergedItems = new Map(items);
  for (const update of updates) {
    const item = items.get(update.id);
    if (item) mergedItems.set(update.id, { ...item, ...update });
  }
  return mergedItems;
}

/** Returns the feed after `response`. Unchanged records and all geometry keep their identity. */
export function applyFeedResponse(
  feed: Feed | null,
  response: FeedResponse,
  receivedAtMs: number,
): Feed {
  const timing = {
    cursor: response.cursor,
    serverTimeMs: Date.parse(response.serverTime),
    receivedAtMs,
  };

  if (response.responseType === 'full') {
    return {
      ...timing,
      coverage: response.coverage,
      zones: indexById(response.zones),
      segments: indexById(response.segments),
      spots: indexById(response.spots),
    };
  }

  if (!feed) throw new Error('Received a feed delta without a full feed to apply it to');
  return {
    ...timing,
    coverage: feed.coverage,
    zones: mergeUpdates(feed.zones, response.zones),
    segments: mergeUpdates(feed.segments, response.segments),
    spots: mergeUpdates(feed.spots, response.spots),
  };
}
