import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon';
import { useLocationAccess } from '@/features/location/hooks/use-location-access';
import { usePreferences, useToggleSpotType } from '@/features/preferences/hooks/use-preferences';

import type { SheetNotice } from '../lib/sheet-notice';

export interface NoticeContent {
  icon: IconName;
  title: string;
  message: string;
  /** What the driver can do about it, if anything. */
  action?: { label: string; onPress: () => void };
}

export function useNoticeContent(notice: SheetNotice | null): NoticeContent | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { enableLocation } = useLocationAccess();
  const { spotTypes } = usePreferences();
  const toggleSpotType = useToggleSpotType();

  switch (notice) {
    case null:
      return null;
    case 'offline':
    case 'feedError':
      return {
        icon: notice === 'offline' ? 'cloud-offline-outline' : 'sync-outline',
        title: t(`map.notice.${notice}.title`),
        message: t(`map.notice.${notice}.message`),
      };
    case 'outsideCoverage':
      return {
        icon: 'map-outline',
        title: t('map.notice.outsideCoverage.title'),
        message: t('common.coverageStatement'),
        action: {
          label: t('map.searchDestination'),
          onPress: () => navigation.navigate('Search', { purpose: 'trip' }),
        },
      };
    case 'locationDenied':
    case 'locationApproximate':
    case 'locationServicesOff':
      return {
        icon: 'location-outline',
        title: t(`map.notice.${notice}.title`),
        message: t(`map.notice.${notice}.message`),
        action: { label: t('common.enableLocation'), onPress: enableLocation },
      };
    case 'noSuchType':
    case 'noneLargeEnough':
    case 'allTaken':
      return {
        icon: 'car-outline',
        title: t('spots.noCandidate'),
        message: t(`map.notice.${notice}`),
        action: spotTypes.includes('standard')
          ? {
              label: t('map.openPreferences'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Preferences' }),
            }
          : { label: t('map.includeStandard'), onPress: () => toggleSpotType('standard') },
      };
  }
}
