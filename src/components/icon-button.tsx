import { StyleSheet } from 'react-native';

import { RADIUS, TOUCH_TARGET, type ColorName, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { Icon, type IconName } from './icon';
import { PressableScale, type PressableScaleProps } from './pressable-scale';
import { getFloatingStyle } from './surfaces';

interface IconButtonProps extends Omit<PressableScaleProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  /** `floating` is for a button over the map. */
  variant?: 'plain' | 'raised' | 'floating';
  size?: keyof typeof TOUCH_TARGET;
}

export function IconButton({
  icon,
  label,
  color,
  variant = 'plain',
  size = 'regular',
  style,
  ...pressableProps
}: IconButtonProps) {
  const styles = useStyles(createStyles);
  const diameter = TOUCH_TARGET[size];

  return (
    <PressableScale
      aria-label={label}
      style={[joinStyles(styles, 'button', variant), { width: diameter, height: diameter }, style]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={color} />
    </PressableScale>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
    plain: { backgroundColor: 'transparent' },
    raised: {
      backgroundColor: colors.surfaceRaised,
      borderWidth: 1,
      borderColor: colors.borderStrong,
    },
    floating: getFloatingStyle(colors),
  });
