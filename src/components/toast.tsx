import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { toast, Toaster } from 'sonner-native';

import { RADIUS, SPACING, TOUCH_TARGET, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { getFloatingStyle } from './surfaces';
import { TONE_COLORS, type Tone } from './tones';

const DURATION_MS = 4000;
/** Leaves time to read the message and reach the button. */
const DURATION_WITH_ACTION_MS = 8000;

const ACTION_TOASTER_ID = 'action';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

interface ToastOptions {
  tone?: Tone;
  /** Applies to a toast without an action. */
  position?: 'top-center' | 'center';
  action?: { label: string; onPress: () => void };
}

/** Messages appear at the top; one with an action appears above the tab bar, under the thumb. */
export function ToastHost() {
  return (
    <>
      <Toaster position="top-center" />
      <Toaster
        id={ACTION_TOASTER_ID}
        position="bottom-center"
        positionerStyle={{ marginBottom: TOUCH_TARGET.driving }}
      />
    </>
  );
}

/** Shows and announces `message`. */
export function showToast(
  message: string,
  { tone = 'accent', position, action }: ToastOptions = {},
): void {
  // Repeating a message replaces its toast, unless it has an action of its own to keep.
  const id = toast.custom(
    <ToastCard
      message={message}
      tone={tone}
      action={
        action && {
          label: action.label,
          onPress: () => {
            toast.dismiss(id);
            action.onPress();
          },
        }
      }
    />,
    action
      ? { toasterId: ACTION_TOASTER_ID, duration: DURATION_WITH_ACTION_MS }
      : { id: message, position, duration: DURATION_MS },
  );
  AccessibilityInfo.announceForAccessibility(message);
}

function ToastCard({ message, tone, action }: ToastOptions & { message: string; tone: Tone }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <Icon name={TONE_ICONS[tone]} color={TONE_COLORS[tone].foreground} />
      <AppText variant="bodyStrong" style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} variant="plain" style={styles.action} />}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: {
      ...getFloatingStyle(colors),
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: TOUCH_TARGET.driving,
      marginHorizontal: SPACING.md,
      paddingHorizontal: SPACING.md,
      borderRadius: RADIUS.card,
      borderColor: colors.borderStrong,
    },
    message: { flex: 1, paddingVertical: SPACING.sm },
    action: { paddingHorizontal: SPACING.xxs },
  });
