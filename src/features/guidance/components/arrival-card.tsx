import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SpotStatus } from '@/api/types';
import { AppText } from '@/components/app-text';
import { SPACING } from '@/constants/design';
import { IndicativeNotice } from '@/features/spots/components/indicative-notice';
import { useFormat } from '@/hooks/use-format';
import { joinStyles } from '@/lib/join-styles';

import { ButtonRow, MAX_DETAIL_FONT_SCALE, Panel } from './panel';
import { AlternativeButton, CancelButton, ParkedButton } from './session-buttons';
import { StreetDrawing } from './street-drawing';
import { TargetBadges } from './target-badges';
import { useIsCompact } from '../hooks/use-is-compact';
import { getTargetSide, NOW_METERS, type Directions } from '../lib/directions';
import { formatArrivalTitle } from '../lib/sentences';
import type { GuidanceSession } from '../lib/session';

interface ArrivalCardProps {
  session: GuidanceSession;
  directions: Directions;
  status: SpotStatus;
}

function RemainingDistance({ directions }: { directions: Directions }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  if (!('remainingMeters' in directions)) return null;

  // The side is that of the spot's own street, which the car may not have entered yet.
  const isTurnAhead = directions.type === 'route' && directions.nextStep.type !== 'arrive';
  const distance = formatDistance(directions.remainingMeters);
  return (
    <AppText
      variant="bodyStrong"
      color="accentText"
      isTabular
      maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
    >
      {directions.remainingMeters < NOW_METERS
        ? t('guidance.arrival.alongside')
        : t(`guidance.arrival.${isTurnAhead ? 'afterTurn' : 'remaining'}`, { distance })}
    </AppText>
  );
}

export function ArrivalCard({ session, directions, status }: ArrivalCardProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { spot } = session.target;
  const side = getTargetSide(session);
  const isTaken = status === 'taken';

  return (
    <Panel
      actions={
        <>
          <ParkedButton variant={isTaken ? 'secondary' : 'primary'} />
          <ButtonRow>
            <CancelButton />
            <AlternativeButton variant={isTaken ? 'primary' : 'secondary'} />
          </ButtonRow>
        </>
      }
    >
      {/* The drawing is on the spot's side of the screen: one more cue for a single glance. */}
      <View style={joinStyles(styles, 'header', { reversed: side === 'left' })}>
        <View style={styles.texts}>
          <AppText
            variant={isCompact || !side ? 'title' : 'display'}
            color={isTaken ? 'textSecondary' : 'textPrimary'}
            role="heading"
          >
            {formatArrivalTitle(t, spot, side)}
          </AppText>
          <RemainingDistance directions={directions} />
        </View>
        <StreetDrawing
          side={side}
          numberSide={spot.side}
          status={status}
          width={isCompact ? 80 : 108}
        />
      </View>
      <TargetBadges type={spot.type} status={status} />
      <IndicativeNotice />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  reversed: { flexDirection: 'row-reverse' },
  texts: { flex: 1, gap: SPACING.xxs },
});
