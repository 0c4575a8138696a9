/** Provides a session and its account. Children render once the account is known. */

import type { Account } from '@ramal/core';
import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useLocale } from '../hooks/useLocale';
import { AccountErrorScreen } from '../screens/auth/AccountErrorScreen';
import { LaunchScreen } from '../screens/auth/LaunchScreen';
import type { Session } from '../services';
import { getAccountQuery } from '../services/queries/account';
import { createFormatters, type Formatters } from '../utils/formatters';
import { logError } from '../utils/logError';

export const SessionContext = createContext<Session | null>(null);
export const AccountContext = createContext<Account | null>(null);
export const FormattersContext = createContext<Formatters | null>(null);

type AccountProviderProps = { account: Account; children: ReactNode };

function AccountProvider({ account, children }: AccountProviderProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const formatters = useMemo(
    () => createFormatters(account.network, locale, t),
    [account.network, locale, t],
  );
  return (
    <AccountContext value={account}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </AccountContext>
  );
}

type SessionProviderProps = { session: Session; children: ReactNode };

export function SessionProvider({ session, children }: SessionProviderProps) {
  const { services, queryClient } = session;
  const {
    data: account,
    error,
    refetch,
  } = useQuery(getAccountQuery(services), queryClient);

  useEffect(() => {
    // Timers stop in the background, so a scheduled save would not run.
    const subscription = AppState.addEventListener('change', status => {
      if (status === 'background') {
        session.saveCache().catch(logError);
      }
    });
    return () => subscription.remove();
  }, [session]);

  const fallback = error ? (
    <AccountErrorScreen error={error} onRetry={refetch} />
  ) : (
    <LaunchScreen />
  );

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>
        {account ? (
          <AccountProvider account={account}>{children}</AccountProvider>
        ) : (
          fallback
        )}
      </SessionContext>
    </QueryClientProvider>
  );
}
