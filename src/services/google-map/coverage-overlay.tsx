import { Polygon, Polyline } from 'react-native-maps';

import { MAP_LINE_WIDTH } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';
import type { Coordinates, Coverage } from '@/lib/geometry';

import { toNativePath } from './coordinates';
import { SHAPE_Z_INDEX } from './z-index';

/**
 * Fills the screen at the minimum zoom. The mask cannot be the whole world, because Google Maps
 * draws an edge that spans more than 180 degrees the short way round.
 */
const MASK_RADIUS_DEGREES = 20;

function buildMaskRing([lat, lng]: Coordinates): Coordinates[] {
  return [
    [lat - MASK_RADIUS_DEGREES, lng - MASK_RADIUS_DEGREES],
    [lat - MASK_RADIUS_DEGREES, lng + MASK_RADIUS_DEGREES],
    [lat + MASK_RADIUS_DEGREES, lng + MASK_RADIUS_DEGREES],
    [lat + MASK_RADIUS_DEGREES, lng - MASK_RADIUS_DEGREES],
  ];
}

export function CoverageOverlay({ coverage }: { coverage: Coverage }) {
  const { colors } = useTheme();
  const outerRings = coverage.flatMap((rings) => rings.slice(0, 1));
  const innerRings = coverage.flatMap((rings) => rings.slice(1));
  const firstVertex = outerRings[0]?.[0];
  if (!firstVertex) return null;

  const maskStyle = { fillColor: colors.map.outsideCoverage, strokeColor: 'transparent' };
  return (
    <>
      <Polygon
        coordinates={toNativePath(buildMaskRing(firstVertex))}
        holes={outerRings.map(toNativePath)}
        {...maskStyle}
      />
      {innerRings.map((ring, index) => (
        <Polygon key={index} coordinates={toNativePath(ring)} {...maskStyle} />
      ))}
      {coverage.flat().map((ring, index) => (
        <Polyline
          key={index}
          coordinates={toNativePath(ring)}
          strokeColor={colors.map.coverageOutline}
          strokeWidth={MAP_LINE_WIDTH.coverageOutline}
          zIndex={SHAPE_Z_INDEX.coverageOutline}
        />
      ))}
    </>
  );
}
