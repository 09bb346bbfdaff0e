import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AddressSuggestion } from '@/api/types';
import type { Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';
import type { RootStackParamList } from '@/navigation/types';

import { LabelDialog } from '../components/label-dialog';
import { RejectionDialog } from '../components/rejection-dialog';
import { SearchBar } from '../components/search-bar';
import { SearchNotice } from '../components/search-notice';
import { SearchResults } from '../components/search-results';
import { useAddressSearch } from '../hooks/use-address-search';
import { useDestinationSelection } from '../hooks/use-destination-selection';
import { useSavedDestinations } from '../hooks/use-saved-destinations';
import { useSnapshot } from '../hooks/use-snapshot';
import { buildSearchSections } from '../lib/search';

type SearchPageProps = NativeStackScreenProps<RootStackParamList, 'Search'>;

export function SearchPage({ navigation, route }: SearchPageProps) {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [text, setText] = useState('');
  const [destinationToSave, setDestinationToSave] = useState<AddressSuggestion | null>(null);
  const search = useAddressSearch(text);
  const { savedDestinations, toggleDestination } = useSavedDestinations();
  const { selectDestination, rejectedDestination, dismissRejection } = useDestinationSelection();

  // Rows change section only when the text does: none moves under the finger that stars it, and
  // one that was unstarred by mistake is still there to star again.
  const listedDestinations = useSnapshot(savedDestinations, text) ?? [];
  const sections = buildSearchSections(text, listedDestinations, search.addresses);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <SearchBar
        text={text}
        placeholder={t(`destinations.search.placeholder.${purpose}`)}
        onChangeText={setText}
        onBack={() => navigation.goBack()}
      />
      <SearchResults
        sections={sections}
        savedDestinations={savedDestinations ?? []}
        footer={<SearchNotice search={search} purpose={purpose} hasResults={sections.length > 0} />}
        onSelect={purpose === 'trip' ? selectDestination : setDestinationToSave}
        onToggleSaved={toggleDestination}
      />
      {destinationToSave && (
        <LabelDialog
          destination={destinationToSave}
          onSaved={() => {
            setDestinationToSave(null);
            navigation.goBack();
          }}
          onCancel={() => setDestinationToSave(null)}
        />
      )}
      {rejectedDestination && (
        <RejectionDialog destination={rejectedDestination} onDismiss={dismissRejection} />
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
  });
