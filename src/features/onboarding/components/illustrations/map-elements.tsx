import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '@/hooks/use-illustration-colors';

/** Centre lines of the streets, before the grid is rotated. */
const STREET_XS = [-300, -200, -100, 0, 100, 200, 300];
const STREET_YS = [-320, -240, -160, -80, 0, 80, 160, 240];
const BLOCK = { width: 82, height: 62, inset: 9 };
const GRID_ROTATION_DEGREES = -18;

const PARK = { x: -200, y: -160, width: 182, height: 62 };
const TREES = [
  [-70, -135, 11],
  [-48, -112, 8],
  [-30, -134, 9],
  [-98, -110, 9],
  [-124, -133, 12],
  [-158, -116, 10],
] as const;

export interface Point {
  x: number;
  y: number;
}

/** A neighbourhood seen from above. `children` are drawn on its grid and rotate with it. */
export function StreetGrid({ children }: { children: ReactNode }) {
  const colors = useIllustrationColors();
  const { inset, ...blockSize } = BLOCK;

  return (
    <G transform={`rotate(${GRID_ROTATION_DEGREES})`} strokeLinecap="round" strokeLinejoin="round">
      <Rect x={-330} y={-330} width={660} height={660} fill={colors.street} />
      {STREET_XS.flatMap((x) =>
        STREET_YS.map((y) => (
          <G key={`${x},${y}`} transform={`translate(${x + inset} ${y + inset})`}>
            <Rect {...blockSize} rx={8} fill={colors.block} />
            <Path
              d={(x + y) % 3 === 0 ? 'M13 13h56v36H46V31H13z' : 'M13 13h22v36H13zM46 13h23v20H46z'}
              fill={colors.blockDetail}
              stroke={colors.blockDetail}
              strokeWidth={4}
            />
          </G>
        )),
      )}
      <Rect {...PARK} x={PARK.x + inset} y={PARK.y + inset} rx={8} fill={colors.map.park} />
      {TREES.map(([cx, cy, r]) => (
        <Circle key={cx} cx={cx} cy={cy} r={r} fill={colors.foliage} />
      ))}
      {children}
    </G>
  );
}

/** A white "P", 16 units tall, centred on the origin. */
export function ParkingLetter() {
  const colors = useIllustrationColors();
  return (
    <Path
      d="M-4.2 7.5V-7.5H0.8a4.7 4.7 0 0 1 0 9.4H-4.2"
      fill="none"
      stroke={colors.onAccent}
      strokeWidth={3.4}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Stands upright on a `StreetGrid`. `children` are drawn around the centre of its head. */
export function GridPin({ x, y, children }: Point & { children: ReactNode }) {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${x} ${y}) rotate(${-GRID_ROTATION_DEGREES}) scale(1.2)`}>
      <Ellipse rx={7} ry={3} fill={colors.tyre} opacity={0.3} />
      <G transform="translate(0 -29)">
        <Circle cy={1.5} r={21} fill={colors.tyre} opacity={0.12} />
        <Path
          d="M0 28C-3 22-5 19-9 17.9A20 20 0 1 1 9 17.9C5 19 3 22 0 28z"
          fill={colors.onAccent}
        />
        <Circle r={17} fill={colors.accent} />
        {children}
      </G>
    </G>
  );
}

/** The driver's position, inside one ring for each of `haloRadii`. */
export function DriverDot({ x, y, haloRadii }: Point & { haloRadii: number[] }) {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      {haloRadii.map((radius) => (
        <Circle
          key={radius}
          r={radius}
          fill={colors.accent}
          fillOpacity={0.14}
          stroke={colors.accentText}
          strokeOpacity={0.35}
        />
      ))}
      <Circle r={12} fill={colors.onAccent} />
      <Circle r={8.5} fill={colors.accent} />
    </G>
  );
}
