import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Logo } from '@/components/logo';
import { RADIUS, SPACING, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { GuidanceIllustration } from './illustrations/guidance-illustration';
import { LiveMapIllustration } from './illustrations/live-map-illustration';
import { SignageIllustration } from './illustrations/signage-illustration';
import { StepHeading } from './step-heading';

const CARDS = [
  { key: 'liveMap', Illustration: LiveMapIllustration },
  { key: 'guidance', Illustration: GuidanceIllustration },
  { key: 'signage', Illustration: SignageIllustration },
] as const;

export function IntroStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex >= CARDS.length - 1;

  function showNextCard() {
    pagerRef.current?.scrollTo({ x: (cardIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <>
      <View style={styles.header}>
        <Logo size={32} />
        <AppText variant="cardTitle">{t('about.appName')}</AppText>
      </View>
      <ScrollView
        ref={pagerRef}
        testID="intro-pager"
        tabIndex={0}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setCardIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {CARDS.map(({ key, Illustration }, index) => (
          <View key={key} aria-hidden={index !== cardIndex} style={{ width, height: '100%' }}>
            <ScrollView contentContainerStyle={styles.card}>
              <Illustration />
              <StepHeading
                title={t(`onboarding.intro.${key}.title`)}
                message={t(`onboarding.intro.${key}.message`)}
              />
            </ScrollView>
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <View
          accessible
          role="img"
          aria-label={t('onboarding.cardProgress', {
            cardNumber: cardIndex + 1,
            cardCount: CARDS.length,
          })}
          style={styles.dots}
        >
          {CARDS.map(({ key }, index) => (
            <View key={key} style={joinStyles(styles, 'dot', { activeDot: index === cardIndex })} />
          ))}
        </View>
        <Button
          size="driving"
          label={t(isLastCard ? 'onboarding.getStarted' : 'onboarding.next')}
          onPress={isLastCard ? onDone : showNextCard}
        />
      </View>
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, padding: SPACING.md },
    card: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.md },
    footer: { gap: SPACING.md, padding: SPACING.md },
    dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
    dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
    activeDot: { width: 24, backgroundColor: colors.accent },
  });
