import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { getCardStyle } from '@/components/surfaces';
import { SPACING, type Palette } from '@/constants/design';
import { useTripStore } from '@/features/map/store';
import { getWalkingSeconds } from '@/features/spots/lib/ranking';
import { useFormat } from '@/hooks/use-format';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { useWalkingDistanceMeters } from '../hooks/use-walking-distance';
import type { ParkingSummary } from '../lib/summary';

interface Fact {
  icon: IconName;
  label: string;
  value: string;
}

export function SummaryFacts({ summary }: { summary: ParkingSummary }) {
  const { t } = useTranslation();
  const { formatDistance, formatDuration } = useFormat();
  const styles = useStyles(createStyles);
  const walkingMeters = useWalkingDistanceMeters(summary);
  // A resumed session knows its destination's position but not its name.
  const destinationLabel = useTripStore((state) => state.destination?.label);

  const facts: Fact[] = [
    {
      icon: 'time-outline',
      label: t('guidance.summary.duration'),
      value: formatDuration(summary.durationSeconds),
    },
  ];
  if (walkingMeters !== null) {
    const duration = formatDuration(getWalkingSeconds(walkingMeters));
    facts.push({
      icon: 'walk-outline',
      label: destinationLabel ?? t('guidance.destinationPin'),
      value: `${t('spots.walkingTime', { duration })} · ${formatDistance(walkingMeters)}`,
    });
  }

  return (
    <View style={styles.card}>
      {facts.map(({ icon, label, value }, index) => (
        <View key={icon} accessible style={joinStyles(styles, 'row', { divided: index > 0 })}>
          <IconTile icon={icon} size={40} />
          <View style={styles.texts}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong" isTabular>
              {value}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: { ...getCardStyle(colors), paddingHorizontal: SPACING.md },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.sm,
    },
    divided: { borderTopWidth: 1, borderTopColor: colors.border },
    texts: { flex: 1 },
  });
