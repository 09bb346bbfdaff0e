import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/components/app-text';
import { TOUCH_TARGET, TYPOGRAPHY } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

/** A single-line input in the app's type and colours. */
export function AppTextInput({ style, ...inputProps }: TextInputProps & { ref?: Ref<TextInput> }) {
  const { colors } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it pushes a single-line input's text off centre.
  input: {
    minHeight: TOUCH_TARGET.regular,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
});
