import { accountRoutes } from './account';
import { activationRoutes } from './activation';
import { authRoutes } from './auth';
import { balanceRequestRoutes } from './balanceRequests';
import { businessRoutes } from './businesses';
import { catalogRoutes } from './catalog';
import { saleRoutes } from './sales';
import { transactionRoutes } from './transactions';
import { transferRoutes } from './transfers';
import { walletRoutes } from './wallet';

/** The resources that the phone app calls. The /admin routes are in `@ramal/core/admin`. */
export const appContract = {
  account: accountRoutes,
  activation: activationRoutes,
  auth: authRoutes,
  balanceRequests: balanceRequestRoutes,
  businesses: businessRoutes,
  catalog: catalogRoutes,
  sales: saleRoutes,
  transactions: transactionRoutes,
  transfers: transferRoutes,
  wallet: walletRoutes,
};
