// Hermes has no Intl.PluralRules, which i18next needs for plurals and ordinals.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { fr } from './fr';

export type Language = 'en' | 'fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Returns the first of the device's languages that the app speaks, or English. */
export function selectLanguage(deviceLanguageCodes: (string | null)[]): Language {
  return deviceLanguageCodes.find((code) => code === 'en' || code === 'fr') ?? 'en';
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  lng: 'en',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
