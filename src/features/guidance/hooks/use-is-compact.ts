import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/hooks/use-is-large-text';

/** On a shorter screen, the banner and the arrival card at full size leave no room for the map. */
const MIN_REGULAR_HEIGHT = 700;

export function useIsCompact(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MIN_REGULAR_HEIGHT;
}
