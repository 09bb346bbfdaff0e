import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BannerProps } from '@/components/banner';
import { useLocationAccess } from '@/features/location/hooks/use-location-access';
import { useLocationStore } from '@/features/location/store';
import { useIsOnline } from '@/hooks/use-device-state';
import type { PositionFix } from '@/services/types';

import { isAccurateFix } from '../lib/deviation';

/** Fixes come about once a second; ten missing in a row mean a tunnel or a lost signal. */
const FIX_TIMEOUT_MS = 10_000;

function useIsSignalWeak(): boolean {
  const fix = useLocationStore((state) => state.fix);
  const [expiredFix, setExpiredFix] = useState<PositionFix | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setExpiredFix(fix), FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [fix]);

  return fix !== null && (fix === expiredFix || !isAccurateFix(fix));
}

/** Returns the most serious condition that degrades guidance. A driver has time to read one. */
export function useGuidanceNotice(isStale: boolean): BannerProps | null {
  const { t } = useTranslation();
  const { access, enableLocation } = useLocationAccess();
  const isOnline = useIsOnline();
  const isSignalWeak = useIsSignalWeak();

  if (access === 'approximate') {
    return {
      icon: 'locate-outline',
      title: t('guidance.notice.approximateLocation'),
      action: { label: t('common.openSettings'), onPress: enableLocation },
    };
  }
  if (access !== undefined && access !== 'precise') {
    return {
      icon: 'location-outline',
      tone: 'danger',
      title: t('guidance.notice.locationOff'),
      action: { label: t('common.enableLocation'), onPress: enableLocation },
    };
  }
  if (!isOnline) return { icon: 'cloud-offline-outline', title: t('common.offline') };
  if (isSignalWeak) return { icon: 'locate-outline', title: t('guidance.notice.weakSignal') };
  if (isStale) return { icon: 'time-outline', title: t('common.staleData') };
  return null;
}
