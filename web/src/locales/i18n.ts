import { type Locale, localeSchema } from '@shelfroute/core/records/fields';
import { createInstance } from 'i18next';

import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: (typeof resources)['en'];
  }
}

const LOCALE_STORAGE_KEY = 'shelfroute.locale';

/** The language until sign-in: the last one used in this browser, or else the browser's own. */
function getInitialLocale(): Locale {
  const language = localStorage.getItem(LOCALE_STORAGE_KEY) ?? navigator.language.slice(0, 2);
  return localeSchema.catch('en').parse(language);
}

export const i18n = createInstance();

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
  localStorage.setItem(LOCALE_STORAGE_KEY, language);
});

void i18n.init({
  resources,
  lng: getInitialLocale(),
  fallbackLng: 'en',
  defaultNS: 'common',
  // React escapes text when it renders.
  interpolation: { escapeValue: false },
});
