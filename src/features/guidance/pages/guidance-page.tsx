import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SpotStatus } from '@/api/types';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/icon-button';
import { StatusBarScrim } from '@/components/status-bar-scrim';
import { SPACING, type Palette } from '@/constants/design';
import { useFeedPolling } from '@/features/feed/hooks/use-feed-polling';
import { useLayoutHeight } from '@/hooks/use-layout-height';
import { useStyles } from '@/hooks/use-theme';

import { ArrivalCard } from '../components/arrival-card';
import { ExitDialog } from '../components/exit-dialog';
import { GuidanceMap } from '../components/guidance-map';
import { ManeuverBanner } from '../components/maneuver-banner';
import { NoAlternativePrompt, TakenPrompt } from '../components/prompt-panels';
import { TripPanel } from '../components/trip-panel';
import { useAnnouncements } from '../hooks/use-announcements';
import { useCameraFollowing } from '../hooks/use-camera-following';
import { useGuidanceNotice } from '../hooks/use-guidance-notice';
import { useIsCompact } from '../hooks/use-is-compact';
import { useRouteRequests } from '../hooks/use-route-requests';
import { useSessionLifecycle } from '../hooks/use-session-lifecycle';
import { useTargetStatus } from '../hooks/use-target-status';
import { useUsableFix } from '../hooks/use-usable-fix';
import { getDirections, type Directions } from '../lib/directions';
import type { GuidanceSession } from '../lib/session';
import { useGuidanceStore } from '../store';

/** The share of the visible map that is kept above the centred car, for the road ahead. */
const LOOK_AHEAD_SHARE = 0.4;

/** The panel scrolls rather than leave less of the map than this. */
const MIN_MAP_HEIGHT = 80;

interface BottomPanelProps {
  session: GuidanceSession;
  directions: Directions;
  status: SpotStatus;
}

function BottomPanel(props: BottomPanelProps) {
  const { session } = props;
  if (session.takenPrompt === 'open') return <TakenPrompt session={session} />;
  if (session.alternativeSearch === 'empty') return <NoAlternativePrompt {...props} />;
  return session.state === 'arrived' ? <ArrivalCard {...props} /> : <TripPanel {...props} />;
}

function Guidance({ session }: { session: GuidanceSession }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const { isFollowingCar, pauseFollowing, resumeFollowing } = useCameraFollowing();
  const [headerHeight, measureHeader] = useLayoutHeight();
  const [mapHeight, measureMap] = useLayoutHeight();
  const [panelHeight, measurePanel] = useLayoutHeight();

  const fix = useUsableFix();
  const directions = getDirections(session, fix);
  const { status, isStale } = useTargetStatus(session.targetSpotId);
  const notice = useGuidanceNotice(isStale);
  useFeedPolling();
  useSessionLifecycle(session);
  useRouteRequests(session);
  useAnnouncements(session, directions);

  // A notice with an action says what guidance is waiting for, which a spinner would not.
  const isBlocked = !fix && notice?.action !== undefined;

  return (
    <View style={styles.screen}>
      <GuidanceMap
        session={session}
        fix={fix}
        padding={{ top: headerHeight + LOOK_AHEAD_SHARE * mapHeight, bottom: panelHeight }}
        isFollowingCar={isFollowingCar}
        onCameraGesture={pauseFollowing}
      />
      <StatusBarScrim />
      <View
        style={[styles.header, { paddingTop: insets.top + SPACING.xs }]}
        onLayout={measureHeader}
      >
        {!isBlocked && (
          <ManeuverBanner
            directions={directions}
            isCondensed={isCompact && session.state === 'arrived'}
          />
        )}
        {notice && <Banner {...notice} />}
      </View>
      <View style={styles.mapControls} onLayout={measureMap}>
        {!isFollowingCar && (
          <IconButton
            icon="navigate"
            label={t('guidance.recenter')}
            color="accentText"
            variant="floating"
            size="driving"
            onPress={resumeFollowing}
          />
        )}
      </View>
      <View style={styles.panel} onLayout={measurePanel}>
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
      minHeight: MIN_MAP_HEIGHT,
      alignItems: 'flex-end',
      justifyContent: 'flex-end',
      padding: SPACING.sm,
      pointerEvents: 'box-none',
    },
    panel: { flexShrink: 1 },
  });
