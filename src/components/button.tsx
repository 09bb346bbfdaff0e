import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET, type ColorName, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { PressableScale, type PressableScaleProps } from './pressable-scale';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  plain: 'accentText',
  destructive: 'danger',
};

/** Buttons are often pinned side by side, where a larger label would break its words. */
const MAX_LABEL_FONT_SCALE = 1.5;

interface ButtonProps extends Omit<PressableScaleProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: ButtonVariant;
  size?: keyof typeof TOUCH_TARGET;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'regular',
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const styles = useStyles(createStyles);
  const labelColor = disabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <PressableScale
      aria-label={label}
      disabled={disabled}
      style={[
        joinStyles(styles, 'button', variant, { disabled: Boolean(disabled) }),
        { minHeight: TOUCH_TARGET[size] },
        style,
      ]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} color={labelColor} />}
      <AppText
        variant="bodyStrong"
        color={labelColor}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </PressableScale>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.xs,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.surfaceRaised, borderColor: colors.borderStrong },
    plain: { backgroundColor: 'transparent' },
    destructive: { backgroundColor: colors.dangerTint },
    disabled: { backgroundColor: colors.border, borderColor: 'transparent' },
    label: { flexShrink: 1, textAlign: 'center' },
  });
