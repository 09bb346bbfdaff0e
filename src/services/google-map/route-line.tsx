import { Polyline } from 'react-native-maps';

import { MAP_LINE_WIDTH } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';
import type { Coordinates } from '@/lib/geometry';

import { toNativePath } from './coordinates';
import { SHAPE_Z_INDEX } from './z-index';

export function RouteLine({ route }: { route: Coordinates[] }) {
  const { colors } = useTheme();
  const path = toNativePath(route);
  return (
    <>
      <Polyline
        coordinates={path}
        strokeColor={colors.map.routeCasing}
        strokeWidth={MAP_LINE_WIDTH.routeCasing}
        zIndex={SHAPE_Z_INDEX.routeCasing}
      />
      <Polyline
        coordinates={path}
        strokeColor={colors.accent}
        strokeWidth={MAP_LINE_WIDTH.route}
        zIndex={SHAPE_Z_INDEX.route}
      />
    </>
  );
}
