import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

import { FeedStatus } from './feed-status';
import { SearchPill } from './search-pill';
import { SpotTypeChips } from './spot-type-chips';
import { StatusPill } from './status-pill';
import type { MapState } from '../hooks/use-map-state';

export function MapHeader({ state }: { state: MapState }) {
  const { t } = useTranslation();
  return (
    <>
      <SearchPill />
      <SpotTypeChips />
      <View style={styles.statuses}>
        {state.isAnchorOutsideCoverage && (
          <StatusPill icon="map" color="accentText" title={t('common.outsideCoverage')} />
        )}
        <FeedStatus state={state} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  statuses: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'none',
  },
});
