import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { useStartGuidance } from '@/features/guidance/hooks/use-start-guidance';
import { SpotDetail } from '@/features/spots/components/spot-detail';
import type { ResolvedSpot } from '@/features/spots/lib/resolve-spot';
import { useBackHandler } from '@/hooks/use-back-handler';

import { LocationBanner } from './location-banner';
import { MapSheet, type SheetLayoutProps } from './map-sheet';
import type { MapState } from '../hooks/use-map-state';

interface DetailSheetProps extends SheetLayoutProps {
  state: MapState;
  selection: ResolvedSpot;
  onClose: () => void;
}

export function DetailSheet({ state, selection, onClose, ...layoutProps }: DetailSheetProps) {
  const { t } = useTranslation();
  const startGuidance = useStartGuidance();
  useBackHandler(onClose);

  function handleGuidePress() {
    onClose();
    startGuidance(selection.spot.id);
  }

  const footer = (
    <>
      <Button label={t('common.back')} variant="secondary" size="driving" onPress={onClose} />
      <Button
        label={t('spots.detail.guide')}
        icon="navigate"
        size="driving"
        disabled={!state.canGuide || selection.spot.status === 'taken'}
        onPress={handleGuidePress}
        style={styles.guideButton}
      />
    </>
  );

  return (
    <MapSheet {...layoutProps} footer={footer}>
      <SpotDetail
        resolvedSpot={selection}
        serverNowMs={state.serverNowMs}
        canRoute={state.canGuide}
        guidanceBanner={
          state.isOnline ? (
            <LocationBanner />
          ) : (
            <Banner icon="cloud-offline" title={t('common.offline')} />
          )
        }
      />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  guideButton: { flex: 1 },
});
