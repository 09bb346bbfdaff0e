import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { FadeIn } from '@/components/fade-in';
import { SPACING } from '@/constants/design';
import { usePreferences } from '@/features/preferences/hooks/use-preferences';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { SuggestionCard, SuggestionCardSkeleton } from './suggestion-card';
import { SUGGESTION_COUNT, type Suggestion } from '../lib/suggestions';

interface SuggestionListProps {
  /** Null shows placeholders. */
  suggestions: Suggestion[] | null;
  title: string;
  onSelectSpot: (spotId: string) => void;
}

export function SuggestionList({ suggestions, title, onSelectSpot }: SuggestionListProps) {
  const { t } = useTranslation();
  const { vehicleSize } = usePreferences();
  const isLargeText = useIsLargeText();

  return (
    <>
      <View style={styles.header}>
        <AppText variant="cardTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        {suggestions && !isLargeText && (
          <Badge icon="car-sport" label={t(`spots.vehicleSize.${vehicleSize}`)} />
        )}
      </View>
      {suggestions ? (
        <View>
          <FlashList
            data={suggestions}
            scrollEnabled={false}
            maintainVisibleContentPosition={{ disabled: true }}
            keyExtractor={({ spot }) => spot.id}
            renderItem={({ item, index }) => (
              <FadeIn index={index}>
                <SuggestionCard
                  suggestion={item}
                  rank={index + 1}
                  onPress={() => onSelectSpot(item.spot.id)}
                />
              </FadeIn>
            )}
          />
        </View>
      ) : (
        <View role="progressbar" accessible aria-label={t('map.loading')}>
          {Array.from({ length: SUGGESTION_COUNT }, (_, index) => (
            <SuggestionCardSkeleton key={index} />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
