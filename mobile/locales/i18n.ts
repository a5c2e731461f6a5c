// Hermes has no Intl.PluralRules, which i18next needs for Russian plurals.
import 'intl-pluralrules';

import { LOCALES } from '@shelfroute/core/records/fields';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { ru } from './ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Starts in the phone's language. After sign-in the user's own `locale` replaces it. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en, ru },
  lng: getLocales()[0].languageCode ?? undefined,
  supportedLngs: LOCALES,
  fallbackLng: 'en',
  defaultNS: 'common',
  interpolation: { escapeValue: false },
});
