import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { VehicleSize } from '@/api/types';
import type { Palette } from '@/constants/design';
import { StrategyPicker } from '@/features/preferences/components/strategy-picker';
import { VehiclePicker } from '@/features/preferences/components/vehicle-picker';
import { DEFAULT_PREFERENCES } from '@/features/preferences/lib/preferences';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useStyles } from '@/hooks/use-theme';

import { AlertsStep } from '../components/alerts-step';
import { StrategyIllustration } from '../components/illustrations/strategy-illustration';
import { VehicleIllustration } from '../components/illustrations/vehicle-illustration';
import { IntroStep } from '../components/intro-step';
import { LocationStep } from '../components/location-step';
import { ProgressHeader } from '../components/progress-header';
import { QuestionStep } from '../components/question-step';

const STEPS = ['intro', 'vehicle', 'strategy', 'location', 'alerts'] as const;

/** The answers stay in memory until the last step, so quitting earlier saves nothing. */
export function OnboardingPage() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [stepIndex, setStepIndex] = useState(0);
  const [vehicleSize, setVehicleSize] = useState<VehicleSize | null>(null);
  const [strategy, setStrategy] = useState(DEFAULT_PREFERENCES.strategy);
  const [notificationsOn, setNotificationsOn] = useState(DEFAULT_PREFERENCES.notificationsOn);

  const step = STEPS[stepIndex];
  const showNextStep = () => setStepIndex(stepIndex + 1);
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useBackHandler(step === 'intro' ? null : showPreviousStep);

  return (
    <SafeAreaView style={styles.page}>
      {step === 'intro' ? (
        <IntroStep onDone={showNextStep} />
      ) : (
        <ProgressHeader
          stepNumber={stepIndex}
          stepCount={STEPS.length - 1}
          onBack={showPreviousStep}
        />
      )}

      {step === 'vehicle' && (
        <QuestionStep
          illustration={<VehicleIllustration size={vehicleSize} />}
          isIllustrationRequired
          title={t('onboarding.vehicle.title')}
          message={t('onboarding.vehicle.message')}
          action={{
            label: t('onboarding.continue'),
            disabled: !vehicleSize,
            onPress: showNextStep,
          }}
        >
          <VehiclePicker
            size={vehicleSize}
            onSelect={setVehicleSize}
            onClear={() => setVehicleSize(null)}
          />
        </QuestionStep>
      )}

      {step === 'strategy' && (
        <QuestionStep
          illustration={<StrategyIllustration strategy={strategy} />}
          title={t('onboarding.strategy.title')}
          message={t('onboarding.strategy.message')}
          action={{ label: t('onboarding.continue'), onPress: showNextStep }}
        >
          <StrategyPicker strategy={strategy} onSelect={setStrategy} />
        </QuestionStep>
      )}

      {step === 'location' && <LocationStep onDone={showNextStep} />}

      {step === 'alerts' && vehicleSize && (
        <AlertsStep
          answers={{ vehicleSize, strategy, notificationsOn }}
          onAlertsChange={setNotificationsOn}
        />
      )}
    </SafeAreaView>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.background },
  });
