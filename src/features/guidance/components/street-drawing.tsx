import Svg, { ClipPath, Defs, G, Path, Rect, Text } from 'react-native-svg';

import type { NumberSide, RelativeSide, SpotStatus } from '@/api/types';
import { FONT_FAMILY, RADIUS, type ColorName } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

const WIDTH = 120;
const HEIGHT = 140;

/** The centres of the two parking lanes, and of the bays in each. */
const LANE_X = { left: 24, right: 96 };
const BAY_Y = { far: -2, target: 46, near: 94, nearest: 142 };

const BAY_COLORS: Record<SpotStatus, { outline: ColorName; fill: ColorName }> = {
  free: { outline: 'success', fill: 'successTint' },
  taken: { outline: 'danger', fill: 'dangerTint' },
  unknown: { outline: 'accentText', fill: 'accentTint' },
};

const HOUSE_NUMBERS: Record<NumberSide, number[]> = { odd: [5, 3, 1], even: [6, 4, 2] };

function Car({ x, y, body, glass }: { x: number; y: number; body: string; glass: string }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-10} y={-19} width={20} height={38} rx={7} fill={body} />
      <Path d="M-7.5 -8Q0 -12 7.5 -8L6 -2.5H-6ZM-6 9H6L7 13.5Q0 15.5 -7 13.5Z" fill={glass} />
    </G>
  );
}

interface BayProps {
  x: number;
  y: number;
  status: SpotStatus;
  isHorizontal?: boolean;
}

function Bay({ x, y, status, isHorizontal = false }: BayProps) {
  const { colors } = useTheme();
  const outline = colors[BAY_COLORS[status].outline];
  return (
    <G
      transform={`translate(${x} ${y})`}
      stroke={outline}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect
        x={-13}
        y={-23}
        width={26}
        height={46}
        rx={6}
        transform={isHorizontal ? 'rotate(90)' : undefined}
        fill={colors[BAY_COLORS[status].fill]}
        strokeWidth={2.5}
      />
      <Path
        d={status === 'taken' ? 'M-5 -5L5 5M5 -5L-5 5' : 'M-4 8V-8H0.5A4.7 4.7 0 0 1 0.5 1.4H-4'}
        fill="none"
        strokeWidth={3}
      />
    </G>
  );
}

/** The car's street from above, with the bay lit on its side. */
function SidedStreet({ side, status }: { side: RelativeSide; status: SpotStatus }) {
  const { colors } = useTheme();
  const parkedCars = Object.values(LANE_X)
    .flatMap((x) => Object.values(BAY_Y).map((y) => ({ x, y })))
    .filter(({ x, y }) => x !== LANE_X[side] || y !== BAY_Y.target);

  return (
    <>
      <Rect width={8} height={HEIGHT} fill={colors.border} />
      <Rect x={WIDTH - 8} width={8} height={HEIGHT} fill={colors.border} />
      {parkedCars.map(({ x, y }) => (
        <Car
          key={`${x}/${y}`}
          x={x}
          y={y}
          body={colors.borderStrong}
          glass={colors.surfaceRaised}
        />
      ))}
      <Bay x={LANE_X[side]} y={BAY_Y.target} status={status} />
      <Path
        d="M60 82V60Q60 46 75 46M70 40.5L75.5 46L70 51.5"
        transform={side === 'left' ? `translate(${WIDTH} 0) scale(-1 1)` : undefined}
        fill="none"
        stroke={colors.accentText}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Car x={WIDTH / 2} y={109} body={colors.accent} glass={colors.onAccent} />
    </>
  );
}

/** Without a direction of travel there is no left or right: the bay stands by its house numbers. */
function NumberedKerb({ numberSide, status }: { numberSide: NumberSide; status: SpotStatus }) {
  const { colors } = useTheme();
  return (
    <>
      {HOUSE_NUMBERS[numberSide].map((houseNumber, index) => (
        <G key={houseNumber} transform={`translate(${24 + 36 * index} 32)`}>
          <Rect x={-14} y={-14} width={28} height={28} rx={6} fill={colors.accent} />
          <Text
            y={6}
            fill={colors.onAccent}
            fontFamily={FONT_FAMILY.semiBold}
            fontSize={17}
            textAnchor="middle"
          >
            {houseNumber}
          </Text>
        </G>
      ))}
      <Rect y={60} width={WIDTH} height={8} fill={colors.border} />
      {[10, 110].map((x) => (
        <G key={x} transform={`translate(${x} 87) rotate(90)`}>
          <Car x={0} y={0} body={colors.borderStrong} glass={colors.surfaceRaised} />
        </G>
      ))}
      <Path d="M0 122H120" stroke={colors.borderStrong} strokeWidth={2} strokeDasharray="10 8" />
      <Bay x={WIDTH / 2} y={87} isHorizontal status={status} />
    </>
  );
}

interface StreetDrawingProps {
  side: RelativeSide | null;
  numberSide: NumberSide;
  status: SpotStatus;
  width: number;
}

export function StreetDrawing({ side, numberSide, status, width }: StreetDrawingProps) {
  const { colors } = useTheme();
  const frame = { width: WIDTH, height: HEIGHT, rx: RADIUS.card };

  return (
    <Svg
      width={width}
      height={(width * HEIGHT) / WIDTH}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      aria-hidden
    >
      <Defs>
        <ClipPath id="frame">
          <Rect {...frame} />
        </ClipPath>
      </Defs>
      <G clipPath="url(#frame)">
        <Rect {...frame} fill={colors.surfaceRaised} />
        {side ? (
          <SidedStreet side={side} status={status} />
        ) : (
          <NumberedKerb numberSide={numberSide} status={status} />
        )}
        <Rect {...frame} fill="none" stroke={colors.border} strokeWidth={2} />
      </G>
    </Svg>
  );
}
