import type { Spot, SpotType, VehicleSize } from '@/api/types';

/** From smallest to largest. */
export const VEHICLE_SIZES = [
  'cityCar',
  'compact',
  'sedan',
  'suv',
  'van',
] as const satisfies VehicleSize[];

export const SPOT_TYPES = [
  'standard',
  'delivery',
  'disabled',
  'carpool',
  'evCharging',
  'shortStop',
] as const satisfies SpotType[];

export interface SpotFilter {
  vehicleSize: VehicleSize;
  spotTypes: readonly SpotType[];
}

export function isEligible(spot: Spot, { vehicleSize, spotTypes }: SpotFilter): boolean {
  return (
    spotTypes.includes(spot.type) &&
    VEHICLE_SIZES.indexOf(spot.maxVehicleSize) >= VEHICLE_SIZES.indexOf(vehicleSize)
  );
}
