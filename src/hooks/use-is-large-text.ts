import { useWindowDimensions } from 'react-native';

/** From this font scale, a long French word no longer fits between an icon and a control. */
const LARGE_FONT_SCALE = 1.5;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
