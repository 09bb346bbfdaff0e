import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { IconTile } from '@/components/icon-tile';
import { RowGroup } from '@/components/section';
import { SPACING } from '@/constants/design';

import { DestinationIllustration } from './destination-illustration';
import { DestinationRowSkeleton } from './destination-row';
import type { AddressSearch } from '../hooks/use-address-search';

const TILE_SIZE = 56;
/** Of the window's height, which leaves the text under it above the keyboard. */
const ILLUSTRATION_HEIGHT_RATIO = 0.16;

interface SearchNoticeProps {
  search: AddressSearch;
  purpose: 'trip' | 'save';
  /** Whether the list above has a saved destination or an address. */
  hasResults: boolean;
}

/** Says why the list has no addresses. It sits at the top of the page, clear of the keyboard. */
export function SearchNotice({ search, purpose, hasResults }: SearchNoticeProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  switch (search.status) {
    case 'idle':
      return hasResults ? null : (
        <EmptyState
          illustration={<DestinationIllustration height={height * ILLUSTRATION_HEIGHT_RATIO} />}
          title={t(`destinations.search.prompt.${purpose}.title`)}
          message={t(`destinations.search.prompt.${purpose}.message`)}
        />
      );
    case 'loading':
      return search.addresses.length > 0 ? null : (
        <View
          role="progressbar"
          aria-label={t('destinations.search.loading')}
          style={styles.loading}
          accessible
        >
          <RowGroup>
            <DestinationRowSkeleton />
            <DestinationRowSkeleton />
            <DestinationRowSkeleton />
          </RowGroup>
        </View>
      );
    case 'success':
      return hasResults ? null : (
        <EmptyState
          illustration={<IconTile icon="map-outline" tone="neutral" size={TILE_SIZE} />}
          title={t('destinations.search.noResults')}
          message={t('common.coverageStatement')}
        />
      );
    case 'offline':
      return (
        <EmptyState
          illustration={<IconTile icon="cloud-offline-outline" tone="neutral" size={TILE_SIZE} />}
          title={t('destinations.search.offline.title')}
          message={t('destinations.search.offline.message')}
        />
      );
    case 'error':
      return (
        <EmptyState
          illustration={<IconTile icon="alert-circle-outline" tone="warning" size={TILE_SIZE} />}
          title={t('destinations.search.error.title')}
          message={t('destinations.search.error.message')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: search.retry }}
        />
      );
  }
}

const styles = StyleSheet.create({
  loading: { marginTop: SPACING.md },
});
