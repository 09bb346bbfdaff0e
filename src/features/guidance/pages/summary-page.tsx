import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { FadeIn } from '@/components/fade-in';
import { SPACING, type Palette } from '@/constants/design';
import { useTripStore } from '@/features/map/store';
import { SpotConditionBadge } from '@/features/spots/components/spot-badges';
import { useStyles } from '@/hooks/use-theme';

import { ParkedMark } from '../components/parked-mark';
import { SummaryFacts } from '../components/summary-facts';
import { useIsCompact } from '../hooks/use-is-compact';
import { useGuidanceStore } from '../store';

/** The trip is over: the map ranks around the driver again, and the parked spot is not kept. */
function clearTrip(): void {
  useGuidanceStore.setState({ summary: null });
  useTripStore.setState({ destination: null });
}

export function SummaryPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const isCompact = useIsCompact();
  const insets = useSafeAreaInsets();
  // A copy, so that the screen keeps its content while it slides away.
  const [summary] = useState(() => useGuidanceStore.getState().summary);

  // Covers "Done", Android's back button and the swipe alike.
  useEffect(() => navigation.addListener('beforeRemove', clearTrip), [navigation]);

  if (!summary) return null;
  const { streetName, numberSide, spot } = summary;

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, SPACING.md) },
      ]}
    >
      <ScrollView focusable contentContainerStyle={styles.content}>
        <FadeIn style={styles.hero}>
          <ParkedMark size={isCompact ? 64 : 112} />
          <AppText variant={isCompact ? 'title' : 'display'} role="heading" style={styles.centered}>
            {t('guidance.summary.title')}
          </AppText>
          <View accessible style={styles.address}>
            <AppText variant="cardTitle" style={styles.centered}>
              {streetName}
            </AppText>
            {numberSide && (
              <AppText color="textSecondary" style={styles.centered}>
                {t(`spots.numberSide.${numberSide}`)}
              </AppText>
            )}
          </View>
          {numberSide && <SpotConditionBadge type={spot.type} />}
        </FadeIn>
        <FadeIn index={1}>
          <SummaryFacts summary={summary} />
        </FadeIn>
        <FadeIn index={2}>
          <Banner
            icon="alert-circle"
            title={t('guidance.summary.reminderTitle')}
            message={t('guidance.summary.reminder')}
          />
        </FadeIn>
      </ScrollView>
      <Button
        label={t('guidance.summary.done')}
        size="driving"
        style={styles.doneButton}
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, padding: SPACING.md },
    hero: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.xs },
    address: { gap: 2 },
    centered: { textAlign: 'center' },
    doneButton: { marginHorizontal: SPACING.md, marginTop: SPACING.xs },
  });
