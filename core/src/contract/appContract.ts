import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { catalogRoutes } from './catalog';
import { saleRoutes } from './sales';
import { transactionRoutes } from './transactions';
import { walletRoutes } from './wallet';

/** The resources that the phone app calls. The /admin routes are in `@ramal/core/admin`. */
export const appContract = {
  account: accountRoutes,
  auth: authRoutes,
  catalog: catalogRoutes,
  sales: saleRoutes,
  transactions: transactionRoutes,
  wallet: walletRoutes,
};
