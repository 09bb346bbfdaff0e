import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { PressableScale } from '@/components/pressable-scale';
import { getCardStyle } from '@/components/surfaces';
import { RADIUS, SPACING, TOUCH_TARGET, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

interface SegmentedControlProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getValueLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

/** Its segments wrap onto further lines when the text is large. */
export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getValueLabel,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <PressableScale
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={joinStyles(styles, 'segment', { selected: isSelected })}
          >
            <AppText variant="bodyStrong" color={isSelected ? 'accentText' : 'textSecondary'}>
              {getValueLabel(value)}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    control: {
      ...getCardStyle(colors),
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: SPACING.xxs,
    },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: '33%',
      minHeight: TOUCH_TARGET.regular,
      paddingHorizontal: SPACING.xs,
      borderWidth: 1,
      borderColor: 'transparent',
      borderRadius: RADIUS.card - SPACING.xxs,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  });
