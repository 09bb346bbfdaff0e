import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { i18n, selectLanguage } from '@/locales/i18n';

import { usePreferencesStore } from '../store';

/** Keeps i18next on the chosen language, or on the device's. */
export function useLanguageSync(): void {
  const setting = usePreferencesStore((state) => state.preferences?.language ?? 'system');
  const deviceLanguage = selectLanguage(useLocales().map((locale) => locale.languageCode));
  const language = setting === 'system' ? deviceLanguage : setting;

  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}
