import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Database } from '@/db/database';
import { useFeedStore } from '@/features/feed/store';
import { useDatabase } from '@/hooks/use-dependencies';

import { createSession, findTarget } from '../lib/session';
import { deleteSession, loadResumableSession } from '../repository';
import { useOpenSession } from './use-start-guidance';

const QUERY_KEY = ['resumableSession'];

interface ResumableSession {
  streetName: string;
  resume: () => void;
  discard: () => void;
}

function discardSession(database: Database, queryClient: QueryClient): void {
  queryClient.setQueryData(QUERY_KEY, null);
  // A row that survives a failed delete is offered once more, then expires.
  deleteSession(database).catch(() => undefined);
}

/** Returns the session that was unfinished at launch, until the driver resumes or discards it. */
export function useResumableSession(): ResumableSession | null {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const openSession = useOpenSession();
  const feed = useFeedStore((state) => state.feed);
  // A cached feed can have lost rows, so only a polled one proves that the spot is gone.
  const hasPolled = useFeedStore((state) => state.pollCursor !== undefined);
  const { data: storedSession } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadResumableSession(database, Date.now()),
    staleTime: Infinity,
  });

  const target = storedSession && findTarget(feed, storedSession.targetSpotId);
  const isTargetGone = Boolean(storedSession && hasPolled && !target);

  useEffect(() => {
    if (isTargetGone) discardSession(database, queryClient);
  }, [isTargetGone, database, queryClient]);

  if (!storedSession || !target) return null;
  return {
    streetName: target.segment.streetName,
    resume: () => {
      queryClient.setQueryData(QUERY_KEY, null);
      openSession(createSession(storedSession, target));
    },
    discard: () => discardSession(database, queryClient),
  };
}
