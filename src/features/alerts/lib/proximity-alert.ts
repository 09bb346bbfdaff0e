import type { TFunction } from 'i18next';

import type { Feed } from '@/features/feed/lib/feed';
import { isUsableFix } from '@/features/location/lib/position-fix';
import type { SpotFilter } from '@/features/spots/lib/eligibility';
import { findFreeSpots } from '@/features/spots/lib/free-spots';
import type { MeasuredSpot } from '@/features/spots/lib/ranking';
import { resolveSpot } from '@/features/spots/lib/resolve-spot';
import { createFormatters } from '@/lib/format';
import { getDistanceMeters, getPolygonDistanceMeters } from '@/lib/geometry';
import type { NotificationText, PositionFix } from '@/services/types';

/** From the driver to the zone's polygon. */
const ALERT_RADIUS_METERS = 300;

export interface ProximityAlert {
  /** Every zone that qualifies. They share one notification, and all start their cooldown. */
  zoneIds: string[];
  /** Measured in a straight line. */
  nearestSpot: MeasuredSpot;
}

interface AlertQuery {
  fix: PositionFix;
  filter: SpotFilter;
  serverNowMs: number;
  excludedZoneIds: string[];
}

/** Returns null unless a zone within the radius has an eligible spot that is free and not stale. */
export function findProximityAlert(
  feed: Feed,
  { fix, filter, serverNowMs, excludedZoneIds }: AlertQuery,
): ProximityAlert | null {
  if (!isUsableFix(fix)) return null;

  const nearbyZoneIds = [...feed.zones.values()]
    .filter(({ id }) => !excludedZoneIds.includes(id))
    .filter(({ polygon }) => getPolygonDistanceMeters(fix, [polygon]) <= ALERT_RADIUS_METERS)
    .map(({ id }) => id);
  if (nearbyZoneIds.length === 0) return null;

  const freeSpots = findFreeSpots(feed, filter)
    .flatMap(({ id }) => resolveSpot(feed, id, serverNowMs) ?? [])
    .filter(({ segment, isStale }) => !isStale && nearbyZoneIds.includes(segment.zoneId))
    .map((resolved) => ({ ...resolved, distanceMeters: getDistanceMeters(fix, resolved.spot) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters);

  const [nearestSpot] = freeSpots;
  if (!nearestSpot) return null;
  return { zoneIds: [...new Set(freeSpots.map(({ segment }) => segment.zoneId))], nearestSpot };
}

export function formatAlertText(
  { spot, segment, distanceMeters }: MeasuredSpot,
  t: TFunction,
): NotificationText {
  const values = {
    street: segment.streetName,
    distance: createFormatters(t).formatDistance(distanceMeters),
  };
  const body =
    spot.type === 'standard'
      ? t('alerts.body', values)
      : t('alerts.bodyWithCondition', { ...values, condition: t(`spots.condition.${spot.type}`) });
  return { title: t('alerts.title'), body };
}
