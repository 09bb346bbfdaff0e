import type { AddressSuggestion } from '@/api/types';
import type { Feed } from '@/features/feed/lib/feed';
import { getReliableHeadingDegrees } from '@/features/location/lib/position-fix';
import { usePreferences } from '@/features/preferences/hooks/use-preferences';
import { findCandidates, findUntakenSpots } from '@/features/spots/lib/candidates';
import type { PositionFix } from '@/services/types';

import { useRouteDistances } from './use-route-distances';
import { suggestSpots, type Suggestion } from '../lib/suggestions';

interface SuggestionInputs {
  feed: Feed | null;
  driver: PositionFix | null;
  destination: AddressSuggestion | null;
  serverNowMs: number;
  isApiAvailable: boolean;
}

/** Returns the best spots around the anchor, or null while they cannot be ranked yet. */
export function useSuggestions({
  feed,
  driver,
  destination,
  serverNowMs,
  isApiAvailable,
}: SuggestionInputs): Suggestion[] | null {
  const preferences = usePreferences();
  const anchor = destination ?? driver;
  // Unfiltered, so that changing a filter needs no request.
  const spotIds = feed && anchor ? findUntakenSpots(feed, anchor).map(({ id }) => id) : [];
  const tripKey = destination ? `${destination.lat},${destination.lng}` : undefined;

  const driving = useRouteDistances({
    travelMode: 'driving',
    origin: driver,
    headingDegrees: driver && getReliableHeadingDegrees(driver),
    spotIds,
    tripKey,
    isApiAvailable,
  });
  const walking = useRouteDistances({
    travelMode: 'walking',
    origin: destination,
    spotIds,
    tripKey,
    isApiAvailable,
  });

  if (!feed || !anchor || driving.isPending || walking.isPending) return null;
  return suggestSpots(findCandidates(feed, { anchor, filter: preferences, serverNowMs }), {
    strategy: preferences.strategy,
    driving: driving.measurement,
    walking: walking.measurement,
  });
}
