/** Comparing the provider's statement with the network's sales. */
import { z } from 'zod';
import { countDaysBetween } from '../../rules';
import {
  createPageSchema,
  createTextSchema,
  daySchema,
  idParamsSchema,
  idSchema,
  moneySchema,
  pageQuerySchema,
  timestampSchema,
} from '../fields';
import { defineRoutes } from '../route';
import { exportQuerySchema, fileReportSchema } from './uploads';

export const MAX_STATEMENT_ROWS = 200_000;
export const MAX_STATEMENT_DAYS = 62;

export const statementPeriodSchema = z
  .object({
    from_day: daySchema,
    to_day: daySchema,
    /** HH:MM at which the statement ends on `to_day`. Without it, the whole day. */
    cutoff_time: z.iso.time({ precision: -1 }).optional(),
  })
  .refine(
    ({ from_day, to_day }) =>
      from_day <= to_day &&
      countDaysBetween(from_day, to_day) < MAX_STATEMENT_DAYS,
    {
      path: ['to_day'],
      error: `The period must span 1 to ${MAX_STATEMENT_DAYS} days`,
    },
  );
export type StatementPeriod = z.output<typeof statementPeriodSchema>;

/** `unsettled` orders are still pending on either side, so they contradict nothing yet. */
export const FINDING_KINDS = [
  'amount_differs',
  'missing_at_provider',
  'missing_in_network',
  'unsettled',
] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

const totalsSchema = z.object({
  /** Distinct references in the statement. */
  order_count: z.int(),
  matched_count: z.int(),
  matched_value_minor: moneySchema,
  amount_differs_count: z.int(),
  missing_at_provider_count: z.int(),
  missing_in_network_count: z.int(),
  unsettled_count: z.int(),
  new_discrepancy_count: z.int(),
});
export type ReconciliationTotals = z.output<typeof totalsSchema>;

export function countFindings(totals: ReconciliationTotals): number {
  return FINDING_KINDS.reduce((sum, kind) => sum + totals[`${kind}_count`], 0);
}

/** The fields of the side that lacks the order are null. */
const findingSchema = z.object({
  kind: z.enum(FINDING_KINDS),
  reference: z.string(),
  statement_row: z.int().nullable(),
  provider_value_minor: moneySchema.nullable(),
  sale_id: idSchema.nullable(),
  sale_value_minor: moneySchema.nullable(),
  business_name: z.string().nullable(),
  discrepancy_id: idSchema.nullable(),
  discrepancy_resolved_at: timestampSchema.nullable(),
});
export type Finding = z.output<typeof findingSchema>;

const statementPreviewSchema = fileReportSchema.extend({
  /** Null when the file has problems. */
  totals: totalsSchema.nullable(),
  /** The first few of each kind. A saved run keeps them all. */
  findings: z.array(findingSchema),
  /** Days of the period with succeeded sales and no statement line at all. */
  uncovered_days: z.array(daySchema),
});
export type StatementPreview = z.output<typeof statementPreviewSchema>;

const createReconciliationQuerySchema = statementPeriodSchema.safeExtend({
  file_name: createTextSchema(255).default(''),
  /** The preview's `new_discrepancy_count`. The run is refused if it would open more. */
  max_new_discrepancy_count: z.coerce.number<number>().int().min(0),
});
export type CreateReconciliationQuery = z.output<
  typeof createReconciliationQuerySchema
>;

const reconciliationSchema = totalsSchema.extend({
  id: idSchema,
  file_name: z.string(),
  from_day: daySchema,
  to_day: daySchema,
  cutoff_time: z.string().nullable(),
  created_by_name: z.string(),
  created_at: timestampSchema,
});
export type Reconciliation = z.output<typeof reconciliationSchema>;

const findingQuerySchema = pageQuerySchema.extend({
  kind: z.enum(FINDING_KINDS).optional(),
});
export type FindingQuery = z.output<typeof findingQuerySchema>;

export const reconciliationRoutes = defineRoutes({
  previewReconciliation: {
    method: 'POST',
    path: '/admin/reconciliations/preview',
    summary: 'Compare a statement file with sales, saving nothing',
    access: ['admin'],
    query: statementPeriodSchema,
    body: 'file',
    response: statementPreviewSchema,
  },
  createReconciliation: {
    method: 'POST',
    path: '/admin/reconciliations',
    summary:
      'Save the comparison of a statement file and open its discrepancies',
    access: ['admin'],
    query: createReconciliationQuerySchema,
    body: 'file',
    response: reconciliationSchema,
  },
  listReconciliations: {
    method: 'GET',
    path: '/admin/reconciliations',
    summary: 'List reconciliations, newest first',
    access: ['admin'],
    query: pageQuerySchema,
    response: createPageSchema(reconciliationSchema),
  },
  getReconciliation: {
    method: 'GET',
    path: '/admin/reconciliations/:id',
    summary: 'Get the totals of a reconciliation',
    access: ['admin'],
    params: idParamsSchema,
    response: reconciliationSchema,
  },
  listFindings: {
    method: 'GET',
    path: '/admin/reconciliations/:id/findings',
    summary: 'List the orders of a reconciliation that did not match',
    access: ['admin'],
    params: idParamsSchema,
    query: findingQuerySchema,
    response: createPageSchema(findingSchema),
  },
  exportFindings: {
    method: 'GET',
    path: '/admin/reconciliations/:id/export',
    summary: 'Download the orders that did not match as an .xlsx file',
    access: ['admin'],
    params: idParamsSchema,
    query: exportQuerySchema,
    response: 'file',
  },
});
