import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { RADIUS } from '@/constants/design';
import { useTheme } from '@/hooks/use-theme';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  width: DimensionValue;
  height: number;
}

/** A pulsing placeholder for content that is loading. */
export function Skeleton({ width, height }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.5);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={{ width, height, opacity, borderRadius: RADIUS.pill, backgroundColor: colors.border }}
    />
  );
}
