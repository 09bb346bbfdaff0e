import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { MOTION, SPACING } from '@/constants/design';

interface FadeInProps extends ViewProps {
  /** Index among siblings that appear together; each starts after the previous one. */
  index?: number;
}

export function FadeIn({ index = 0, style, ...viewProps }: FadeInProps) {
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.xs }],
  }));

  useEffect(() => {
    const fade = withTiming(1, { duration: MOTION.fadeDurationMs });
    progress.set(withDelay(index * MOTION.staggerMs, fade));
  }, [index, progress]);

  return <Animated.View style={[style, entranceStyle]} {...viewProps} />;
}
