import { Picker } from '@react-native-picker/picker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { VehicleSize } from '@/api/types';
import { AppText } from '@/components/app-text';
import { RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY, type Palette } from '@/constants/design';
import { VEHICLE_SIZES } from '@/features/spots/lib/eligibility';
import { useStyles, useTheme } from '@/hooks/use-theme';

const NO_SIZE = 'none';

/** Three rows of the iOS wheel, in points. Android's picker is a one-line dropdown. */
const WHEEL_HEIGHT = 132;

interface VehiclePickerProps {
  size: VehicleSize | null;
  onSelect: (size: VehicleSize) => void;
  /** Adds a "Choose a size" item: a native picker always has a selection. */
  onClear?: () => void;
}

export function VehiclePicker({ size, onSelect, onClear }: VehiclePickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.container}>
      <View style={styles.field}>
        <Picker<VehicleSize | typeof NO_SIZE>
          accessibilityLabel={t('preferences.vehicle.title')}
          mode="dropdown"
          selectedValue={size ?? NO_SIZE}
          onValueChange={(value) => (value === NO_SIZE ? onClear?.() : onSelect(value))}
          dropdownIconColor={colors.textSecondary}
          style={styles.picker}
          itemStyle={styles.wheelItem}
        >
          {onClear && <Picker.Item value={NO_SIZE} label={t('preferences.vehicle.placeholder')} />}
          {VEHICLE_SIZES.map((value) => (
            <Picker.Item key={value} value={value} label={t(`spots.vehicleSize.${value}`)} />
          ))}
        </Picker>
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.example}>
        {t(`preferences.vehicle.example.${size ?? NO_SIZE}`)}
      </AppText>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    container: { gap: SPACING.xs },
    example: { paddingHorizontal: SPACING.xxs },
    field: {
      paddingHorizontal: SPACING.sm,
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surfaceRaised,
    },
    picker: {
      ...TYPOGRAPHY.bodyStrong,
      minHeight: Platform.OS === 'ios' ? WHEEL_HEIGHT : TOUCH_TARGET.driving,
      borderWidth: 0,
      color: colors.textPrimary,
      backgroundColor: colors.surfaceRaised,
    },
    wheelItem: { ...TYPOGRAPHY.cardTitle, height: WHEEL_HEIGHT, color: colors.textPrimary },
  });
