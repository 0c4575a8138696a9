// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import type { Locale } from '@ramal/core';
import { createInstance, type i18n } from 'i18next';
import * as en from './en';
import * as es from './es';
import type { Translation } from './types';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = {
  en: { translation: en },
  es: { translation: es satisfies Translation<typeof en> },
};

/** Returns an initialized instance. Its `t` works outside React too. */
export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: 'en',
    resources: RESOURCES,
    initAsync: false,
    // Text is never parsed as HTML, so escaping would display entities.
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return instance;
}
