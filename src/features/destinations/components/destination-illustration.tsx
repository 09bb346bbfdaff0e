import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useIllustrationColors } from '@/hooks/use-illustration-colors';

const WIDTH = 280;
const HEIGHT = 200;
const WINDOW_COLUMN_XS = [10, 32, 54, 76];
const WINDOW_ROW_YS = [8, 34];

const PIN_PATH = 'M0 28C-3 22-5 19-9 17.9A20 20 0 1 1 9 17.9C5 19 3 22 0 28z';
const STAR_PATH = 'M0-10 2.9-3.9 9.5-3.1 4.7 1.5 5.9 8.1 0 4.9-5.9 8.1-4.7 1.5-9.5-3.1-2.9-3.9z';

/** A starred building with a free bay in front of it. */
export function DestinationIllustration({ height }: { height: number }) {
  const colors = useIllustrationColors();
  const skyId = useId();
  const frameId = useId();

  return (
    <View aria-hidden>
      <Svg width={(height * WIDTH) / HEIGHT} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.skyTop} />
            <Stop offset={1} stopColor={colors.skyBottom} />
          </LinearGradient>
          <ClipPath id={frameId}>
            <Rect width={WIDTH} height={HEIGHT} rx={24} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${frameId})`}>
          <Rect width={WIDTH} height={HEIGHT} fill={`url(#${skyId})`} />
          <G opacity={0.5}>
            <Building transform="translate(4 91) scale(0.82)" />
            <Building transform="translate(196 91) scale(0.82)" />
          </G>
          <Building transform="translate(92 76)" isLit />
          <Rect y={160} width={WIDTH} height={8} fill={colors.pavement} />
          <Rect y={168} width={WIDTH} height={32} fill={colors.street} />
          <Path d="M104 172h72l8 20H96z" fill={colors.success} fillOpacity={0.18} />
          <Path
            d="M116 172h-12l-8 20h14M164 172h12l8 20h-14"
            fill="none"
            stroke={colors.success}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Car transform="translate(18 186)" />
          <Car transform="translate(198 186)" />
          <G transform="translate(140 32)">
            <Path d={PIN_PATH} fill={colors.onAccent} />
            <Circle r={17} fill={colors.accent} />
            <Path
              d={STAR_PATH}
              fill={colors.onAccent}
              stroke={colors.onAccent}
              strokeLinejoin="round"
            />
          </G>
        </G>
      </Svg>
    </View>
  );
}

/** 96 by 84 units, under a mansard roof. The origin is the facade's top left corner. */
function Building({ transform, isLit = false }: { transform: string; isLit?: boolean }) {
  const colors = useIllustrationColors();
  const windowColor = isLit ? colors.litWindow : colors.window;
  return (
    <G transform={transform}>
      <Path d="M14-26h9v10h-9zM74-24h8v8h-8z" fill={colors.facadeTrim} />
      <Path d="M0 0 8-18h80L96 0z" fill={colors.roof} />
      <Rect width={96} height={84} fill={colors.facade} />
      <Path d="M-2 0h100M0 28h96M0 54h96" stroke={colors.facadeTrim} strokeWidth={3} />
      {WINDOW_COLUMN_XS.map((x) => (
        <G key={x} fill={windowColor}>
          <Rect x={x + 2} y={-12} width={6} height={8} rx={3} />
          {WINDOW_ROW_YS.map((y) => (
            <Rect key={y} x={x} y={y} width={10} height={16} rx={1.5} />
          ))}
        </G>
      ))}
      <Path d="M10 62h20v14H10zM66 62h20v14H66z" fill={windowColor} />
      <Path d="M39 84V69a9 9 0 0 1 18 0v15z" fill={isLit ? colors.accent : colors.roof} />
    </G>
  );
}

/** 64 units long, seen from the side. The origin is the rear bumper, at the axles' height. */
function Car({ transform }: { transform: string }) {
  const colors = useIllustrationColors();
  return (
    <G transform={transform}>
      <Path
        d="M3 0Q0 0 0-3v-8l7-11q2-2 5-2h22q3 0 5 2l9 8 12 2q4 1 4 5v4q0 3-3 3z"
        fill={colors.parkedCar}
      />
      <Path d="M7-14l4-7h11v7zM25-21h10l8 7H25z" fill={colors.glass} />
      {[13, 51].map((cx) => (
        <Circle key={cx} cx={cx} r={4} fill={colors.rim} stroke={colors.tyre} strokeWidth={3.5} />
      ))}
    </G>
  );
}
