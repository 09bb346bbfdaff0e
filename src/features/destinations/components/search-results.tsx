import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AddressSuggestion } from '@/api/types';
import { AppText } from '@/components/app-text';
import { IconButton } from '@/components/icon-button';
import { RADIUS, SPACING, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { DestinationRow } from './destination-row';
import { findByAddress, type SavedDestination } from '../lib/saved-destination';
import type { SearchSection } from '../lib/search';

interface ResultActions {
  onSelect: (destination: AddressSuggestion) => void;
  onToggleSaved: (destination: AddressSuggestion) => void;
}

interface SearchResultsProps extends ResultActions {
  sections: SearchSection[];
  savedDestinations: SavedDestination[];
  footer: ReactElement;
}

interface Result {
  destination: AddressSuggestion;
  sectionName: SearchSection['name'];
  isFirst: boolean;
  isLast: boolean;
  isSaved: boolean;
}

export function SearchResults({
  sections,
  savedDestinations,
  footer,
  ...actions
}: SearchResultsProps) {
  const insets = useSafeAreaInsets();
  const results = sections.flatMap(({ name, destinations }) =>
    destinations.map((destination, index): Result => ({
      destination,
      sectionName: name,
      isFirst: index === 0,
      isLast: index === destinations.length - 1,
      isSaved: findByAddress(savedDestinations, destination) !== undefined,
    })),
  );

  return (
    <FlashList
      data={results}
      keyExtractor={({ destination }) => destination.address}
      renderItem={({ item }) => <ResultRow {...item} {...actions} />}
      ListFooterComponent={footer}
      // A better match that arrives above the previous first row must not be scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SPACING.md,
        paddingBottom: insets.bottom + SPACING.md,
      }}
    />
  );
}

/** The rows of a section join into one card under the section's title. */
function ResultRow({
  destination,
  sectionName,
  isFirst,
  isLast,
  isSaved,
  onSelect,
  onToggleSaved,
}: Result & ResultActions) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isInSavedSection = sectionName === 'saved';

  return (
    <View>
      {isFirst && (
        <AppText variant="sectionLabel" color="textSecondary" role="heading" style={styles.title}>
          {t(`destinations.search.sections.${sectionName}`)}
        </AppText>
      )}
      <View style={joinStyles(styles, 'row', { firstRow: isFirst, lastRow: isLast })}>
        <View style={styles.destination}>
          <DestinationRow
            destination={destination}
            icon={isInSavedSection ? 'flag' : 'location'}
            tone={isInSavedSection ? 'accent' : 'neutral'}
            onPress={() => onSelect(destination)}
          />
        </View>
        <IconButton
          icon={isSaved ? 'star' : 'star-outline'}
          color={isSaved ? 'accentText' : 'textSecondary'}
          label={t(`destinations.search.${isSaved ? 'unsave' : 'save'}`, {
            label: destination.label,
          })}
          onPress={() => onToggleSaved(destination)}
        />
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    title: { paddingTop: SPACING.md, paddingBottom: SPACING.xs, paddingHorizontal: SPACING.xxs },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: SPACING.xxs,
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
      borderTopWidth: 0,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
    destination: { flex: 1 },
  });
