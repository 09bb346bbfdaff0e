import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { FadeIn } from '@/components/fade-in';
import { getFloatingStyle } from '@/components/surfaces';
import { RADIUS, SPACING, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

/** Secondary text grows no more than the titles, so that it neither outweighs them nor hides the map. */
export const MAX_DETAIL_FONT_SCALE = 1.4;

interface PanelProps {
  /** `PanelButton`s and `ButtonRow`s. They stay in reach while the content scrolls. */
  actions: ReactNode;
  children: ReactNode;
}

/** The sheet at the bottom of Guidance. */
export function Panel({ actions, children }: PanelProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      <ScrollView focusable alwaysBounceVertical={false} style={styles.scrollView}>
        <FadeIn style={styles.content}>{children}</FadeIn>
      </ScrollView>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

/** Buttons share a row for as long as their labels fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  return <View style={styles.buttonRow}>{children}</View>;
}

export function PanelButton(props: Omit<ComponentProps<typeof Button>, 'size' | 'style'>) {
  const styles = useStyles(createStyles);
  return <Button size="driving" style={styles.button} {...props} />;
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panel: {
      ...getFloatingStyle(colors),
      flexShrink: 1,
      borderBottomWidth: 0,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
    },
    scrollView: { flexGrow: 0 },
    content: { gap: SPACING.sm, padding: SPACING.md, paddingBottom: SPACING.xxs },
    actions: { gap: SPACING.xs, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
    buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
    button: { flexGrow: 1, maxWidth: '100%' },
  });
