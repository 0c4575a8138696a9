/** Provides the translations and the display language. */

import { LOCALES, type Locale } from '@ramal/core';
import type { i18n as I18n } from 'i18next';
import { createContext, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';

export const LocaleContext = createContext<Locale>('en');

type LocaleProviderProps = { i18n: I18n; children: ReactNode };

export function LocaleProvider({ i18n, children }: LocaleProviderProps) {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext
        value={LOCALES.find(locale => locale === language) ?? 'en'}
      >
        {children}
      </LocaleContext>
    </I18nextProvider>
  );
}
