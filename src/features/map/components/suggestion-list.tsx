import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FadeIn } from '@/components/fade-in';
import { SPACING } from '@/constants/design';
import { usePreferences } from '@/features/preferences/hooks/use-preferences';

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

  return (
    <>
      <View style={styles.header}>
        <AppText variant="cardTitle" role="heading" style={styles.title}>
          {title}
        </AppText>
        {suggestions && (
          <AppText variant="caption" color="textSecondary">
            {t(`spots.vehicleSize.${vehicleSize}`)}
          </AppText>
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
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
