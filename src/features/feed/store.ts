import { create } from 'zustand';

import type { Feed } from './lib/feed';

interface FeedState {
  /** Null until the cache or the API has supplied one. */
  feed: Feed | null;
  /**
   * The cursor for the next poll. It is never restored from the cache, so each launch starts with
   * a full feed, which also repairs a cache that lost rows.
   */
  pollCursor: string | undefined;
}

export const useFeedStore = create<FeedState>(() => ({ feed: null, pollCursor: undefined }));
