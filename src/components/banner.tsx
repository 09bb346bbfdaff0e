import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { TONE_COLORS, type Tone } from './tones';

export interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, message, tone = 'warning', action }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];

  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.content}>
        <AppText variant={action ? 'bodyStrong' : 'captionStrong'}>{title}</AppText>
        {message !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        )}
        {action && <Button {...action} variant="plain" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.card,
  },
  content: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    paddingHorizontal: 0,
    borderWidth: 0,
    marginBottom: -SPACING.sm,
  },
});
