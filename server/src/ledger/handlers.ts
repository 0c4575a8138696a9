import type { walletRoutes } from '@ramal/core';
import type { Handlers } from '../http/handlers';
import { getWallet, setLowBalanceThreshold } from './wallets';

export const walletHandlers: Handlers<typeof walletRoutes> = {
  getWallet: ({ context, user }) => getWallet(context, user.business_id),
  updateWallet: ({ context, user, body }) =>
    setLowBalanceThreshold(
      context,
      user.business_id,
      body.low_balance_threshold_minor,
    ),
};
