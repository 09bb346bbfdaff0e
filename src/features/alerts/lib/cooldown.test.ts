import { NOW_MS } from '@test/builders';

import { getRemainingCooldownMs } from './cooldown';

const ENTRY = { zoneId: 'zone-1', firedAt: new Date(NOW_MS) };

describe('getRemainingCooldownMs', () => {
  it.each([
    [0, 600_000],
    [599_999, 1],
    [600_000, 0],
    [900_000, 0],
  ])('after %i ms returns %i', (elapsedMs, expectedMs) => {
    expect(getRemainingCooldownMs(ENTRY, NOW_MS + elapsedMs)).toBe(expectedMs);
  });

  it('survives a small correction of the clock', () => {
    expect(getRemainingCooldownMs(ENTRY, NOW_MS - 2_000)).toBe(602_000);
  });

  it('ends when the clock is set back by more than a cooldown', () => {
    expect(getRemainingCooldownMs(ENTRY, NOW_MS - 3_600_000)).toBe(0);
  });
});
