import type { Locale } from '@ramal/core';
import { useContext } from 'react';
import { LocaleContext } from '../contexts/LocaleContext';

/** Returns the display language, for core's money and date formatters. */
export function useLocale(): Locale {
  return useContext(LocaleContext);
}
