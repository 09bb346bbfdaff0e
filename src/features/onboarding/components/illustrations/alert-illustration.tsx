import { Circle, Path } from 'react-native-svg';

import { useIllustrationColors } from '@/hooks/use-illustration-colors';

import { DriverDot, GridPin, StreetGrid } from './map-elements';
import { Scene } from './scene';

const BELL_PATH =
  'M0-9.5c-4.2 0-6.4 3.2-6.4 7v3.2L-8.3 4q-.6 1.4 1 1.4H7.3q1.6 0 1-1.4L6.4.7v-3.2c0-3.8-2.2-7-6.4-7zM-2.8 7a2.8 2.8 0 0 0 5.6 0z';

export function AlertIllustration() {
  const colors = useIllustrationColors();
  return (
    <Scene>
      <StreetGrid>
        <Circle
          cx={50}
          cy={10}
          r={112}
          fill={colors.success}
          fillOpacity={0.1}
          stroke={colors.success}
          strokeWidth={1.5}
          strokeDasharray="3 7"
        />
        <Path d="M12 0h76M100 12v56M12 80h76" stroke={colors.success} strokeWidth={8} />
        <Path d="M-100 300V0h38" fill="none" stroke={colors.accent} strokeWidth={7} />
        <DriverDot x={-62} y={0} haloRadii={[26]} />
        <GridPin x={50} y={0}>
          <Path d={BELL_PATH} fill={colors.onAccent} />
        </GridPin>
      </StreetGrid>
    </Scene>
  );
}
