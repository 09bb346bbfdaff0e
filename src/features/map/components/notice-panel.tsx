import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FadeIn } from '@/components/fade-in';
import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { SPACING } from '@/constants/design';
import { useLocationAccess } from '@/features/location/hooks/use-location-access';
import { usePreferences, useToggleSpotType } from '@/features/preferences/hooks/use-preferences';

import type { SheetNotice } from '../lib/sheet-notice';

interface NoticeContent {
  icon: IconName;
  title: string;
  message: string;
  actions: { label: string; onPress: () => void }[];
}

function useNoticeContent(notice: SheetNotice): NoticeContent {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { enableLocation } = useLocationAccess();
  const { spotTypes } = usePreferences();
  const toggleSpotType = useToggleSpotType();

  const search = {
    label: t('map.searchDestination'),
    onPress: () => navigation.navigate('Search', { purpose: 'trip' }),
  };

  switch (notice) {
    case 'offline':
    case 'feedError':
      return {
        icon: notice === 'offline' ? 'cloud-offline-outline' : 'sync-outline',
        title: t(`map.notice.${notice}.title`),
        message: t(`map.notice.${notice}.message`),
        actions: [],
      };
    case 'outsideCoverage':
      return {
        icon: 'map-outline',
        title: t('map.notice.outsideCoverage.title'),
        message: t('common.coverageStatement'),
        actions: [search],
      };
    case 'locationDenied':
    case 'locationApproximate':
    case 'locationServicesOff':
      return {
        icon: 'location-outline',
        title: t(`map.notice.${notice}.title`),
        message: t(`map.notice.${notice}.message`),
        actions: [{ label: t('common.enableLocation'), onPress: enableLocation }, search],
      };
    case 'noSuchType':
    case 'noneLargeEnough':
    case 'allTaken':
      return {
        icon: 'car-outline',
        title: t('spots.noCandidate'),
        message: t(`map.notice.${notice}`),
        actions: [
          spotTypes.includes('standard')
            ? {
                label: t('map.openPreferences'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Preferences' }),
              }
            : { label: t('map.includeStandard'), onPress: () => toggleSpotType('standard') },
        ],
      };
  }
}

export function NoticePanel({ notice }: { notice: SheetNotice }) {
  const { icon, title, message, actions } = useNoticeContent(notice);

  return (
    <FadeIn key={notice} style={styles.panel}>
      <View style={styles.summary}>
        <IconTile icon={icon} size={44} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" role="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {actions.map((action) => (
        <Button key={action.label} variant="secondary" {...action} />
      ))}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs },
  summary: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.xs },
  texts: { flex: 1, gap: 2 },
});
