import { Path } from 'react-native-svg';

import { useIllustrationColors } from '@/hooks/use-illustration-colors';

import { DriverDot, GridPin, ParkingLetter, StreetGrid } from './map-elements';
import { Scene } from './scene';

export function LiveMapIllustration() {
  const colors = useIllustrationColors();
  return (
    <Scene>
      <StreetGrid>
        <Path
          d="M-88-80h76M0 12v56M112 80h76M100-148v56M-88 160h76M-100 12v56M12-160h76"
          stroke={colors.neutral}
          strokeWidth={3}
        />
        <Path
          d="M-88 0h76M100 12v56M0-148v56M-188 80h76M0 172v56M112-80h76"
          stroke={colors.warning}
          strokeWidth={5}
        />
        <Path
          d="M12 0h76M0-68v56M12 80h76M-100-68v56M-100 92v56M12-80h76M12 160h76M100-228v56"
          stroke={colors.success}
          strokeWidth={8}
        />
        <DriverDot x={-58} y={80} haloRadii={[28]} />
        <GridPin x={52} y={0}>
          <ParkingLetter />
        </GridPin>
      </StreetGrid>
    </Scene>
  );
}
