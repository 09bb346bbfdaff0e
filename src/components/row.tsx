import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { SPACING, TOUCH_TARGET, type Palette } from '@/constants/design';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import type { Tone } from './tones';

export interface RowProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  /** A control or an indicator after the text. */
  trailing?: ReactNode;
}

/** A row of a `RowGroup`. */
export function Row({ icon, tone, title, description, trailing }: RowProps) {
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {icon && !isLargeText && (
        <View style={!trailing && styles.topAlignedIcon}>
          <IconTile icon={icon} tone={tone} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

type PressableRowProps = RowProps & Pick<PressableProps, 'role' | 'aria-checked' | 'onPress'>;

/** The whole row is one control, which is a larger target than its indicator. */
export function PressableRow({
  role,
  'aria-checked': isChecked,
  onPress,
  ...rowProps
}: PressableRowProps) {
  const styles = useStyles(createStyles);
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.description}
      onPress={onPress}
      style={({ pressed }) => joinStyles(styles, 'pressable', { pressed })}
    >
      <Row {...rowProps} />
    </Pressable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: TOUCH_TARGET.driving,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    topAlignedIcon: { alignSelf: 'flex-start', paddingVertical: 3 },
    texts: { flex: 1, gap: 2 },
    pressable: { backgroundColor: colors.surface },
    pressed: { backgroundColor: colors.border },
  });
