import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { RowGroup, Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';

import { AlertsSwitch } from '../components/alerts-switch';
import { SegmentedControl } from '../components/segmented-control';
import { SpotTypePicker } from '../components/spot-type-picker';
import { StrategyPicker } from '../components/strategy-picker';
import { VehicleCard } from '../components/vehicle-card';
import { usePreferences, useUpdatePreferences } from '../hooks/use-preferences';
import { APPEARANCES, LANGUAGE_SETTINGS } from '../lib/preferences';

export function PreferencesPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAboveGuidance = useRoute().name === 'GuidancePreferences';
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();

  const backButton = (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      variant="raised"
      onPress={() => navigation.goBack()}
    />
  );

  return (
    <Screen title={t('preferences.title')} leading={isAboveGuidance && backButton}>
      <Section index={0} title={t('preferences.vehicle.title')}>
        <VehicleCard
          size={preferences.vehicleSize}
          onSelect={(vehicleSize) => updatePreferences({ vehicleSize })}
        />
      </Section>

      <Section
        index={1}
        title={t('preferences.spotTypes.title')}
        footnote={t('preferences.spotTypes.footnote')}
      >
        <SpotTypePicker />
      </Section>

      <Section index={2} title={t('preferences.strategy.title')}>
        <StrategyPicker
          strategy={preferences.strategy}
          onSelect={(strategy) => updatePreferences({ strategy })}
        />
      </Section>

      <Section index={3} title={t('preferences.drivingTitle')}>
        <AlertsSwitch
          isOn={preferences.notificationsOn}
          onChange={(notificationsOn) => updatePreferences({ notificationsOn })}
        />
        <RowGroup>
          <SwitchRow
            icon="volume-high-outline"
            title={t('preferences.voice.title')}
            description={t('preferences.voice.description')}
            isOn={preferences.voiceOn}
            onChange={(voiceOn) => updatePreferences({ voiceOn })}
          />
          <Row
            icon="speedometer-outline"
            title={t('preferences.units.title')}
            description={t(`preferences.units.${preferences.units}`)}
          />
        </RowGroup>
      </Section>

      <Section index={4} title={t('preferences.appearance.title')}>
        <SegmentedControl
          label={t('preferences.appearance.title')}
          values={APPEARANCES}
          selectedValue={preferences.appearance}
          getValueLabel={(appearance) => t(`preferences.appearance.${appearance}`)}
          onSelect={(appearance) => updatePreferences({ appearance })}
        />
      </Section>

      <Section index={5} title={t('preferences.language.title')}>
        <SegmentedControl
          label={t('preferences.language.title')}
          values={LANGUAGE_SETTINGS}
          selectedValue={preferences.language}
          getValueLabel={(language) => t(`preferences.language.${language}`)}
          onSelect={(language) => updatePreferences({ language })}
        />
      </Section>
    </Screen>
  );
}
