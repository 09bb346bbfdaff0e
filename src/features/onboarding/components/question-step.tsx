import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { FadeIn } from '@/components/fade-in';
import { SPACING } from '@/constants/design';

import { StepHeading, type StepHeadingProps } from './step-heading';

interface QuestionStepProps extends StepHeadingProps {
  /** Takes the height that the rest leaves free. */
  illustration?: ReactNode;
  action: { label: string; disabled?: boolean; onPress: () => void };
  children: ReactNode;
}

/** One question, with its button pinned below the scrolling content. */
export function QuestionStep({
  title,
  message,
  illustration,
  action,
  children,
}: QuestionStepProps) {
  // The steps share one route, so the navigator announces no screen change.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        {illustration}
        <FadeIn>
          <StepHeading title={title} message={message} />
        </FadeIn>
        <FadeIn index={1} style={styles.answer}>
          {children}
        </FadeIn>
      </ScrollView>
      <View style={styles.footer}>
        <Button {...action} size="driving" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.md, paddingTop: SPACING.xs },
  answer: { gap: SPACING.xs },
  footer: { padding: SPACING.md, paddingTop: SPACING.xs },
});
