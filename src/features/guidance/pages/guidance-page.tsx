import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SpotStatus } from '@/api/types';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/icon-button';
import { SPACING, type Palette } from '@/constants/design';
import { useFeedPolling } from '@/features/feed/hooks/use-feed-polling';
import { useLocationStore } from '@/features/location/store';
import { useStyles } from '@/hooks/use-theme';

import { ArrivalCard } from '../components/arrival-card';
import { ExitDialog } from '../components/exit-dialog';
import { GuidanceMap } from '../components/guidance-map';
import { ManeuverBanner } from '../components/maneuver-banner';
import { NoAlternativePrompt, TakenPrompt } from '../components/prompt-panels';
import { TripPanel } from '../components/trip-panel';
import { useAnnouncements } from '../hooks/use-announcements';
import { useGuidanceNotice } from '../hooks/use-guidance-notice';
import { useRouteRequests } from '../hooks/use-route-requests';
import { useSessionLifecycle } from '../hooks/use-session-lifecycle';
import { useTargetStatus } from '../hooks/use-target-status';
import { getDirections, type Directions } from '../lib/directions';
import type { GuidanceSession } from '../lib/session';
import { useGuidanceStore } from '../store';

interface BottomPanelProps {
  session: GuidanceSession;
  directions: Directions;
  status: SpotStatus;
}

function BottomPanel(props: BottomPanelProps) {
  const { session } = props;
  if (session.takenPrompt === 'open') return <TakenPrompt session={session} />;
  if (session.alternativeSearch === 'empty') return <NoAlternativePrompt session={session} />;
  return session.state === 'arrived' ? <ArrivalCard {...props} /> : <TripPanel {...props} />;
}

function Guidance({ session }: { session: GuidanceSession }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [isFollowingCar, setIsFollowingCar] = useState(true);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  const fix = useLocationStore((state) => state.fix);
  const directions = getDirections(session, fix);
  const { status, isStale } = useTargetStatus(session.targetSpotId);
  const notice = useGuidanceNotice(fix, isStale);
  useFeedPolling();
  useSessionLifecycle(session);
  useRouteRequests(session);
  useAnnouncements(session, directions);

  return (
    <View style={styles.screen}>
      <GuidanceMap
        session={session}
        fix={fix}
        padding={{ top: headerHeight, bottom: panelHeight }}
        isFollowingCar={isFollowingCar}
        onCameraGesture={() => setIsFollowingCar(false)}
      />
      <View
        style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}
        onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
      >
        <ManeuverBanner directions={directions} />
        {notice && <Banner {...notice} />}
      </View>
      <View style={styles.mapControls}>
        {!isFollowingCar && (
          <IconButton
            icon="navigate"
            label={t('guidance.recenter')}
            color="accentText"
            variant="floating"
            size="driving"
            onPress={() => setIsFollowingCar(true)}
          />
        )}
      </View>
      <View
        style={styles.panel}
        onLayout={(event) => setPanelHeight(event.nativeEvent.layout.height)}
      >
        <BottomPanel session={session} directions={directions} status={status} />
      </View>
      <ExitDialog />
    </View>
  );
}

export function GuidancePage() {
  const session = useGuidanceStore((state) => state.session);
  return session && <Guidance session={session} />;
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.map.land },
    header: { gap: SPACING.xs, paddingHorizontal: SPACING.sm },
    mapControls: {
      flexGrow: 1,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      padding: SPACING.sm,
      pointerEvents: 'box-none',
    },
    panel: { flexShrink: 1 },
  });
