import type { LocationAccess, PositionFix } from '@/services/types';

/** Below this speed a GPS heading is noise, or points backwards while reversing. */
export const MIN_HEADING_SPEED_METERS_PER_SECOND = 2;

export function getReliableHeadingDegrees(fix: PositionFix): number | null {
  const isMoving = (fix.speedMetersPerSecond ?? 0) >= MIN_HEADING_SPEED_METERS_PER_SECOND;
  return isMoving ? fix.headingDegrees : null;
}

export function isLocationGranted(access: LocationAccess | undefined): boolean {
  return access === 'precise' || access === 'approximate';
}
