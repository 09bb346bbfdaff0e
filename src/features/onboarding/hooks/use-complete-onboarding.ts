import { useMutation } from '@tanstack/react-query';

import { DEFAULT_PREFERENCES, type Preferences } from '@/features/preferences/lib/preferences';
import { saveOnboarding } from '@/features/preferences/repository';
import { usePreferencesStore } from '@/features/preferences/store';
import { useDatabase } from '@/hooks/use-dependencies';

export type OnboardingAnswers = Pick<Preferences, 'vehicleSize' | 'strategy' | 'notificationsOn'>;

/** The only write of onboarding. Once the store has preferences, the navigator shows the tabs. */
export function useCompleteOnboarding() {
  const database = useDatabase();

  return useMutation({
    async mutationFn(answers: OnboardingAnswers) {
      const preferences = { ...DEFAULT_PREFERENCES, ...answers, onboardedAt: new Date() };
      await saveOnboarding(database, preferences);
      usePreferencesStore.setState({ preferences });
    },
  });
}
