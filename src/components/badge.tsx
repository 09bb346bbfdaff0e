import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { TONE_COLORS, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
