import { Circle, G, Path, Rect } from 'react-native-svg';

import { VehicleDrawing } from '@/features/preferences/components/vehicle-drawing';
import { useIllustrationColors } from '@/hooks/use-illustration-colors';

import { ParkingLetter } from './map-elements';
import { Scene } from './scene';
import { StreetBackdrop } from './street-backdrop';

const GROUND_Y = 80;

function ParkingSign() {
  const colors = useIllustrationColors();
  return (
    <G transform="translate(62 0)">
      <Rect x={-3} y={-60} width={6} height={GROUND_Y + 66} rx={2} fill={colors.neutral} />
      <G transform="translate(0 -62)">
        <Rect
          x={-40}
          y={-40}
          width={80}
          height={80}
          rx={12}
          fill={colors.accent}
          stroke={colors.onAccent}
          strokeWidth={5}
        />
        <G transform="scale(2.6)">
          <ParkingLetter />
        </G>
      </G>
      <Rect
        x={-36}
        y={-14}
        width={72}
        height={30}
        rx={6}
        fill={colors.onAccent}
        stroke={colors.neutral}
      />
      <Circle cx={-19} cy={1} r={8} fill="none" stroke={colors.glass} strokeWidth={2} />
      <Path d="M-19-3v4l3 2M-3-3h28M-3 5h18" fill="none" stroke={colors.glass} strokeWidth={2.4} />
    </G>
  );
}

function ParkingMeter() {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(128 ${GROUND_Y + 6})`}>
      <Rect x={-12} y={-30} width={24} height={30} fill={colors.glass} />
      <Rect x={-17} y={-84} width={34} height={60} rx={7} fill={colors.meter} />
      <Path d="M-18-88l36-6" stroke={colors.glass} strokeWidth={5} />
      <Rect x={-11} y={-75} width={22} height={14} rx={2} fill={colors.successTint} />
      <Path d="M-6-68H6" stroke={colors.success} strokeWidth={2.5} />
      <Path
        d="M-8-53h.1m7.9 0h.1m7.9 0h.1M-8-46h.1m7.9 0h.1m7.9 0h.1M-7-34H7"
        stroke={colors.glass}
        strokeWidth={3.5}
      />
    </G>
  );
}

export function SignageIllustration() {
  return (
    <Scene>
      <StreetBackdrop groundY={GROUND_Y} />
      <G strokeLinecap="round" strokeLinejoin="round">
        <ParkingSign />
        <ParkingMeter />
      </G>
      <G transform={`translate(-62 ${GROUND_Y + 36}) scale(0.95)`}>
        <VehicleDrawing size="cityCar" />
      </G>
    </Scene>
  );
}
