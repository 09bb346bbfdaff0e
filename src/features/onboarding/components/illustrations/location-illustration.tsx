import { Path } from 'react-native-svg';

import { useIllustrationColors } from '@/hooks/use-illustration-colors';

import { DriverDot, StreetGrid } from './map-elements';
import { Scene } from './scene';

export function LocationIllustration() {
  const colors = useIllustrationColors();
  return (
    <Scene>
      <StreetGrid>
        <DriverDot x={0} y={0} haloRadii={[136, 84, 36]} />
        <Path d="M-100 12v56M12-80h76" stroke={colors.warning} strokeWidth={5} />
        <Path d="M100 12v56M-100-68v56M-88 80h76" stroke={colors.success} strokeWidth={8} />
      </StreetGrid>
    </Scene>
  );
}
