import { Path } from 'react-native-svg';

import type { Strategy } from '@/features/preferences/lib/preferences';
import { useIllustrationColors } from '@/hooks/use-illustration-colors';

import { DriverDot, GridPin, ParkingLetter, StreetGrid, type Point } from './map-elements';
import { Scene } from './scene';

const DRIVER: Point = { x: -146, y: 0 };

/** The longer the route, the more free spots around its end. */
const TRIPS: Record<Strategy, { route: string; target: Point }> = {
  closest: { route: 'H-56', target: { x: -56, y: 0 } },
  balanced: { route: 'H0V40', target: { x: 0, y: 40 } },
  maxChances: { route: 'H0V80H100V56', target: { x: 100, y: 56 } },
};

export function StrategyIllustration({ strategy }: { strategy: Strategy }) {
  const colors = useIllustrationColors();
  const { route, target } = TRIPS[strategy];
  return (
    <Scene>
      <StreetGrid>
        <Path d="M-100-68v56M-100 12v56M-88-80h76" stroke={colors.neutral} strokeWidth={3} />
        <Path d="M-88 0h76M0-68v56M-88 80h76" stroke={colors.warning} strokeWidth={5} />
        <Path
          d="M0 12v56M12 0h76M100 12v56M112 80h76M112 0h76M100 92v56M12 80h76"
          stroke={colors.success}
          strokeWidth={8}
        />
        <Path
          d={`M${DRIVER.x} ${DRIVER.y}${route}`}
          fill="none"
          stroke={colors.accent}
          strokeWidth={9}
        />
        <DriverDot {...DRIVER} haloRadii={[24]} />
        <GridPin {...target}>
          <ParkingLetter />
        </GridPin>
      </StreetGrid>
    </Scene>
  );
}
