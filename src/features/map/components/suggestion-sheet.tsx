import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/design';
import { useStartGuidance } from '@/features/guidance/hooks/use-start-guidance';
import { usePreferences } from '@/features/preferences/hooks/use-preferences';

import { LocationBanner } from './location-banner';
import { MapLegend } from './map-legend';
import { MapSheet, type SheetLayoutProps } from './map-sheet';
import { NoticePanel } from './notice-panel';
import { SuggestionList } from './suggestion-list';
import type { MapState } from '../hooks/use-map-state';
import { useNoticeContent } from '../hooks/use-notice-content';
import { getSheetNotice } from '../lib/sheet-notice';

interface SuggestionSheetProps extends SheetLayoutProps {
  state: MapState;
  onSelectSpot: (spotId: string) => void;
  onRecenter: () => void;
  hasRoomForLegend: boolean;
}

function getTitleKey({ feed, anchor, destination }: MapState) {
  if (destination) return 'map.nearDestination';
  return feed && !anchor ? 'map.locating' : 'map.nearDriver';
}

/** The suggestions over "Go", or the reason why there are none over its remedy. */
export function SuggestionSheet({
  state,
  onSelectSpot,
  onRecenter,
  hasRoomForLegend,
  ...layoutProps
}: SuggestionSheetProps) {
  const { t } = useTranslation();
  const startGuidance = useStartGuidance();
  const preferences = usePreferences();
  const notice = useNoticeContent(getSheetNotice(state, preferences));
  const bestSpot = state.suggestions?.[0]?.spot;

  const controls = (
    <View style={styles.controls}>
      {state.feed && hasRoomForLegend && <MapLegend />}
      <IconButton
        icon="locate"
        variant="floating"
        color="accentText"
        label={t('map.recenter')}
        onPress={onRecenter}
      />
    </View>
  );
  const footer = notice?.action ? (
    <Button {...notice.action} size="driving" style={styles.mainButton} />
  ) : (
    <Button
      label={t('map.go')}
      icon="navigate"
      size="driving"
      disabled={!state.canGuide || !bestSpot}
      onPress={() => bestSpot && startGuidance(bestSpot.id)}
      style={styles.mainButton}
    />
  );

  return (
    <MapSheet {...layoutProps} controls={controls} footer={footer}>
      {notice ? (
        <NoticePanel {...notice} />
      ) : (
        <>
          <LocationBanner />
          <SuggestionList
            title={t(getTitleKey(state))}
            suggestions={state.suggestions}
            onSelectSpot={onSelectSpot}
          />
        </>
      )}
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  // On the right, because Google's terms keep its logo visible at the bottom left.
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    alignSelf: 'flex-end',
    gap: SPACING.xs,
    marginHorizontal: SPACING.md,
    marginBottom: SPACING.xs,
    pointerEvents: 'box-none',
  },
  mainButton: { flex: 1 },
});
