import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

/** Fades the map out under the status bar, so that the clock stays legible over street names. */
export function StatusBarScrim() {
  const { colors } = useTheme();
  const gradientId = useId();
  const height = useSafeAreaInsets().top + SPACING.xl;

  return (
    <View style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.45" stopColor={colors.map.land} stopOpacity={0.92} />
            <Stop offset="1" stopColor={colors.map.land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
