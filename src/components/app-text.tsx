import { StyleSheet, Text, type TextProps } from 'react-native';

import { TYPOGRAPHY, type ColorName, type TextVariant } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

export const MAX_FONT_SCALE = 2;

/** Large type grows less, as in the platforms' own scales, so that its words still fit a line. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.4,
  cardTitle: 1.6,
};

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Gives digits equal widths, so that a changing number does not shift its line. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  isTabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isTabular && styles.tabular, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
