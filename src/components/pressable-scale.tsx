import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { MOTION } from '@/constants/design';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

/** Shrinks while pressed. Reanimated skips the spring when the system asks for reduced motion. */
export function PressableScale({ role = 'button', style, ...pressableProps }: PressableScaleProps) {
  const isPressed = useSharedValue(false);
  const pressedStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: withSpring(isPressed.get() ? MOTION.pressedScale : 1, { duration: 200 }) },
    ],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => isPressed.set(true)}
      onPressOut={() => isPressed.set(false)}
      style={[style, pressedStyle]}
      {...pressableProps}
    />
  );
}
