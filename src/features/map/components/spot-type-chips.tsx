import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { getCardStyle } from '@/components/surfaces';
import { RADIUS, SPACING, TOUCH_TARGET, type Palette } from '@/constants/design';
import { usePreferences, useToggleSpotType } from '@/features/preferences/hooks/use-preferences';
import { SPOT_TYPE_ICONS } from '@/features/spots/components/spot-badges';
import { SPOT_TYPES } from '@/features/spots/lib/eligibility';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { OverlayText } from './overlay-text';

export function SpotTypeChips() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { spotTypes } = usePreferences();
  const toggleSpotType = useToggleSpotType();
  // The active types come first, so that they are visible without scrolling.
  const orderedTypes = [...spotTypes, ...SPOT_TYPES.filter((type) => !spotTypes.includes(type))];

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {orderedTypes.map((type) => {
        const isSelected = spotTypes.includes(type);
        const color = isSelected ? 'onAccent' : 'textPrimary';
        return (
          <PressableScale
            key={type}
            role="checkbox"
            aria-label={t(`spots.type.${type}`)}
            aria-checked={isSelected}
            onPress={() => toggleSpotType(type)}
            style={styles.touchTarget}
          >
            <View style={joinStyles(styles, 'chip', { selectedChip: isSelected })}>
              <Icon
                name={isSelected ? 'checkmark' : SPOT_TYPE_ICONS[type]}
                size={16}
                color={color}
              />
              <OverlayText color={color}>{t(`spots.type.${type}`)}</OverlayText>
            </View>
          </PressableScale>
        );
      })}
    </ScrollView>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    scroller: { flexGrow: 0 },
    row: { gap: SPACING.xs, paddingHorizontal: SPACING.md },
    touchTarget: { justifyContent: 'center', minHeight: TOUCH_TARGET.regular },
    chip: {
      ...getCardStyle(colors),
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.sm,
      paddingVertical: 7,
      borderRadius: RADIUS.pill,
      borderColor: colors.borderStrong,
    },
    selectedChip: { backgroundColor: colors.accent, borderColor: colors.accent },
  });
