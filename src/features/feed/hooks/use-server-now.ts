import { useNow } from '@/hooks/use-now';

import type { Feed } from '../lib/feed';
import { getServerNowMs } from '../lib/freshness';

/**
 * Returns the estimated server time for `response` (the feed, or any response with `serverTime`),
 * updated every `intervalMs`. Without a response it returns the device time.
 */
export function useServerNow(
  response: Pick<Feed, 'serverTimeMs' | 'receivedAtMs'> | null,
  intervalMs: number,
): number {
  const nowMs = useNow(intervalMs);
  return response ? getServerNowMs(response, nowMs) : nowMs;
}
