import { useColorScheme } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from '@/constants/design';
import { usePreferencesStore } from '@/features/preferences/store';

export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const appearance = usePreferencesStore((state) => state.preferences?.appearance ?? 'system');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return { scheme, colors: PALETTES[scheme] };
}

/** Builds a component's style sheet from the current palette. */
export function useStyles<Styles>(createStyles: (colors: Palette) => Styles): Styles {
  return createStyles(useTheme().colors);
}
