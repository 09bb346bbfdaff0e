import { buildSpot } from '@test/builders';

import { isEligible } from './eligibility';

describe('isEligible', () => {
  it.each([
    ['cityCar', true],
    ['compact', true],
    ['sedan', true],
    ['suv', false],
    ['van', false],
  ])('returns for a %s in a sedan-sized spot: %s', (vehicleSize, expected) => {
    const spot = buildSpot({ maxVehicleSize: 'sedan' });

    expect(isEligible(spot, { vehicleSize, spotTypes: ['standard'] })).toBe(expected);
  });

  it('rejects a type that is not selected', () => {
    const spot = buildSpot({ type: 'disabled' });

    expect(isEligible(spot, { vehicleSize: 'cityCar', spotTypes: ['standard'] })).toBe(false);
  });
});
