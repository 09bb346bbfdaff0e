import { useEffect, useEffectEvent } from 'react';

import { useFeedStore } from '@/features/feed/store';
import { useGuidanceStore } from '@/features/guidance/store';
import { usePreferences } from '@/features/preferences/hooks/use-preferences';
import type { SpotFilter } from '@/features/spots/lib/eligibility';
import { findBestSpot } from '@/features/spots/lib/free-spots';
import { useServices } from '@/hooks/use-dependencies';
import { useShowMap } from '@/hooks/use-show-map';

import { useAlertStore } from '../store';

/**
 * Returns the spot that the zone's alert named or, if it was taken since, another on its street.
 * That spot is not stored, so an alert from an earlier launch gets the zone's best spot.
 */
function findAlertedSpotId(zoneId: string, filter: SpotFilter): string | undefined {
  const { lastAlert } = useAlertStore.getState();
  const { feed } = useFeedStore.getState();
  if (!feed) return undefined;

  const spot = lastAlert?.zoneId === zoneId ? feed.spots.get(lastAlert.spotId) : undefined;
  if (!spot) return findBestSpot(feed, filter, (segment) => segment.zoneId === zoneId)?.id;
  if (spot.status !== 'taken') return spot.id;
  return (findBestSpot(feed, filter, ({ id }) => id === spot.segmentId) ?? spot).id;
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
