import { setStatusBarStyle } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/hooks/use-theme';
import type { Services } from '@/services/types';

import { usePreferencesStore } from '../store';

/** Applies the theme to what the system draws: status bar, root view and native controls. */
export function useThemeSync({ setNativeAppearance }: Services): void {
  const appearance = usePreferencesStore((state) => state.preferences?.appearance ?? 'system');
  const { scheme, colors } = useTheme();

  useEffect(() => setNativeAppearance(appearance), [appearance, setNativeAppearance]);

  useEffect(() => {
    setStatusBarStyle(scheme === 'dark' ? 'light' : 'dark');
    void setBackgroundColorAsync(colors.background);
  }, [scheme, colors]);
}
