import { useTranslation } from 'react-i18next';

import { Row } from '@/components/row';
import { Screen } from '@/components/screen';
import { RowGroup, Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { usePreferences, useUpdatePreferences } from '@/features/preferences/hooks/use-preferences';

import { AppIdentity } from '../components/app-identity';
import { DataCredits } from '../components/data-credits';

const PRIVACY_STATEMENTS = [
  { key: 'location', icon: 'navigate-outline' },
  { key: 'server', icon: 'shield-checkmark-outline' },
  { key: 'device', icon: 'phone-portrait-outline' },
  { key: 'map', icon: 'layers-outline' },
] as const;

export function AboutPage() {
  const { t } = useTranslation();
  const { analyticsOn } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <Screen title={t('about.title')}>
      <AppIdentity />

      <Section index={1} title={t('about.serviceTitle')}>
        <RowGroup>
          <Row
            icon="map-outline"
            title={t('about.coverageTitle')}
            description={t('common.coverageStatement')}
          />
          <Row
            icon="warning-outline"
            tone="warning"
            title={t('about.signageTitle')}
            description={t('spots.indicativeNotice')}
          />
        </RowGroup>
      </Section>

      <Section index={2} title={t('about.privacy.title')}>
        <RowGroup>
          {PRIVACY_STATEMENTS.map(({ key, icon }) => (
            <Row
              key={key}
              icon={icon}
              title={t(`about.privacy.${key}.title`)}
              description={t(`about.privacy.${key}.description`)}
            />
          ))}
        </RowGroup>
      </Section>

      <Section
        index={3}
        title={t('about.analytics.title')}
        footnote={t('about.analytics.footnote')}
      >
        <RowGroup>
          <SwitchRow
            icon="stats-chart-outline"
            title={t('about.analytics.label')}
            description={t(analyticsOn ? 'about.analytics.on' : 'about.analytics.off')}
            isOn={analyticsOn}
            onChange={(isOn) => updatePreferences({ analyticsOn: isOn })}
          />
        </RowGroup>
      </Section>

      <Section index={4} title={t('about.credits.title')}>
        <DataCredits />
      </Section>
    </Screen>
  );
}
