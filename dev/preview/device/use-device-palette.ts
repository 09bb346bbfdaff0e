import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { PALETTES, type Palette } from '@/constants/design';

import { deviceStore } from './device-store';

/** The palette for the appearance that the app has applied to native views. */
export function useDevicePalette(): Palette {
  const appearance = useStore(deviceStore, (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return PALETTES[appearance === 'system' ? systemScheme : appearance];
}
