import type { ViewStyle } from 'react-native';

import { RADIUS, type Palette } from '@/constants/design';

/** A card on a page's background. */
export function getCardStyle(colors: Palette) {
  return {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
  } satisfies ViewStyle;
}

/** A control or panel over the map. */
export function getFloatingStyle(colors: Palette) {
  return {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.floatingBorder,
    boxShadow: colors.floatingShadow,
  } satisfies ViewStyle;
}
