import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ApiError, type Api } from '@/api/client';
import { useServerNow } from '@/features/feed/hooks/use-server-now';
import { useFeedStore } from '@/features/feed/store';
import { useApi } from '@/hooks/use-dependencies';
import { useIsForeground, useIsOnline } from '@/hooks/use-device-state';

import { resolveTargetStatus, type TargetStatus } from '../lib/target-status';
import { dispatchSessionEvent } from '../store';

/** With the server's own 5 s fetch, a change upstream reaches the driver within about 10 s. */
const TARGET_POLL_INTERVAL_MS = 5_000;

async function fetchSpotOrNull(api: Api, spotId: string, signal: AbortSignal) {
  try {
    return await api.fetchSpot(spotId, signal);
  } catch (error) {
    if (error instanceof ApiError && error.statusCode === 404) return null;
    throw error;
  }
}

/** Polls the target, and reports each change of its status to the session. */
export function useTargetStatus(spotId: string): TargetStatus {
  const api = useApi();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const feed = useFeedStore((state) => state.feed);
  const serverNowMs = useServerNow(feed, TARGET_POLL_INTERVAL_MS);

  const { data: polledSpot } = useQuery({
    queryKey: ['spot', spotId],
    queryFn: ({ signal }) => fetchSpotOrNull(api, spotId, signal),
    // Unlike unsubscribing, disabling keeps the last answer, which can be newer than the feed.
    enabled: isForeground && isOnline,
    refetchInterval: TARGET_POLL_INTERVAL_MS,
  });

  const targetStatus: TargetStatus = feed
    ? resolveTargetStatus(spotId, { feed, polledSpot, serverNowMs })
    : { status: 'unknown', isStale: true };
  const { status } = targetStatus;

  useEffect(
    () => dispatchSessionEvent({ type: 'statusChanged', spotId, status }),
    [spotId, status],
  );

  return targetStatus;
}
