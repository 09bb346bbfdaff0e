import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { SideViewVehicle } from '@/features/preferences/components/vehicle-drawing';
import { VEHICLE_SHAPES } from '@/features/preferences/components/vehicle-shapes';
import { useIllustrationColors } from '@/hooks/use-illustration-colors';

import { ParkingLetter } from './map-elements';
import { Scene } from './scene';

const GROUND_Y = 96;
const STOREY_HEIGHT = 46;
const WINDOW_XS = [14, 49, 84, 119];
const BUILDING_WIDTH = 150;

/** A Haussmann block: stone storeys with iron balconies under a zinc mansard roof. */
function Building({ x, storeyCount }: { x: number; storeyCount: number }) {
  const colors = useIllustrationColors();
  const height = storeyCount * STOREY_HEIGHT;

  return (
    <G transform={`translate(${x} ${GROUND_Y - height})`}>
      <Path d="M26-46h16v16H26zM104-43h22v13h-22z" fill={colors.facadeTrim} />
      <Path d={`M0 0l12-32H${BUILDING_WIDTH - 12}l12 32z`} fill={colors.roof} />
      {WINDOW_XS.map((windowX) => (
        <Path
          key={windowX}
          d={`M${windowX + 3}-5v-13a5.5 5.5 0 0 1 11 0v13z`}
          fill={colors.window}
          stroke={colors.facadeTrim}
          strokeWidth={2}
        />
      ))}
      <Rect
        width={BUILDING_WIDTH}
        height={height}
        fill={colors.facade}
        stroke={colors.facadeTrim}
      />
      {Array.from({ length: storeyCount }, (_, storeyIndex) => (
        <G key={storeyIndex} transform={`translate(0 ${storeyIndex * STOREY_HEIGHT})`}>
          <Rect width={BUILDING_WIDTH} height={3} fill={colors.facadeTrim} />
          {WINDOW_XS.map((windowX, windowIndex) => (
            <G key={windowX} transform={`translate(${windowX} 12)`}>
              <Rect
                width={17}
                height={30}
                rx={2}
                fill={
                  (storeyIndex * 3 + windowIndex + storeyCount) % 5 === 0
                    ? colors.litWindow
                    : colors.window
                }
              />
              <Path d="M8.5 0v30M0 9h17" stroke={colors.facade} />
              <Path
                d="M-2 21h21v10H-2zM3 21v10M8.5 21v10M14 21v10"
                fill="none"
                stroke={colors.roof}
              />
            </G>
          ))}
        </G>
      ))}
    </G>
  );
}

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
      <Rect x={-17} y={-84} width={34} height={60} rx={7} fill={colors.parkedCar} />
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
  const colors = useIllustrationColors();
  return (
    <Scene>
      <Defs>
        <LinearGradient id="signageSky" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.skyTop} />
          <Stop offset={0.6} stopColor={colors.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect x={-180} y={-250} width={360} height={500} fill="url(#signageSky)" />
      <Circle cx={118} cy={-182} r={18} fill={colors.headlight} />
      <G strokeLinecap="round" strokeLinejoin="round">
        <Building x={-240} storeyCount={4} />
        <Building x={60} storeyCount={4} />
        <Building x={-90} storeyCount={5} />
        <Rect x={-180} y={GROUND_Y} width={360} height={160} fill={colors.street} />
        <Rect x={-180} y={GROUND_Y} width={360} height={14} fill={colors.pavement} />
        <Path d="M-180 146H180" stroke={colors.marking} strokeWidth={3} strokeDasharray="16 14" />
        <Path d="M-160 208H180" stroke={colors.marking} strokeWidth={4} strokeDasharray="64 64" />
        <ParkingSign />
        <ParkingMeter />
        <G transform="translate(-150 130) scale(0.95)">
          <SideViewVehicle shape={VEHICLE_SHAPES.cityCar} />
        </G>
      </G>
    </Scene>
  );
}
