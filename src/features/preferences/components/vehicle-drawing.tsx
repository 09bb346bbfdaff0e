import { useId } from 'react';
import { Circle, ClipPath, Defs, Ellipse, G, LinearGradient, Path, Stop } from 'react-native-svg';

import type { VehicleSize } from '@/api/types';
import { useIllustrationColors } from '@/hooks/use-illustration-colors';

import { VEHICLE_SHAPES, type VehicleShape } from './vehicle-shapes';

/** Between a bumper and the bay's marking, in view box units. */
const BAY_CLEARANCE = 12;

const SPOKE_ANGLES_DEGREES = [0, 72, 144, 216, 288];

function Wheel({ offset, radius }: { offset: number; radius: number }) {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${offset} ${-radius}) scale(${radius / 16})`}>
      <Circle r={16} fill={colors.tyre} stroke={colors.neutral} strokeWidth={0.6} />
      <Circle r={10.5} fill={colors.rim} />
      {SPOKE_ANGLES_DEGREES.map((angle) => (
        <Path
          key={angle}
          d="M0-3.6L3-8.6Q0-9.8-3-8.6Z"
          fill={colors.glass}
          transform={`rotate(${angle})`}
        />
      ))}
      <Circle r={1.4} fill={colors.glass} />
    </G>
  );
}

function SideViewVehicle({ shape }: { shape: VehicleShape }) {
  const colors = useIllustrationColors();
  const id = useId();
  const { length, wheelRadius, axleOffsets } = shape;

  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <Defs>
        <LinearGradient id={`${id}paint`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.paintHighlight} />
          <Stop offset={0.55} stopColor={colors.accent} />
          <Stop offset={1} stopColor={colors.paintShade} />
        </LinearGradient>
        <ClipPath id={`${id}body`}>
          <Path d={shape.body} />
        </ClipPath>
        <ClipPath id={`${id}glass`}>
          <Path d={shape.glass} />
        </ClipPath>
      </Defs>
      <Ellipse cx={length / 2} rx={length / 2} ry={3} fill={colors.tyre} opacity={0.25} />
      <Path d={shape.body} fill={`url(#${id}paint)`} />
      <Path d={shape.glass} fill={colors.glass} />
      <G clipPath={`url(#${id}glass)`}>
        <Path d={`M${length * 0.6}-110h26l-36 70h-26z`} fill={colors.onAccent} opacity={0.12} />
        <Path d={shape.pillars} stroke={colors.accent} strokeWidth={4} />
      </G>
      <Path d={shape.seams} fill="none" stroke={colors.glass} strokeOpacity={0.3} />
      <Path d={shape.handles} stroke={colors.rim} strokeWidth={2} />
      <Path d={shape.mirror} fill={colors.paintHighlight} />
      <Path d={shape.trim} fill="none" stroke={colors.glass} strokeWidth={3} strokeOpacity={0.7} />
      <G clipPath={`url(#${id}body)`}>
        <Path d={shape.headlight} fill={colors.headlight} />
        <Path d={shape.tailLight} fill={colors.tailLight} />
        {axleOffsets.map((offset) => (
          <Circle
            key={offset}
            cx={offset}
            cy={-wheelRadius}
            r={wheelRadius + 4}
            fill={colors.glass}
          />
        ))}
      </G>
      {axleOffsets.map((offset) => (
        <Wheel key={offset} offset={offset} radius={wheelRadius} />
      ))}
    </G>
  );
}

function VehicleOutline({ shape }: { shape: VehicleShape }) {
  const colors = useIllustrationColors();
  const { body, glass, wheelRadius, axleOffsets } = shape;
  return (
    <G stroke={colors.textSecondary} strokeWidth={1.5} strokeLinecap="round" strokeDasharray="4 5">
      <Path d={body + glass} fill={colors.surface} />
      {axleOffsets.map((offset) => (
        <Circle key={offset} cx={offset} cy={-wheelRadius} r={wheelRadius} fill={colors.surface} />
      ))}
    </G>
  );
}

/**
 * An SVG group whose origin is on the ground, in the middle of a bay of the vehicle's length.
 * The vehicle is a dashed outline when `size` is null.
 */
export function VehicleDrawing({ size }: { size: VehicleSize | null }) {
  const colors = useIllustrationColors();
  const shape = VEHICLE_SHAPES[size ?? 'compact'];
  const bayHalfLength = shape.length / 2 + BAY_CLEARANCE;

  return (
    <>
      <Path
        d={`M${-bayHalfLength} 3v5q0 4 4 4H${bayHalfLength - 4}q4 0 4-4v-5`}
        fill="none"
        stroke={size ? colors.accentText : colors.marking}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <G transform={`translate(${-shape.length / 2} 0)`}>
        {size ? <SideViewVehicle shape={shape} /> : <VehicleOutline shape={shape} />}
      </G>
    </>
  );
}
