import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useLocationAccess } from '@/features/location/hooks/use-location-access';

import { getLocationNotice } from '../lib/sheet-notice';

/** Explains why guidance is unavailable. Renders nothing with precise location. */
export function LocationBanner() {
  const { t } = useTranslation();
  const { access, enableLocation } = useLocationAccess();
  if (!getLocationNotice(access)) return null;

  return (
    <Banner
      icon="location"
      tone="accent"
      title={t('map.guidanceNeedsLocation')}
      action={{ label: t('common.enableLocation'), onPress: enableLocation }}
    />
  );
}
