import { LOCALES, type Locale } from '@ramal/core';
import { createInstance } from 'i18next';
import * as en from './en';
import * as es from './es';
import type { Translation } from './types';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const LOCALE_KEY = 'ramal.locale';

const RESOURCES: Record<Locale, { translation: Translation<typeof en> }> = {
  en: { translation: en },
  es: { translation: es },
};

/** Returns the first supported language among BCP 47 `tags`, or Spanish. */
export function matchLocale(tags: readonly (string | null)[]): Locale {
  const matches = tags.flatMap(tag =>
    LOCALES.filter(locale => tag?.startsWith(locale)),
  );
  return matches[0] ?? 'es';
}

export const i18n = createInstance();

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});

void i18n.init({
  lng: matchLocale([localStorage.getItem(LOCALE_KEY), ...navigator.languages]),
  fallbackLng: 'en',
  resources: RESOURCES,
  initAsync: false,
  // React escapes the rendered text.
  interpolation: { escapeValue: false },
});

export function setLocale(locale: Locale): void {
  localStorage.setItem(LOCALE_KEY, locale);
  void i18n.changeLanguage(locale);
}
