import { ILLUSTRATION_COLORS } from '@/constants/illustration';

import { useTheme } from './use-theme';

export function useIllustrationColors() {
  const { scheme, colors } = useTheme();
  return { ...colors, ...ILLUSTRATION_COLORS[scheme] };
}
