import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { useFormat } from '@/hooks/use-format';
import { useTheme } from '@/hooks/use-theme';

const DIAMETER = 48;
const STROKE_WIDTH = 3.5;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: DIAMETER / 2, cy: DIAMETER / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };

/** An empty ring when `probability` is null. */
export function ProbabilityRing({ probability }: { probability: number | null }) {
  const { colors } = useTheme();
  const { formatPercent } = useFormat();

  return (
    <View style={styles.ring}>
      <Svg width={DIAMETER} height={DIAMETER} style={styles.drawing} fill="none">
        <Circle {...CIRCLE} stroke={colors.border} />
        {probability !== null && (
          <Circle
            {...CIRCLE}
            stroke={probability >= 0.5 ? colors.success : colors.warning}
            strokeDasharray={[probability * CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {probability === null ? (
        <Icon name="help" size={18} color="textSecondary" />
      ) : (
        <AppText variant="sectionLabel" maxFontSizeMultiplier={1} style={styles.value}>
          {formatPercent(probability)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER, alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  value: { letterSpacing: -0.2 },
});
