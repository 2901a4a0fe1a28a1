// Builds the i18next instance for a language.

import type { Language } from '@vaivem/shared';
import { createInstance, type i18n } from 'i18next';
import { translations } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: {
      [Area in keyof typeof translations]: (typeof translations)[Area]['en'];
    };
  }
}

export function getLanguageForTag(languageTag: string): Language {
  return /^pt\b/i.test(languageTag) ? 'pt-BR' : 'en';
}

export function createI18n(language: Language): i18n {
  const namespaces = Object.entries(translations).map(
    ([area, texts]) => [area, texts[language]] as const
  );
  const instance = createInstance({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: { [language]: Object.fromEntries(namespaces) },
    initAsync: false,
    // React Native renders text, never markup. An operator's or a passenger's
    // text must not be expanded as a translation either.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  void instance.init();
  return instance;
}
