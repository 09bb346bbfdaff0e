import { useEffect, useEffectEvent } from 'react';

import { useFeedStore } from '@/features/feed/store';
import { useGuidanceStore } from '@/features/guidance/store';
import { findBestSpotOnSegment } from '@/features/map/lib/segment-lines';
import { usePreferences } from '@/features/preferences/hooks/use-preferences';
import type { SpotFilter } from '@/features/spots/lib/eligibility';
import { useServices } from '@/hooks/use-dependencies';
import { useShowMap } from '@/hooks/use-show-map';

import { useAlertStore } from '../store';

/** Returns the spot that the zone's alert named or, if it was taken since, another on its street. */
function findAlertedSpotId(zoneId: string, filter: SpotFilter): string | undefined {
  const { lastAlert } = useAlertStore.getState();
  const { feed } = useFeedStore.getState();
  if (!feed || lastAlert?.zoneId !== zoneId) return undefined;

  const spot = feed.spots.get(lastAlert.spotId);
  if (spot?.status !== 'taken') return spot?.id;
  return (findBestSpotOnSegment(feed, spot.segmentId, filter) ?? spot).id;
}

/** Shows a tapped alert's street on the map, unless that would interrupt guidance. */
export function useAlertTaps(): void {
  const { notifier } = useServices();
  const filter = usePreferences();
  const showMap = useShowMap();

  const handleTap = useEffectEvent((zoneId: string) => {
    if (!useGuidanceStore.getState().session) showMap(findAlertedSpotId(zoneId, filter));
  });

  useEffect(() => notifier.watchTaps((zoneId) => handleTap(zoneId)), [notifier]);
}
