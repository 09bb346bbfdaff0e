import Svg, { G, Path, Text } from 'react-native-svg';

import type { Maneuver } from '@/api/types';
import { FONT_FAMILY } from '@/constants/design';

import { describeManeuver, type ManeuverAction } from '../lib/maneuver-actions';

const VIEW_BOX_SIZE = 48;

interface ArrowShape {
  /** The path that the car takes. */
  line: string;
  /** The arrowhead's base and its direction, clockwise from up. */
  head?: [x: number, y: number, rotationDegrees: number];
  /** The roads that it does not take, drawn faintly. */
  otherRoads?: string;
}

const STRAIGHT: ArrowShape = { line: 'M24 43V16', head: [24, 16, 0] };
const RAMP: ArrowShape = {
  line: 'M15 43V36Q15 30 19.5 25.5L29 16',
  head: [29, 16, 45],
  otherRoads: 'M15 36V7',
};

/** Drawn for the right-hand side, and mirrored for the left. */
const SHAPES: Record<ManeuverAction, ArrowShape> = {
  depart: STRAIGHT,
  straight: STRAIGHT,
  slightTurn: { line: 'M17 43V31Q17 26 20.5 22.5L28 15', head: [28, 15, 45] },
  turn: { line: 'M11 43V26A9 9 0 0 1 20 17H32', head: [32, 17, 90] },
  sharpTurn: { line: 'M12 43V13A4.5 4.5 0 0 1 19.7 9.8L33 24', head: [33, 24, 137] },
  uTurn: { line: 'M10 43V18A11.5 11.5 0 0 1 33 18V29', head: [33, 29, 180] },
  endOfRoad: { line: 'M19 43V24A8 8 0 0 1 27 16H34', head: [34, 16, 90], otherRoads: 'M4 16H27' },
  fork: {
    line: 'M22 43V34Q22 28 26 23.5L33 16',
    head: [33, 16, 42],
    otherRoads: 'M22 34Q22 28 18 23.5L7 11',
  },
  merge: {
    line: 'M11 43V41Q11 36 17 33T28 21V15',
    head: [28, 15, 0],
    otherRoads: 'M28 21V43',
  },
  onRamp: RAMP,
  offRamp: RAMP,
  roundabout: {
    line: 'M24 45.5V40A10 10 0 0 0 24 20V11',
    head: [24, 11, 0],
    otherRoads: 'M24 20A10 10 0 0 0 24 40',
  },
  exitRoundabout: {
    line: 'M18 40A11 11 0 0 0 25.8 21.2L32 15',
    head: [32, 15, 45],
    otherRoads: 'M25.8 21.2A11 11 0 1 0 18 40',
  },
  // The app's mark: a P between two bay brackets.
  arrive: {
    line: 'M19 35V13H25A6.5 6.5 0 0 1 25 26H19',
    otherRoads: 'M10 6H5V42H10M38 6H43V42H38',
  },
};

interface ArrowProps {
  size: number;
  color: string;
}

function Arrow({ shape, color }: { shape: ArrowShape; color: string }) {
  const { line, head, otherRoads } = shape;
  return (
    <G fill="none" stroke={color} strokeWidth={5} strokeLinecap="round" strokeLinejoin="round">
      {otherRoads && <Path d={otherRoads} strokeWidth={4} opacity={0.4} />}
      <Path d={line} />
      {head && (
        <Path
          d="M-8 0L0 -9.5L8 0Z"
          fill={color}
          strokeWidth={2.5}
          transform={`translate(${head[0]} ${head[1]}) rotate(${head[2]})`}
        />
      )}
    </G>
  );
}

const VIEW_BOX = `0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;

export function ManeuverArrow({ maneuver, size, color }: ArrowProps & { maneuver: Maneuver }) {
  const { action, side } = describeManeuver(maneuver);
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <G transform={side === 'left' ? `translate(${VIEW_BOX_SIZE} 0) scale(-1 1)` : undefined}>
        <Arrow shape={SHAPES[action]} color={color} />
      </G>
      {action === 'roundabout' && maneuver.exitNumber !== null && (
        <Text
          x={24}
          y={34.3}
          fill={color}
          fontFamily={FONT_FAMILY.semiBold}
          fontSize={12}
          textAnchor="middle"
        >
          {maneuver.exitNumber}
        </Text>
      )}
    </Svg>
  );
}

/** Points at the target when there is no route. `degrees` is clockwise from up. */
export function BearingArrow({ degrees, size, color }: ArrowProps & { degrees: number }) {
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <G transform={`rotate(${degrees} 24 24)`}>
        <Arrow shape={STRAIGHT} color={color} />
      </G>
    </Svg>
  );
}
