import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { Api } from '@/api/client';
import type { Database } from '@/db/database';
import { useApi, useDatabase } from '@/hooks/use-dependencies';
import { useIsForeground, useIsOnline } from '@/hooks/use-device-state';

import { applyFeedResponse } from '../lib/feed';
import { cacheFeedDelta, cacheFullFeed } from '../repository';
import { useFeedStore } from '../store';

export const POLL_INTERVAL_MS = 15_000;

const RETRY_DELAYS_MS = [5_000, 15_000];
/** The third and every later retry. */
const MAX_RETRY_DELAY_MS = 30_000;

async function pollFeed(api: Api, database: Database, signal: AbortSignal): Promise<string> {
  const { feed: previousFeed, pollCursor } = useFeedStore.getState();
  const response = await api.fetchFeed(pollCursor, signal);
  const feed = applyFeedResponse(previousFeed, response, Date.now());
  useFeedStore.setState({ feed, pollCursor: feed.cursor });

  const cacheWrite =
    response.responseType === 'delta' && pollCursor !== undefined
      ? cacheFeedDelta(database, { feed, delta: response, baseCursor: pollCursor })
      : cacheFullFeed(database, feed);
  // A failed cache write must not hide live data; the next poll rewrites the cache in full.
  cacheWrite.catch(() => undefined);

  return feed.cursor;
}

/** Keeps the feed store current while the calling screen is visible and the app is active. */
export function useFeedPolling(): { isFailing: boolean } {
  const api = useApi();
  const database = useDatabase();
  const isScreenFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  const { failureCount } = useQuery({
    queryKey: ['feed'],
    queryFn: ({ signal }) => pollFeed(api, database, signal),
    // Unsubscribing also aborts the request in flight and cancels a pending retry.
    subscribed: isScreenFocused && isForeground && isOnline,
    refetchInterval: POLL_INTERVAL_MS,
    retry: true,
    retryDelay: (retryIndex) => RETRY_DELAYS_MS[retryIndex] ?? MAX_RETRY_DELAY_MS,
  });

  return { isFailing: failureCount > 0 };
}
