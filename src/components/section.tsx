import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { FadeIn } from './fade-in';
import { getCardStyle } from './surfaces';

interface SectionProps {
  title: string;
  footnote?: string;
  /** Index among the page's sections, which fade in one after another. */
  index: number;
  children: ReactNode;
}

export function Section({ title, footnote, index, children }: SectionProps) {
  const styles = useStyles(createStyles);
  return (
    <FadeIn index={index} style={styles.section}>
      <AppText variant="sectionLabel" color="textSecondary" role="heading" style={styles.text}>
        {title}
      </AppText>
      {children}
      {footnote !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {footnote}
        </AppText>
      )}
    </FadeIn>
  );
}

/** A card with a separator between its children. */
export function RowGroup({ children, ...viewProps }: Omit<ViewProps, 'style'>) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.group} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.separator} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    section: { gap: SPACING.xs },
    text: { paddingHorizontal: SPACING.xxs },
    group: { ...getCardStyle(colors), overflow: 'hidden' },
    separator: { height: 1, marginLeft: SPACING.md, backgroundColor: colors.border },
  });
