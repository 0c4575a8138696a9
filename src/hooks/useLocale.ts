import { LOCALES, type Locale } from '@ramal/core';
import { useTranslation } from 'react-i18next';

/** Returns the display language, for core's money and date formatters. */
export function useLocale(): Locale {
  const { i18n } = useTranslation();
  return LOCALES.find(locale => locale === i18n.language) ?? 'en';
}
