import { useFeedPolling } from '@/features/feed/hooks/use-feed-polling';
import { useServerNow } from '@/features/feed/hooks/use-server-now';
import { useFeedStore } from '@/features/feed/store';
import { useLocationAccess } from '@/features/location/hooks/use-location-access';
import { useSettledPosition } from '@/features/location/hooks/use-settled-position';
import { useIsOnline } from '@/hooks/use-device-state';
import { isNearCoverage } from '@/lib/geometry';

import { useTripStore } from '../store';
import { useSuggestions } from './use-suggestions';

/** A smaller move is GPS noise or a car creeping in traffic, and recomputes nothing. */
const SETTLE_DISTANCE_METERS = 20;
const STALENESS_CHECK_INTERVAL_MS = 5_000;

/** Everything that the parts of the Map page share. */
export function useMapState() {
  const { isFailing: isFeedFailing } = useFeedPolling();
  const feed = useFeedStore((state) => state.feed);
  const destination = useTripStore((state) => state.destination);
  const serverNowMs = useServerNow(feed, STALENESS_CHECK_INTERVAL_MS);
  const isOnline = useIsOnline();
  const { access } = useLocationAccess();
  const position = useSettledPosition(SETTLE_DISTANCE_METERS);
  // An approximate position can be kilometres off, which is no base for distances or guidance.
  const driver = access === 'precise' ? position : null;
  const suggestions = useSuggestions({
    feed,
    driver,
    destination,
    serverNowMs,
    isApiAvailable: isOnline && !isFeedFailing,
  });

  return {
    feed,
    isFeedFailing,
    isOnline,
    serverNowMs,
    access,
    destination,
    anchor: destination ?? driver,
    isAnchorOutsideCoverage:
      !destination && driver !== null && feed !== null && !isNearCoverage(driver, feed.coverage),
    suggestions,
    canGuide: isOnline && access === 'precise',
  };
}

export type MapState = ReturnType<typeof useMapState>;
