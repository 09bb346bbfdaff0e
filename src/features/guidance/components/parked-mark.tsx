import Svg, { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

export function ParkedMark({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Circle cx={50} cy={50} r={50} fill={colors.success} opacity={0.14} />
      <Circle cx={50} cy={50} r={38} fill={colors.success} />
      <Path
        d="M34 51L45 62L66 39"
        fill="none"
        stroke={colors.surface}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
