import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { TravelMode } from '@/api/types';
import { useFeedStore } from '@/features/feed/store';
import type { Measurement } from '@/features/spots/lib/ranking';
import { useApi } from '@/hooks/use-dependencies';
import type { LatLng } from '@/lib/geometry';

import { planMeasurement } from '../lib/distance-table';

interface DistanceQuery {
  travelMode: TravelMode;
  origin: LatLng | null;
  headingDegrees?: number | null;
  spotIds: string[];
  /** Identifies the trip. A new value discards the table and allows a request at once. */
  tripKey: string | undefined;
  /** False offline and while polls fail, when no request is made. */
  isApiAvailable: boolean;
}

/** Measures route distances from `origin`, with at most one request a poll. */
export function useRouteDistances({
  travelMode,
  origin,
  headingDegrees,
  spotIds,
  tripKey,
  isApiAvailable,
}: DistanceQuery): { measurement: Measurement | null; isPending: boolean } {
  const api = useApi();
  const isScreenFocused = useIsFocused();
  const pollTimeMs = useFeedStore((state) => state.feed?.receivedAtMs);
  const [result, setResult] = useState<{ tripKey: string | undefined; table: Measurement }>();

  const table = result && result.tripKey === tripKey ? result.table : null;
  const plan = origin && planMeasurement(table, origin, spotIds);
  const isRequestNeeded = isApiAvailable && plan !== null && plan.missingSpotIds.length > 0;

  useQuery({
    queryKey: ['distances', travelMode, tripKey, pollTimeMs],
    queryFn: plan
      ? async ({ signal }) => {
          const { baseTable, missingSpotIds } = plan;
          const distances = await api
            .fetchDistances(
              { origin: baseTable.origin, travelMode, spotIds: missingSpotIds, headingDegrees },
              signal,
            )
            .then((newDistances) => ({ ...baseTable.distances, ...newDistances }))
            // An empty table puts every spot on its straight line until the next poll.
            .catch(() => ({}));
          if (!signal.aborted) setResult({ tripKey, table: { ...baseTable, distances } });
          return null;
        }
      : skipToken,
    enabled: isRequestNeeded && isScreenFocused,
    staleTime: Infinity,
  });

  // An outdated table is replaced within a poll. Without the API it only holds near its origin.
  const usableTable = isApiAvailable ? table : plan?.baseTable;
  return {
    measurement: origin && { origin, distances: usableTable?.distances ?? {} },
    isPending: isRequestNeeded && table === null,
  };
}
