import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import type { SpotStatus } from '@/api/types';
import { AppText } from '@/components/app-text';
import { Skeleton } from '@/components/skeleton';
import { SPACING, TYPOGRAPHY } from '@/constants/design';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';

import { MuteButton } from './mute-button';
import { ButtonRow, MAX_DETAIL_FONT_SCALE, Panel } from './panel';
import { AlternativeButton, CancelButton, ParkedButton } from './session-buttons';
import { TargetBadges } from './target-badges';
import type { Directions, RouteDirections } from '../lib/directions';
import type { GuidanceSession } from '../lib/session';
import { canPark } from '../lib/session-reducer';

/** The arrival time is shown to the minute. */
const CLOCK_INTERVAL_MS = 5_000;

function RouteEstimate({ remainingMeters, remainingSeconds }: RouteDirections) {
  const { formatDistance, formatDuration } = useFormat();
  const arrivalTime = format(useNow(CLOCK_INTERVAL_MS) + remainingSeconds * 1000, 'HH:mm');

  return (
    <View accessible style={styles.estimate}>
      <AppText variant="title" isTabular>
        {formatDuration(remainingSeconds)}
      </AppText>
      <AppText color="textSecondary" isTabular maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}>
        {`${formatDistance(remainingMeters)} · ${arrivalTime}`}
      </AppText>
    </View>
  );
}

function Estimate({ directions }: { directions: Directions }) {
  const { formatDistance } = useFormat();
  if (directions.type === 'locating') return null;
  if (directions.type === 'route') return <RouteEstimate {...directions} />;
  if (directions.type === 'straightLine') {
    return (
      <AppText variant="title" isTabular>
        {formatDistance(directions.remainingMeters)}
      </AppText>
    );
  }
  return (
    <View style={styles.placeholder}>
      <Skeleton width={168} height={20} />
    </View>
  );
}

interface TripPanelProps {
  session: GuidanceSession;
  directions: Directions;
  status: SpotStatus;
}

export function TripPanel({ session, directions, status }: TripPanelProps) {
  const { spot, segment } = session.target;
  return (
    <Panel
      actions={
        <>
          {canPark(session) && <ParkedButton variant="secondary" />}
          <ButtonRow>
            <CancelButton />
            <AlternativeButton variant="primary" />
          </ButtonRow>
        </>
      }
    >
      <View style={styles.header}>
        <View style={styles.texts}>
          <Estimate directions={directions} />
          <AppText
            variant="bodyStrong"
            role="heading"
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
          >
            {segment.streetName}
          </AppText>
        </View>
        <MuteButton />
      </View>
      <TargetBadges type={spot.type} status={status} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  estimate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
  placeholder: { height: TYPOGRAPHY.title.lineHeight, justifyContent: 'center' },
});
