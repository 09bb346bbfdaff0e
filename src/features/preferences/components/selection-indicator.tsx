import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { RADIUS, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

interface SelectionIndicatorProps {
  shape: 'radio' | 'checkbox';
  isSelected: boolean;
}

export function SelectionIndicator({ shape, isSelected }: SelectionIndicatorProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={joinStyles(styles, 'indicator', shape, { selected: isSelected })}>
      {isSelected && <Icon name="checkmark-sharp" size={16} color="onAccent" />}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    indicator: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 24,
      height: 24,
      borderWidth: 1.5,
      borderColor: colors.neutral,
    },
    radio: { borderRadius: RADIUS.pill },
    checkbox: { borderRadius: 7 },
    selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
