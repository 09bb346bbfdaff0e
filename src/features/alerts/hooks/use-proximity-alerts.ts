import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrackEvent } from '@/features/analytics/hooks/use-track-event';
import { getServerNowMs } from '@/features/feed/lib/freshness';
import { useFeedStore } from '@/features/feed/store';
import { useGuidanceStore } from '@/features/guidance/store';
import { useLocationStore } from '@/features/location/store';
import { usePreferences } from '@/features/preferences/hooks/use-preferences';
import type { SpotFilter } from '@/features/spots/lib/eligibility';
import { useServices } from '@/hooks/use-dependencies';
import { useIsForeground, useIsOnline } from '@/hooks/use-device-state';

import { findProximityAlert, formatAlertText, type ProximityAlert } from '../lib/proximity-alert';
import { useAlertStore } from '../store';
import { useAlertLog } from './use-alert-log';
import { useAlertTaps } from './use-alert-taps';

/** At the 30 km/h limit of Paris, a car covers 17 m between two checks. */
export const CHECK_INTERVAL_MS = 2_000;

/** Reads the stores without subscribing, so that a fix or a poll does not render the navigator. */
function findDueAlert(filter: SpotFilter): ProximityAlert | null {
  const { feed } = useFeedStore.getState();
  const { fix } = useLocationStore.getState();
  const { log } = useAlertStore.getState();
  const { session } = useGuidanceStore.getState();
  if (!feed || !fix || !log) return null;

  const excludedZoneIds = log.map(({ zoneId }) => zoneId);
  if (session) excludedZoneIds.push(session.target.segment.zoneId);
  const serverNowMs = getServerNowMs(feed, Date.now());
  return findProximityAlert(feed, { fix, filter, serverNowMs, excludedZoneIds });
}

function useCanAlert(): boolean {
  const { notifier } = useServices();
  const { notificationsOn } = usePreferences();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const isActive = notificationsOn && isForeground && isOnline;

  // Runs again on each activation: the permission can be revoked while the app is in the background.
  const { data: hasPermission = false } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifier.hasPermission(),
    enabled: isActive,
  });
  return isActive && hasPermission;
}

/** Notifies the driver of free spots nearby while the app is open. Mount it once. */
export function useProximityAlerts(): void {
  const { t } = useTranslation();
  const { notifier } = useServices();
  const filter = usePreferences();
  const trackEvent = useTrackEvent();
  const canAlert = useCanAlert();
  const startCooldown = useAlertLog();
  useAlertTaps();

  const sendDueAlert = useEffectEvent(() => {
    const alert = findDueAlert(filter);
    if (!alert) return;

    const { spot, segment } = alert.nearestSpot;
    startCooldown(alert.zoneIds);
    useAlertStore.setState({ lastAlert: { zoneId: segment.zoneId, spotId: spot.id } });
    notifier.notify(segment.zoneId, formatAlertText(alert.nearestSpot, t)).then(
      () => trackEvent('alertShown'),
      // The map shows the same spot, and an error message would only distract the driver.
      () => undefined,
    );
  });

  useEffect(() => {
    if (!canAlert) return;
    const timer = setInterval(() => sendDueAlert(), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canAlert]);
}
