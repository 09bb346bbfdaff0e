import type { Measurement } from '@/features/spots/lib/ranking';
import { getDistanceMeters, type LatLng } from '@/lib/geometry';

/** Route distances are measured again once their origin has moved this far. */
const MAX_ORIGIN_DRIFT_METERS = 100;

/**
 * Returns the table to extend and the spots it lacks: the new spots while `origin` is near the
 * table's own, and otherwise all of them, in an empty table.
 */
export function planMeasurement(
  table: Measurement | null,
  origin: LatLng,
  spotIds: string[],
): { baseTable: Measurement; missingSpotIds: string[] } {
  const isReusable =
    table !== null && getDistanceMeters(table.origin, origin) < MAX_ORIGIN_DRIFT_METERS;
  const baseTable = isReusable ? table : { origin, distances: {} };
  return { baseTable, missingSpotIds: spotIds.filter((id) => !(id in baseTable.distances)) };
}
