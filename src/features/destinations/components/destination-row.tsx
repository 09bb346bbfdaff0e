import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import type { AddressSuggestion } from '@/api/types';
import { AppText } from '@/components/app-text';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Skeleton } from '@/components/skeleton';
import type { Tone } from '@/components/tones';
import { SPACING, type Palette } from '@/constants/design';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { getAddressDetail } from '../lib/search';

const TILE_SIZE = 36;

interface DestinationRowProps extends Omit<PressableProps, 'children' | 'style'> {
  destination: AddressSuggestion;
  icon: IconName;
  tone: Tone;
  /** An indicator after the text. It is part of the row's touch target. */
  trailing?: ReactNode;
}

export function DestinationRow({
  destination,
  icon,
  tone,
  trailing,
  ...pressableProps
}: DestinationRowProps) {
  const styles = useStyles(createStyles);
  // In large text, a street name needs the width of the decorative tile.
  const isLargeText = useIsLargeText();
  const detail = getAddressDetail(destination);

  return (
    <Pressable
      role="button"
      aria-label={`${destination.label}, ${detail}`}
      style={({ pressed }) => joinStyles(styles, 'row', { pressed })}
      {...pressableProps}
    >
      {!isLargeText && <IconTile icon={icon} tone={tone} size={TILE_SIZE} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{destination.label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      {trailing}
    </Pressable>
  );
}

export function DestinationRowSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <Skeleton width={TILE_SIZE} height={TILE_SIZE} />
      <View style={[styles.texts, styles.skeletonLines]}>
        <Skeleton width="65%" height={14} />
        <Skeleton width="35%" height={10} />
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    pressed: { backgroundColor: colors.border },
    texts: { flex: 1, gap: 2 },
    skeletonLines: { gap: SPACING.xs, paddingVertical: 5 },
  });
