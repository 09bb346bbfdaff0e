import { useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useIllustrationColors } from '@/hooks/use-illustration-colors';

const STOREY_HEIGHT = 46;
const WINDOW_XS = [14, 49, 84, 119];
const BUILDING_WIDTH = 150;

/** A Haussmann block: stone storeys with iron balconies under a zinc mansard roof. */
function Building({ x, storeyCount }: { x: number; storeyCount: number }) {
  const colors = useIllustrationColors();
  const height = storeyCount * STOREY_HEIGHT;

  return (
    <G transform={`translate(${x} ${-height})`}>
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

/** A Paris street seen from across the road. `groundY` is where the buildings meet the pavement. */
export function StreetBackdrop({ groundY }: { groundY: number }) {
  const colors = useIllustrationColors();
  const skyId = useId();
  return (
    <G transform={`translate(0 ${groundY})`} strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.skyTop} />
          <Stop offset={0.6} stopColor={colors.skyBottom} />
        </LinearGradient>
      </Defs>
      <Rect x={-180} y={-350} width={360} height={350} fill={`url(#${skyId})`} />
      <Building x={-240} storeyCount={3} />
      <Building x={60} storeyCount={3} />
      <Building x={-90} storeyCount={4} />
      {/* Fades the buildings, so that the foreground stands out. */}
      <Rect x={-180} y={-350} width={360} height={350} fill={`url(#${skyId})`} opacity={0.4} />
      <Circle cx={122} cy={-262} r={16} fill={colors.headlight} />
      <Rect x={-180} width={360} height={250} fill={colors.asphalt} />
      <Rect x={-180} width={360} height={14} fill={colors.pavement} />
      <Path d="M-160 104H180" stroke={colors.roadLine} strokeWidth={4} strokeDasharray="64 64" />
    </G>
  );
}
