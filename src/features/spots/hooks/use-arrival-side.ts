import { skipToken, useQuery } from '@tanstack/react-query';

import type { RelativeSide } from '@/api/types';
import { getArrivalSide, getFinalBearingDegrees } from '@/features/guidance/lib/arrival-side';
import { useSettledPosition } from '@/features/location/hooks/use-settled-position';
import { getReliableHeadingDegrees } from '@/features/location/lib/position-fix';
import { useApi } from '@/hooks/use-dependencies';

import type { ResolvedSpot } from '../lib/resolve-spot';

/** Returns the side that the spot will be on at the end of the drive; null without a route. */
export function useArrivalSide(
  { spot, segment }: ResolvedSpot,
  canRoute: boolean,
): RelativeSide | null {
  const api = useApi();
  // One-way rules fix the direction of arrival, so the first position is enough.
  const fix = useSettledPosition(Infinity);

  const { data: route } = useQuery({
    queryKey: ['arrivalRoute', spot.id],
    queryFn:
      fix && canRoute
        ? ({ signal }) => {
            const headingDegrees = getReliableHeadingDegrees(fix);
            return api.fetchRoute({ from: fix, to: spot, spotId: spot.id, headingDegrees }, signal);
          }
        : skipToken,
  });

  return getArrivalSide(spot, segment, route ? getFinalBearingDegrees(route.polyline) : null);
}
