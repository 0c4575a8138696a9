import { accountRoutes } from './account';
import { activationRoutes } from './activation';
import { authRoutes } from './auth';
import { balanceRequestRoutes } from './balanceRequests';
import { businessRoutes } from './businesses';
import { catalogRoutes } from './catalog';
import { notificationRoutes } from './notifications';
import { saleRoutes } from './sales';
import { syncRoutes } from './sync';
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
  notifications: notificationRoutes,
  sales: saleRoutes,
  sync: syncRoutes,
  transactions: transactionRoutes,
  transfers: transferRoutes,
  wallet: walletRoutes,
};
