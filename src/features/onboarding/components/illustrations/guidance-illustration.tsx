import { Circle, G, Path, Rect } from 'react-native-svg';

import { useIllustrationColors } from '@/hooks/use-illustration-colors';

import { ParkingLetter, type Point } from './map-elements';
import { Scene } from './scene';

const BAY_LENGTH = 104;

/** Centres of the bays along the street, and of the two parking lanes across it. */
const BAY_YS = [-252, -148, -44, 60, 164, 268];
const LANE_X = 68;
const FREE_BAY = { x: LANE_X, y: -44 };

const TREES = [
  { x: -134, y: -150 },
  { x: -134, y: 40 },
  { x: -134, y: 220 },
  { x: 136, y: -190 },
  { x: 136, y: 120 },
];

function TopViewCar({ x, y, color }: Point & { color: string }) {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-18} y={-38} width={40} height={82} rx={14} fill={colors.tyre} opacity={0.16} />
      <Rect x={-24} y={-15} width={48} height={5} rx={2.5} fill={color} />
      <Path
        d="M0-42c13 0 19 4 19 17v52c0 11-5 14-19 14s-19-3-19-14v-52c0-13 6-17 19-17z"
        fill={color}
      />
      <Path
        d="M-15-17q15-9 30 0l-3 13q-12-4-24 0zM-12 23q12 3 24 0l2 9q-14 5-28 0zM-16.5-10l2.5 8v22l-2.5 6zM16.5-10l-2.5 8v22l2.5 6z"
        fill={colors.glass}
        opacity={0.8}
      />
      <Path
        d="M-15-34q2-4 7-5M15-34q-2-4-7-5"
        fill="none"
        stroke={colors.headlight}
        strokeWidth={2.5}
      />
    </G>
  );
}

function Tree({ x, y }: Point) {
  const colors = useIllustrationColors();
  return (
    <G transform={`translate(${x} ${y})`} fill={colors.foliage}>
      <Circle cx={-9} cy={-8} r={17} />
      <Circle cx={11} cy={-4} r={16} />
      <Circle cx={-1} cy={12} r={17} />
      <Circle cx={-5} cy={-5} r={10} fill={colors.onAccent} opacity={0.14} />
    </G>
  );
}

export function GuidanceIllustration() {
  const colors = useIllustrationColors();
  const occupiedBays = [-LANE_X, LANE_X]
    .flatMap((x) => BAY_YS.map((y) => ({ x, y })))
    .filter(({ x, y }) => x !== FREE_BAY.x || y !== FREE_BAY.y);

  return (
    <Scene>
      <G strokeLinecap="round" strokeLinejoin="round">
        <Rect x={-180} y={-250} width={360} height={500} fill={colors.block} />
        <Path d="M-172-250v500M172-250v500" stroke={colors.blockDetail} strokeWidth={36} />
        <Rect
          x={-98}
          y={-260}
          width={196}
          height={520}
          fill={colors.street}
          stroke={colors.pavement}
          strokeWidth={5}
        />
        {BAY_YS.map((y) => (
          <Path
            key={y}
            d={`M-94 ${y - BAY_LENGTH / 2}h54m0-10v20M94 ${y - BAY_LENGTH / 2}h-54m0-10v20`}
            stroke={colors.marking}
            strokeWidth={2}
          />
        ))}
        {occupiedBays.map((bay) => (
          <TopViewCar key={`${bay.x},${bay.y}`} {...bay} color={colors.parkedCar} />
        ))}
        {TREES.map((tree) => (
          <Tree key={tree.y} {...tree} />
        ))}

        <G transform={`translate(${FREE_BAY.x} ${FREE_BAY.y})`}>
          <Rect
            x={-33}
            y={-53}
            width={66}
            height={106}
            rx={15}
            fill={colors.success}
            opacity={0.16}
          />
          <Rect
            x={-25}
            y={-45}
            width={50}
            height={90}
            rx={9}
            fill={colors.successTint}
            stroke={colors.success}
            strokeWidth={3}
          />
          <Circle r={17} fill={colors.accent} />
          <ParkingLetter />
        </G>

        <Path d="M-4 260V90" stroke={colors.accent} strokeWidth={9} strokeOpacity={0.25} />
        <Path
          d="M-4 30V-20q0-24 24-24h6m-9-11 11 11-11 11"
          fill="none"
          stroke={colors.accentText}
          strokeWidth={7}
        />
        <TopViewCar x={-4} y={62} color={colors.accent} />
      </G>
    </Scene>
  );
}
