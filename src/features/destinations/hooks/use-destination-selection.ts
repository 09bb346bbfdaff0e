import { useState } from 'react';

import type { AddressSuggestion } from '@/api/types';
import { useTrackEvent } from '@/features/analytics/hooks/use-track-event';
import { useFeedStore } from '@/features/feed/store';
import { useTripStore } from '@/features/map/store';
import { useShowMap } from '@/hooks/use-show-map';
import { isInsideCoverage } from '@/lib/geometry';

interface DestinationSelection {
  /** Sets the trip's destination and shows the map, unless it is outside coverage. */
  selectDestination: (destination: AddressSuggestion) => void;
  /** The destination that was just refused, until `dismissRejection` is called. */
  rejectedDestination: AddressSuggestion | null;
  dismissRejection: () => void;
}

export function useDestinationSelection(): DestinationSelection {
  const showMap = useShowMap();
  const trackEvent = useTrackEvent();
  const coverage = useFeedStore((state) => state.feed?.coverage);
  const [rejectedDestination, setRejectedDestination] = useState<AddressSuggestion | null>(null);

  function selectDestination({ label, address, lat, lng }: AddressSuggestion) {
    const destination = { label, address, lat, lng };
    // Without a feed the coverage is unknown, and the geocoder's own check stands.
    if (coverage && !isInsideCoverage(destination, coverage)) {
      setRejectedDestination(destination);
      return;
    }
    useTripStore.setState({ destination });
    trackEvent('destinationSelected');
    showMap();
  }

  return {
    selectDestination,
    rejectedDestination,
    dismissRejection: () => setRejectedDestination(null),
  };
}
