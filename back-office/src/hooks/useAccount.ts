import type { Account } from '@ramal/core';
import { createContext, use } from 'react';

export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in admin, with the network's settings. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount must be called under SignedInLayout');
  }
  return account;
}
