import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/components/button';
import { FadeIn } from '@/components/fade-in';
import { SPACING } from '@/constants/design';

import { StepHeading, type StepHeadingProps } from './step-heading';

/** In points at normal text size. On a shorter screen an illustration would hide the answers. */
const MIN_ILLUSTRATED_HEIGHT = 720;

interface QuestionStepProps extends StepHeadingProps {
  /** Takes the height that the rest leaves free. */
  illustration: ReactNode;
  /** Keeps the illustration on a short screen too. */
  isIllustrationRequired?: boolean;
  /** Scrolls to the end when the answer grows, as it does to explain a refused permission. */
  scrollsOnGrowth?: boolean;
  action: { label: string; disabled?: boolean; onPress: () => void };
  children: ReactNode;
}

/** One question, with its button pinned below the scrolling content. */
export function QuestionStep({
  title,
  message,
  illustration,
  isIllustrationRequired = false,
  scrollsOnGrowth = false,
  action,
  children,
}: QuestionStepProps) {
  const { height, fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const answerHeightRef = useRef(Infinity);

  // The steps share one route, so the navigator announces no screen change.
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  function handleAnswerLayout(answerHeight: number) {
    if (scrollsOnGrowth && answerHeight > answerHeightRef.current) {
      scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
    }
    answerHeightRef.current = answerHeight;
  }

  return (
    <>
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        {(isIllustrationRequired || height / fontScale >= MIN_ILLUSTRATED_HEIGHT) && illustration}
        <FadeIn>
          <StepHeading title={title} message={message} />
        </FadeIn>
        <FadeIn
          index={1}
          style={styles.answer}
          onLayout={({ nativeEvent }) => handleAnswerLayout(nativeEvent.layout.height)}
        >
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
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  answer: { gap: SPACING.xs },
  footer: { padding: SPACING.md, paddingTop: SPACING.xs },
});
