import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';
import { TONE_COLORS, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted, rounded square. */
export function IconTile({ icon, tone = 'accent', size = 36 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };

  return (
    <View style={[styles.tile, shape, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
