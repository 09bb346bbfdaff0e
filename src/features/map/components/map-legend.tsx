import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFloatingStyle } from '@/components/surfaces';
import { RADIUS, SPACING, type Palette } from '@/constants/design';
import { useStyles, useTheme } from '@/hooks/use-theme';

import { OverlayText } from './overlay-text';
import { AVAILABILITY_LEVELS, AVAILABILITY_STYLES } from '../lib/segment-lines';

export function MapLegend() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View role="img" accessible aria-label={t('map.legend.description')} style={styles.legend}>
      {AVAILABILITY_LEVELS.map((level) => {
        const { color, width } = AVAILABILITY_STYLES[level];
        return (
          <View key={level} style={styles.entry}>
            <View style={[styles.swatch, { height: width, backgroundColor: colors[color] }]} />
            <OverlayText color="textSecondary">{t(`map.legend.${level}`)}</OverlayText>
          </View>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    legend: {
      ...getFloatingStyle(colors),
      flexDirection: 'row',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.sm,
      paddingVertical: SPACING.xxs,
      borderRadius: RADIUS.pill,
    },
    entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
    swatch: { width: 14, borderRadius: RADIUS.pill },
  });
