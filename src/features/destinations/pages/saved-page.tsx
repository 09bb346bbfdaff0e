import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Screen } from '@/components/screen';
import { SPACING } from '@/constants/design';

import { AddButton } from '../components/add-button';
import { LabelDialog } from '../components/label-dialog';
import { RejectionDialog } from '../components/rejection-dialog';
import { SavedCard } from '../components/saved-card';
import { SavedEmptyState, SavedLoadError } from '../components/saved-placeholder';
import { useDestinationSelection } from '../hooks/use-destination-selection';
import { useSavedDestinations } from '../hooks/use-saved-destinations';
import type { SavedDestination } from '../lib/saved-destination';

export function SavedPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { savedDestinations, hasLoadFailed, reload, deleteWithUndo } = useSavedDestinations();
  const { selectDestination, rejectedDestination, dismissRejection } = useDestinationSelection();
  const [editedDestination, setEditedDestination] = useState<SavedDestination | null>(null);

  const hasDestinations = Boolean(savedDestinations?.length);
  const openSearch = () => navigation.navigate('Search', { purpose: 'save' });
  const closeEditor = () => setEditedDestination(null);

  return (
    <Screen
      title={t('common.tabs.Saved')}
      trailing={hasDestinations && <AddButton onPress={openSearch} />}
      isScrollable={false}
    >
      {hasLoadFailed && <SavedLoadError onRetry={reload} />}
      {savedDestinations?.length === 0 && <SavedEmptyState onAdd={openSearch} />}
      {hasDestinations && (
        <FlashList
          data={savedDestinations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <SavedCard
              // FlashList recycles its cells, and the next destination must not inherit a swipe.
              key={item.id}
              destination={item}
              onRename={() => setEditedDestination(item)}
              onParkNearby={() => selectDestination(item)}
              onDelete={() => deleteWithUndo(item)}
            />
          )}
          ListFooterComponent={
            <AppText variant="caption" color="textSecondary" style={styles.hint}>
              {t('destinations.saved.hint')}
            </AppText>
          }
          // A new destination is inserted at the top, and must not be scrolled out of view.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      {editedDestination && (
        <LabelDialog
          destination={editedDestination}
          onSaved={closeEditor}
          onCancel={closeEditor}
          onDelete={() => {
            closeEditor();
            void deleteWithUndo(editedDestination);
          }}
        />
      )}
      {rejectedDestination && (
        <RejectionDialog destination={rejectedDestination} onDismiss={dismissRejection} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
  hint: { paddingHorizontal: SPACING.md, textAlign: 'center' },
});
