import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StatusBarScrim } from '@/components/status-bar-scrim';
import { SPACING } from '@/constants/design';
import { ResumePrompt } from '@/features/guidance/components/resume-prompt';
import { resolveSpot } from '@/features/spots/lib/resolve-spot';
import { useLayoutHeight } from '@/hooks/use-layout-height';
import type { TabParamList } from '@/navigation/types';

import { AvailabilityMap } from '../components/availability-map';
import { DetailSheet } from '../components/detail-sheet';
import { MapHeader } from '../components/map-header';
import { SuggestionSheet } from '../components/suggestion-sheet';
import { useMapCamera } from '../hooks/use-map-camera';
import { useMapState } from '../hooks/use-map-state';

/** In points. On a shorter strip of map the legend would hide the pins; collapsing the sheet shows it. */
const MIN_MAP_HEIGHT_WITH_LEGEND = 170;

export function MapPage({ navigation, route }: BottomTabScreenProps<TabParamList, 'Map'>) {
  const state = useMapState();
  const insets = useSafeAreaInsets();
  const [pageHeight, handlePageLayout] = useLayoutHeight();
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [coveredHeight, setCoveredHeight] = useState(0);

  const selectedSpotId = route.params?.spotId;
  const selection =
    state.feed && selectedSpotId !== undefined
      ? resolveSpot(state.feed, selectedSpotId, state.serverNowMs)
      : null;
  const selectSpot = (spotId: string | undefined) => navigation.setParams({ spotId });
  const { camera, releaseCamera, recenterCamera } = useMapCamera(state, selection?.spot);
  const sheetProps = { state, headerHeight, onCoveredHeightChange: setCoveredHeight };

  return (
    <View style={styles.page} onLayout={handlePageLayout}>
      <AvailabilityMap
        state={state}
        selection={selection}
        camera={camera}
        padding={{ top: headerHeight, bottom: coveredHeight }}
        onSelectSpot={selectSpot}
        onCameraGesture={releaseCamera}
      />
      <StatusBarScrim />
      <View
        style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}
        onLayout={handleHeaderLayout}
      >
        {!selection && <MapHeader state={state} />}
      </View>
      {selection ? (
        <DetailSheet {...sheetProps} selection={selection} onClose={() => selectSpot(undefined)} />
      ) : (
        <SuggestionSheet
          // A new destination opens the sheet again if the driver had collapsed it.
          key={state.destination?.address}
          {...sheetProps}
          onSelectSpot={selectSpot}
          onRecenter={recenterCamera}
          hasRoomForLegend={pageHeight - headerHeight - coveredHeight >= MIN_MAP_HEIGHT_WITH_LEGEND}
        />
      )}
      <ResumePrompt />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  header: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
});
