import { appContract } from '@ramal/core';
import { adminContract } from '@ramal/core/admin';
import type { FastifyInstance } from 'fastify';
import { accountHandlers, authHandlers } from '../accounts/handlers';
import { balanceRequestHandlers } from '../balanceRequests/handlers';
import { catalogFileHandlers, productHandlers } from '../catalog/adminHandlers';
import { catalogHandlers } from '../catalog/handlers';
import type { ServerContext } from '../context';
import { transactionHandlers } from '../history/handlers';
import { walletHandlers } from '../ledger/handlers';
import {
  activationHandlers,
  businessHandlers,
  fundingHandlers,
} from '../network/handlers';
import { notificationHandlers } from '../notifications/handlers';
import {
  discrepancyHandlers,
  reconciliationHandlers,
} from '../reconciliation/handlers';
import { auditLogHandlers } from '../audit/handlers';
import { businessAdministrationHandlers } from '../network/administration/handlers';
import { deletionRequestHandlers } from '../accounts/deletionRequests';
import { depositHandlers } from '../deposits/handlers';
import { overviewHandlers } from '../overview/handlers';
import { saleHandlers } from '../sales/handlers';
import { syncHandlers } from '../sync/handlers';
import { transferHandlers } from '../transfers/handlers';
import { registerRoutes } from './registerRoutes';

export function registerApiRoutes(
  app: FastifyInstance,
  context: ServerContext,
): void {
  registerRoutes(app, context, appContract.account, accountHandlers);
  registerRoutes(app, context, appContract.activation, activationHandlers);
  registerRoutes(app, context, appContract.auth, authHandlers);
  registerRoutes(
    app,
    context,
    appContract.balanceRequests,
    balanceRequestHandlers,
  );
  registerRoutes(app, context, appContract.businesses, businessHandlers);
  registerRoutes(app, context, appContract.catalog, catalogHandlers);
  registerRoutes(app, context, adminContract.products, productHandlers);
  registerRoutes(app, context, appContract.notifications, notificationHandlers);
  registerRoutes(app, context, adminContract.catalogFiles, catalogFileHandlers);
  registerRoutes(
    app,
    context,
    adminContract.discrepancies,
    discrepancyHandlers,
  );
  registerRoutes(
    app,
    context,
    adminContract.reconciliations,
    reconciliationHandlers,
  );
  registerRoutes(app, context, appContract.sales, saleHandlers);
  registerRoutes(app, context, appContract.sync, syncHandlers);
  registerRoutes(app, context, appContract.transactions, transactionHandlers);
  registerRoutes(app, context, appContract.transfers, transferHandlers);
  registerRoutes(app, context, appContract.wallet, walletHandlers);
  registerRoutes(app, context, adminContract.funding, fundingHandlers);
  registerRoutes(app, context, adminContract.auditLog, auditLogHandlers);
  registerRoutes(
    app,
    context,
    adminContract.businessAdministration,
    businessAdministrationHandlers,
  );
  registerRoutes(
    app,
    context,
    adminContract.deletionRequests,
    deletionRequestHandlers,
  );
  registerRoutes(app, context, adminContract.deposits, depositHandlers);
  registerRoutes(app, context, adminContract.overview, overviewHandlers);
}
