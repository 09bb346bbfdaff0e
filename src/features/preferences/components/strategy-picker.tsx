import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { PressableScale } from '@/components/pressable-scale';
import { getCardStyle } from '@/components/surfaces';
import { SPACING, type Palette } from '@/constants/design';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { SelectionIndicator } from './selection-indicator';
import { DEFAULT_PREFERENCES, STRATEGIES, type Strategy } from '../lib/preferences';

const STRATEGY_ICONS: Record<Strategy, IconName> = {
  closest: 'navigate-outline',
  balanced: 'swap-horizontal-outline',
  maxChances: 'trending-up-outline',
};

interface StrategyCardProps {
  strategy: Strategy;
  isSelected: boolean;
  onPress: () => void;
}

function StrategyCard({ strategy, isSelected, onPress }: StrategyCardProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const name = t(`preferences.strategy.${strategy}.name`);
  const description = t(`preferences.strategy.${strategy}.description`);
  const recommendation =
    strategy === DEFAULT_PREFERENCES.strategy ? t('preferences.strategy.recommended') : null;

  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={name}
      accessibilityHint={recommendation ? `${recommendation}. ${description}` : description}
      onPress={onPress}
      style={joinStyles(styles, 'card', { selected: isSelected })}
    >
      {!isLargeText && (
        <IconTile icon={STRATEGY_ICONS[strategy]} tone={isSelected ? 'accent' : 'neutral'} />
      )}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.name}>
            {name}
          </AppText>
          {recommendation && <Badge label={recommendation} tone="accent" />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      <SelectionIndicator shape="radio" isSelected={isSelected} />
    </PressableScale>
  );
}

interface StrategyPickerProps {
  strategy: Strategy;
  onSelect: (strategy: Strategy) => void;
}

export function StrategyPicker({ strategy: selectedStrategy, onSelect }: StrategyPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={t('preferences.strategy.title')} style={styles.group}>
      {STRATEGIES.map((strategy) => (
        <StrategyCard
          key={strategy}
          strategy={strategy}
          isSelected={strategy === selectedStrategy}
          onPress={() => onSelect(strategy)}
        />
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    group: { gap: SPACING.xs },
    card: {
      ...getCardStyle(colors),
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
    texts: { flex: 1, gap: SPACING.xxs },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: SPACING.xs,
    },
    name: { flexShrink: 1 },
  });
