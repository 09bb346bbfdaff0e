import { PALETTES } from '@/constants/design';
import { buildFeed, buildPreferences, buildSpot, NOW_MS } from '@test/builders';

import { buildSegmentLines } from './segment-lines';

const colors = PALETTES.dark;

function buildLine(spotCount, { spot = {}, serverNowMs = NOW_MS } = {}) {
  const spots = Array.from({ length: spotCount }, (_, index) =>
    buildSpot({ id: `${index}`, ...spot }),
  );
  const filter = buildPreferences({ vehicleSize: 'van' });
  return buildSegmentLines(buildFeed({ spots }), { filter, colors, serverNowMs })[0];
}

describe('buildSegmentLines', () => {
  it.each([
    [0, 'neutral'],
    [1, 'warning'],
    [2, 'warning'],
    [3, 'success'],
  ])('colours %d free spots as %s', (spotCount, colorName) => {
    expect(buildLine(spotCount).color).toBe(colors[colorName]);
  });

  it('gives each level its own width', () => {
    expect(new Set([0, 1, 3].map((spotCount) => buildLine(spotCount).width)).size).toBe(3);
  });

  it.each([{ maxVehicleSize: 'suv' }, { type: 'delivery' }, { status: 'unknown' }])(
    'does not count spots with %o for a van',
    (spot) => {
      expect(buildLine(3, { spot }).color).toBe(colors.neutral);
    },
  );

  it('hatches a segment that was last confirmed over 120 s ago', () => {
    expect(buildLine(3, { serverNowMs: NOW_MS + 121_000 }).isHatched).toBe(true);
  });
});
