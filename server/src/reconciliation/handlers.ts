import type {
  discrepancyRoutes,
  reconciliationRoutes,
} from '@ramal/core/admin';
import type { Handlers } from '../http/handlers';
import { checkSaleNow } from './checkSaleNow';
import { listDiscrepancies } from './discrepancyQueries';
import { exportFindings } from './exportFindings';
import {
  createReconciliation,
  previewReconciliation,
} from './reconcileStatement';
import {
  getReconciliation,
  listFindings,
  listReconciliations,
} from './reconciliationQueries';
import { resolveDiscrepancy } from './resolveDiscrepancy';

export const discrepancyHandlers: Handlers<typeof discrepancyRoutes> = {
  checkSaleStatus: ({ context, params }) => checkSaleNow(context, params.id),
  listDiscrepancies: ({ context, query }) =>
    listDiscrepancies(context.db, query),
  resolveDiscrepancy: ({ context, user, params, body }) =>
    resolveDiscrepancy(context, user, params.id, body),
};

export const reconciliationHandlers: Handlers<typeof reconciliationRoutes> = {
  previewReconciliation: ({ context, query, body }) =>
    previewReconciliation(context, body, query),
  createReconciliation: ({ context, user, query, body }) =>
    createReconciliation(context, user.id, body, query),
  listReconciliations: ({ context, query }) =>
    listReconciliations(context.db, query),
  getReconciliation: ({ context, params }) =>
    getReconciliation(context.db, params.id),
  listFindings: ({ context, params, query }) =>
    listFindings(context.db, params.id, query),
  exportFindings: ({ context, params, query }) =>
    exportFindings(context, params.id, query.locale),
};
