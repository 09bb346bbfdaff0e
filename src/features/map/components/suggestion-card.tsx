import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { Skeleton } from '@/components/skeleton';
import { getCardStyle } from '@/components/surfaces';
import { RADIUS, SPACING, type Palette } from '@/constants/design';
import { SPOT_TYPE_ICONS } from '@/features/spots/components/spot-badges';
import { getWalkingSeconds } from '@/features/spots/lib/ranking';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { ProbabilityRing } from './probability-ring';
import { MAX_SHEET_FONT_SCALE } from '../lib/sheet-layout';
import type { Suggestion } from '../lib/suggestions';

const RANK_DIAMETER = 26;

interface SuggestionCardProps {
  suggestion: Suggestion;
  /** From 1, as on the pins. */
  rank: number;
  onPress: () => void;
}

function useSuggestionTexts({
  spot,
  status,
  probability,
  drivingMeters,
  walkingMeters,
}: Suggestion) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatPercent } = useFormat();

  return {
    facts: [
      t(`spots.type.${spot.type}`),
      drivingMeters !== null && formatDistance(drivingMeters),
      walkingMeters !== null &&
        t('spots.walkingTime', { duration: formatDuration(getWalkingSeconds(walkingMeters)) }),
    ].filter(Boolean),
    warnings: [
      spot.type !== 'standard' && t(`spots.condition.${spot.type}`),
      status === 'unknown' && t('spots.status.unknown'),
    ].filter(Boolean),
    chance: probability !== null && t('map.chance', { percent: formatPercent(probability) }),
  };
}

export function SuggestionCard({ suggestion, rank, onPress }: SuggestionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { facts, warnings, chance } = useSuggestionTexts(suggestion);
  const { streetName } = suggestion.segment;
  const summary = [streetName, ...facts, ...warnings, chance].filter(Boolean).join(', ');
  const isBest = rank === 1;

  return (
    <PressableScale
      aria-label={t('map.suggestion', { rank, summary })}
      onPress={onPress}
      style={joinStyles(styles, 'card', { bestCard: isBest })}
    >
      <View style={joinStyles(styles, 'rank', { bestRank: isBest })}>
        <AppText
          variant="captionStrong"
          color={isBest ? 'onAccent' : 'accentText'}
          maxFontSizeMultiplier={1.2}
        >
          {rank}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={MAX_SHEET_FONT_SCALE}>
          {streetName}
        </AppText>
        <View style={styles.facts}>
          <Icon name={SPOT_TYPE_ICONS[suggestion.spot.type]} size={15} color="textSecondary" />
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_SHEET_FONT_SCALE}
            style={styles.texts}
          >
            {facts.join(' · ')}
          </AppText>
        </View>
        {warnings.length > 0 && (
          <AppText
            variant="captionStrong"
            color="warning"
            maxFontSizeMultiplier={MAX_SHEET_FONT_SCALE}
          >
            {warnings.join(' · ')}
          </AppText>
        )}
      </View>
      <ProbabilityRing probability={suggestion.probability} />
    </PressableScale>
  );
}

export function SuggestionCardSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <Skeleton width={RANK_DIAMETER} height={RANK_DIAMETER} />
      <View style={[styles.texts, styles.skeletonLines]}>
        <Skeleton width="70%" height={14} />
        <Skeleton width="45%" height={10} />
      </View>
      <Skeleton width={48} height={48} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: {
      ...getCardStyle(colors),
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      marginBottom: 6,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 6,
      backgroundColor: colors.surfaceRaised,
    },
    bestCard: { backgroundColor: colors.accentTint, borderColor: colors.accent },
    rank: {
      width: RANK_DIAMETER,
      height: RANK_DIAMETER,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      borderColor: colors.accent,
    },
    bestRank: { backgroundColor: colors.accent },
    texts: { flex: 1 },
    facts: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xxs },
    skeletonLines: { gap: SPACING.xs },
  });
