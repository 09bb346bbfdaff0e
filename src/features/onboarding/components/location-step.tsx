import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { Row } from '@/components/row';
import { RowGroup } from '@/components/section';
import { useLocationAccess } from '@/features/location/hooks/use-location-access';
import { isLocationGranted } from '@/features/location/lib/position-fix';
import type { LocationAccess } from '@/services/types';

import { LocationIllustration } from './illustrations/location-illustration';
import { QuestionStep } from './question-step';

interface AccessBannerProps {
  access: Exclude<LocationAccess, 'undetermined'>;
  onEnable: () => void;
}

function AccessBanner({ access, onEnable }: AccessBannerProps) {
  const { t } = useTranslation();
  const texts = {
    title: t(`onboarding.location.${access}.title`),
    message: t(`onboarding.location.${access}.message`),
  };
  if (access === 'precise') return <Banner icon="checkmark-circle" tone="success" {...texts} />;

  const label = t(access === 'approximate' ? 'common.openSettings' : 'common.enableLocation');
  return <Banner icon="alert-circle" action={{ label, onPress: onEnable }} {...texts} />;
}

/** Explains the system prompt, then shows it. Any answer but a precise location is explained. */
export function LocationStep({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation();
  const { access = 'undetermined', requestAccess, enableLocation } = useLocationAccess();
  const [hasPrompted, setHasPrompted] = useState(false);

  // With location services off the permission may still be unanswered, and `denied` can be asked
  // again, so both get one prompt.
  const shouldPrompt = !hasPrompted && !isLocationGranted(access) && access !== 'blocked';
  const canContinueWithLocation = shouldPrompt || isLocationGranted(access);

  async function promptForAccess() {
    const nextAccess = await requestAccess();
    setHasPrompted(true);
    if (nextAccess === 'precise') onDone();
  }

  return (
    <QuestionStep
      illustration={<LocationIllustration />}
      scrollsOnGrowth
      title={t('onboarding.location.title')}
      message={t('onboarding.location.message')}
      action={{
        label: t(canContinueWithLocation ? 'onboarding.continue' : 'onboarding.location.skip'),
        onPress: shouldPrompt ? promptForAccess : onDone,
      }}
    >
      <RowGroup>
        <Row
          icon="shield-checkmark-outline"
          title={t('about.privacy.location.title')}
          description={t('onboarding.location.privacy')}
        />
      </RowGroup>
      {!shouldPrompt && access !== 'undetermined' && (
        <AccessBanner access={access} onEnable={enableLocation} />
      )}
    </QuestionStep>
  );
}
