import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/ja.js';

import { createInstance } from 'i18next';

import type { Language } from '../domain/language';
import { enMessages } from './en';
import { jaMessages } from './ja';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof enMessages;
    strictKeyChecks: true;
  }
}

export function createI18n(language: Language) {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: { en: enMessages, ja: jaMessages },
    initAsync: false,
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });
  return i18n;
}
