import { appContract } from '@ramal/core';
import type { FastifyInstance } from 'fastify';
import { accountHandlers, authHandlers } from '../accounts/handlers';
import { catalogHandlers } from '../catalog/handlers';
import type { ServerContext } from '../context';
import { transactionHandlers } from '../history/handlers';
import { walletHandlers } from '../ledger/handlers';
import { saleHandlers } from '../sales/handlers';
import { registerRoutes } from './registerRoutes';

export function registerApiRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  registerRoutes(app, context, appContract.account, accountHandlers);
  registerRoutes(app, context, appContract.auth, authHandlers);
  registerRoutes(app, context, appContract.catalog, catalogHandlers);
  registerRoutes(app, context, appContract.sales, saleHandlers);
  registerRoutes(app, context, appContract.transactions, transactionHandlers);
  registerRoutes(app, context, appContract.wallet, walletHandlers);
}
