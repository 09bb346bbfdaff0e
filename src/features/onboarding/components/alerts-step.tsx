import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { AlertsSwitch } from '@/features/preferences/components/alerts-switch';

import { useCompleteOnboarding, type OnboardingAnswers } from '../hooks/use-complete-onboarding';
import { AlertIllustration } from './illustrations/alert-illustration';
import { QuestionStep } from './question-step';

interface AlertsStepProps {
  answers: OnboardingAnswers;
  onAlertsChange: (isOn: boolean) => void;
}

export function AlertsStep({ answers, onAlertsChange }: AlertsStepProps) {
  const { t } = useTranslation();
  const { mutate: completeOnboarding, isPending } = useCompleteOnboarding();

  function saveAnswers() {
    completeOnboarding(answers, {
      onError: () => showToast(t('common.saveFailed'), { tone: 'danger' }),
    });
  }

  return (
    <QuestionStep
      illustration={<AlertIllustration />}
      scrollsOnGrowth
      title={t('onboarding.alerts.title')}
      message={t('onboarding.alerts.message')}
      action={{ label: t('onboarding.finish'), disabled: isPending, onPress: saveAnswers }}
    >
      <AlertsSwitch isOn={answers.notificationsOn} onChange={onAlertsChange} />
    </QuestionStep>
  );
}
