import { LOCALES, type Account, type Locale } from '@ramal/core';
import type { i18n as I18n } from 'i18next';
import type { Unsubscribe } from '../platform';
import type { ReadonlyStore } from '../utils/store';
import { ACCOUNT_QUERY_KEY } from './queries/account';
import type { SessionState } from './session/sessionManager';

/** Returns the supported locale for a BCP 47 tag, or English. */
export function resolveLocale(languageTag: string): Locale {
  const [language] = languageTag.split('-');
  return LOCALES.find(locale => locale === language) ?? 'en';
}

/** Keeps `i18n` in the account's language, or the device's when it has none. */
export function syncLanguage(
  i18n: I18n,
  sessionState: ReadonlyStore<SessionState>,
  deviceLocale: Locale,
): void {
  let unsubscribeFromCache: Unsubscribe | undefined;

  sessionState.subscribe(() => {
    const state = sessionState.getValue();
    const queryClient =
      state.status === 'signedIn' ? state.session.queryClient : null;

    function applyLanguage(): void {
      const account = queryClient?.getQueryData<Account>(ACCOUNT_QUERY_KEY);
      const locale = account?.locale ?? deviceLocale;
      if (locale !== i18n.language) {
        void i18n.changeLanguage(locale);
      }
    }

    unsubscribeFromCache?.();
    unsubscribeFromCache = queryClient
      ?.getQueryCache()
      .subscribe(applyLanguage);
    applyLanguage();
  });
}
