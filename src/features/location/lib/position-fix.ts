import type { LocationAccess, PositionFix } from '@/services/types';

/** Below this speed a GPS heading is noise, or points backwards while reversing. */
const MIN_HEADING_SPEED_METERS_PER_SECOND = 2;

/** A less accurate fix comes from a cell tower or from approximate location. */
const MAX_USABLE_ACCURACY_METERS = 100;

export function isUsableFix(fix: PositionFix): boolean {
  return (fix.accuracyMeters ?? 0) <= MAX_USABLE_ACCURACY_METERS;
}

export function getReliableHeadingDegrees(fix: PositionFix): number | null {
  const isMoving = (fix.speedMetersPerSecond ?? 0) >= MIN_HEADING_SPEED_METERS_PER_SECOND;
  return isMoving ? fix.headingDegrees : null;
}

export function isLocationGranted(access: LocationAccess | undefined): boolean {
  return access === 'precise' || access === 'approximate';
}
