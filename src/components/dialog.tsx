import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { FadeIn } from './fade-in';
import { getFloatingStyle } from './surfaces';

interface DialogProps {
  title: string;
  message?: string;
  /** Called for Android's back button. A tap outside does not dismiss, so no input is lost. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A modal card, shown while it is mounted. It stays above the keyboard and scrolls if it must. */
export function Dialog({ title, message, onDismiss, children }: DialogProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={{ marginTop: insets.top, marginBottom: insets.bottom }}
          contentContainerStyle={styles.frame}
        >
          <FadeIn style={styles.card}>
            <View style={styles.texts}>
              <AppText variant="cardTitle" role="heading">
                {title}
              </AppText>
              {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            </View>
            {children}
          </FadeIn>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    scrim: { flex: 1, backgroundColor: colors.scrim },
    frame: { flexGrow: 1, justifyContent: 'center', padding: SPACING.md },
    card: {
      ...getFloatingStyle(colors),
      gap: SPACING.md,
      padding: SPACING.lg,
      borderRadius: RADIUS.sheet,
    },
    texts: { gap: SPACING.xs },
  });
