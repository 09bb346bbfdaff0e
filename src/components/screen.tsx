import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';

interface ScreenProps {
  title: string;
  /** A control before the title, such as a back button. */
  leading?: ReactNode;
  /** A control after the title. */
  trailing?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A page with a large title, clear of the status bar. */
export function Screen({ title, leading, trailing, isScrollable = true, children }: ScreenProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  const header = (
    <View style={styles.header}>
      {leading}
      <AppText variant="display" role="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isScrollable ? (
        <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}>
          {header}
          <View style={styles.content}>{children}</View>
        </ScrollView>
      ) : (
        <>
          {header}
          {children}
        </>
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      minHeight: TOUCH_TARGET.regular + 2 * SPACING.md,
      padding: SPACING.md,
    },
    title: { flex: 1 },
    content: { gap: SPACING.lg, paddingHorizontal: SPACING.md },
  });
