import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Icon } from '@/components/icon';
import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/section';
import { showToast } from '@/components/toast';

/** Each licence requires the source to be named, and ODbL a way to reach its terms. */
const CREDITS = [
  { key: 'streets', url: 'https://www.openstreetmap.org/copyright' },
  { key: 'bays', url: 'https://opendata.paris.fr' },
  { key: 'addresses', url: 'https://adresse.data.gouv.fr' },
  { key: 'zones', url: 'https://geoservices.ign.fr/contoursiris' },
  { key: 'map', url: 'https://maps.google.com/help/terms_maps/' },
] as const;

export function DataCredits() {
  const { t } = useTranslation();

  function openUrl(url: string) {
    Linking.openURL(url).catch(() =>
      showToast(t('about.credits.openFailed', { url }), { tone: 'danger' }),
    );
  }

  return (
    <RowGroup>
      {CREDITS.map(({ key, url }) => (
        <PressableRow
          key={key}
          role="link"
          title={t(`about.credits.${key}.source`)}
          description={t(`about.credits.${key}.description`)}
          trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
          onPress={() => openUrl(url)}
        />
      ))}
    </RowGroup>
  );
}
