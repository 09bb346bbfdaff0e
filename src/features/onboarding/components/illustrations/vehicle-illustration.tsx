import { G } from 'react-native-svg';

import type { VehicleSize } from '@/api/types';
import { VehicleDrawing } from '@/features/preferences/components/vehicle-drawing';

import { Scene } from './scene';
import { StreetBackdrop } from './street-backdrop';

export function VehicleIllustration({ size }: { size: VehicleSize | null }) {
  return (
    <Scene>
      <StreetBackdrop groundY={20} />
      <G transform="translate(0 54) scale(1.05)">
        <VehicleDrawing size={size} />
      </G>
    </Scene>
  );
}
