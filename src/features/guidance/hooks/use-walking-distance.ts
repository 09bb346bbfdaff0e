import { skipToken, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/use-dependencies';
import { getDistanceMeters } from '@/lib/geometry';

import type { ParkingSummary } from '../lib/summary';

/** Returns the walk to the destination: the straight line until, or unless, the API has a route. */
export function useWalkingDistanceMeters({ spot, destination }: ParkingSummary): number | null {
  const api = useApi();
  const { data: distances } = useQuery({
    queryKey: ['walk', spot.id, destination],
    queryFn: destination
      ? ({ signal }) =>
          api.fetchDistances(
            { origin: destination, travelMode: 'walking', spotIds: [spot.id] },
            signal,
          )
      : skipToken,
  });

  return destination && (distances?.[spot.id] ?? getDistanceMeters(spot, destination));
}
