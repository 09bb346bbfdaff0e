import { useTranslation } from 'react-i18next';

import type { SpotType } from '@/api/types';
import { showToast } from '@/components/toast';
import { useDatabase } from '@/hooks/use-dependencies';

import { toggleSpotType, type Preferences } from '../lib/preferences';
import { savePreferences } from '../repository';
import { usePreferencesStore } from '../store';

function requirePreferences({ preferences }: { preferences: Preferences | null }): Preferences {
  if (!preferences) throw new Error('Preferences were read before onboarding was completed');
  return preferences;
}

export function usePreferences(): Preferences {
  return usePreferencesStore(requirePreferences);
}

/** Applies changes at once. If they cannot be saved they hold until the app quits, with a toast. */
export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const database = useDatabase();
  const { t } = useTranslation();

  return (changes) => {
    const preferences = { ...requirePreferences(usePreferencesStore.getState()), ...changes };
    usePreferencesStore.setState({ preferences });
    savePreferences(database, preferences).catch(() =>
      showToast(t('common.saveFailed'), { tone: 'danger' }),
    );
  };
}

/** Tells the driver why, instead of removing the last spot type. */
export function useToggleSpotType(): (type: SpotType) => void {
  const { spotTypes } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const { t } = useTranslation();

  return (type) => {
    const nextTypes = toggleSpotType(spotTypes, type);
    if (nextTypes) updatePreferences({ spotTypes: nextTypes });
    else showToast(t('spots.lastTypeRequired'));
  };
}
