import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/icon';
import { getFloatingStyle } from '@/components/surfaces';
import { SPACING, type ColorName, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

import { OverlayText } from './overlay-text';

interface StatusPillProps {
  icon: IconName;
  color: ColorName;
  title: string;
  detail?: string;
}

/** A status line over the map, as wide as its text. */
export function StatusPill({ icon, color, title, detail }: StatusPillProps) {
  const styles = useStyles(createStyles);
  return (
    <View role="status" accessible style={styles.pill}>
      <Icon name={icon} size={16} color={color} />
      <View style={styles.texts}>
        <OverlayText isTabular={detail === undefined}>{title}</OverlayText>
        {detail !== undefined && (
          <OverlayText variant="caption" color="textSecondary" isTabular>
            {detail}
          </OverlayText>
        )}
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    pill: {
      ...getFloatingStyle(colors),
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      maxWidth: '100%',
      paddingHorizontal: SPACING.sm,
      paddingVertical: 6,
      borderRadius: SPACING.md,
    },
    texts: { flexShrink: 1 },
  });
