import type { Account } from '@ramal/core';
import { useContext } from 'react';
import { AccountContext, SessionContext } from '../contexts/SessionContext';
import type { AppServices, Session } from '../services';
import { useRuntime } from './useRuntime';

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession must be called inside SessionProvider');
  }
  return session;
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) {
    throw new Error('useAccount must be called inside SessionProvider');
  }
  return account;
}

/** The session's services, or the public ones when signed out. */
export function useServices(): AppServices {
  const { publicServices } = useRuntime();
  return useContext(SessionContext)?.services ?? publicServices;
}
