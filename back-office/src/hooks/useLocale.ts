import type { Locale } from '@ramal/core';
import { useTranslation } from 'react-i18next';
import { matchLocale } from '../locales';

export function useLocale(): Locale {
  return matchLocale([useTranslation().i18n.language]);
}
