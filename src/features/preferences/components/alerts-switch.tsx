import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { RowGroup } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { useServices } from '@/hooks/use-dependencies';

import { useAlertsPermission } from '../hooks/use-alerts-permission';

interface AlertsSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function AlertsSwitch({ isOn, onChange }: AlertsSwitchProps) {
  const { t } = useTranslation();
  const { openSettings } = useServices();
  const { isDenied, setAlertsOn } = useAlertsPermission(isOn, onChange);

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon="notifications-outline"
          title={t('preferences.alerts.title')}
          description={t('preferences.alerts.description')}
          isOn={isOn}
          onChange={setAlertsOn}
        />
      </RowGroup>
      {isDenied && (
        <Banner
          icon="notifications-off-outline"
          title={t('preferences.alerts.deniedTitle')}
          message={t('preferences.alerts.deniedMessage')}
          action={{ label: t('common.openSettings'), onPress: () => openSettings('app') }}
        />
      )}
    </>
  );
}
