import { z } from 'zod';
import { LOCALES } from '../rules';
import { categoryIdSchema, inputTypeSchema } from './catalog';
import {
  createPageSchema,
  daySchema,
  idParamsSchema,
  idSchema,
  moneySchema,
  pageQuerySchema,
  searchQuerySchema,
  timestampSchema,
} from './fields';
import { defineRoutes, ROLES } from './route';
import { saleSchema, saleStatusSchema } from './sales';

const ledgerEntryKindSchema = z.enum([
  'sale',
  'sale_refund',
  'transfer_in',
  'transfer_out',
  'deposit',
  'deposit_reversal',
  'commission',
  'adjustment',
]);
export type LedgerEntryKind = z.output<typeof ledgerEntryKindSchema>;

export const TRANSACTION_TYPES = [
  'sale',
  'refund',
  'transfer',
  'deposit',
  'commission',
  'adjustment',
] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

/** A ledger entry other than a sale's debit, with what describes it to a user. */
const movementSchema = z.object({
  type: z.enum(TRANSACTION_TYPES).exclude(['sale']),
  /** The ledger entry's id. */
  id: idSchema,
  /** The id of the sale, transfer, deposit, commission or adjustment that posted the entry. */
  txn_id: idSchema,
  business_id: idSchema,
  kind: ledgerEntryKindSchema.exclude(['sale']),
  status: z.literal('succeeded'),
  /** Negative when the balance fell. */
  amount_minor: moneySchema,
  balance_after_minor: moneySchema,
  wallet_version: z.int(),
  created_at: timestampSchema,
  /** The refunded sale's reference, or the deposit's bank slip. */
  reference: z.string().nullable(),
  note: z.string().nullable(),
  /** The other business of a transfer. */
  counterparty_name: z.string().nullable(),
  /** Whether a transfer ran from a child to its parent. */
  is_reclaim: z.boolean().nullable(),
  /** The refunded sale's product and number. */
  operator_name: z.string().nullable(),
  category_id: categoryIdSchema.nullable(),
  input_type: inputTypeSchema.nullable(),
  target: z.string().nullable(),
});
export type Movement = z.output<typeof movementSchema>;

/** Set in lists that span several businesses. */
const businessNameShape = { business_name: z.string().optional() };

/** One row of History. There is exactly one for each ledger entry, with the same id. */
export const transactionSchema = z.discriminatedUnion('type', [
  saleSchema.extend(businessNameShape),
  movementSchema.extend(businessNameShape),
]);
export type Transaction = z.output<typeof transactionSchema>;

const transactionEntrySchema = z.object({
  id: idSchema,
  kind: ledgerEntryKindSchema,
  amount_minor: moneySchema,
  balance_after_minor: moneySchema,
  created_at: timestampSchema,
});
export type TransactionEntry = z.output<typeof transactionEntrySchema>;

const timelineEventSchema = z.object({
  type: z.enum([
    'charged',
    'pending',
    'delivered',
    'failed',
    'refunded',
    'posted',
  ]),
  /** Null for `pending`, which is still in progress. */
  occurred_at: timestampSchema.nullable(),
  /** The change in balance, if the event made one. */
  amount_minor: moneySchema.nullable(),
});
export type TimelineEvent = z.output<typeof timelineEventSchema>;

const detailFieldsSchema = z.object({
  business_name: z.string(),
  /** Who made the sale or the movement. Null for refunds and commissions. */
  created_by_name: z.string().nullable(),
  /** This business's entries for the same sale, transfer or deposit, oldest first. */
  ledger_entries: z.array(transactionEntrySchema),
  timeline: z.array(timelineEventSchema),
});
export type TransactionDetailFields = z.output<typeof detailFieldsSchema>;

const transactionDetailSchema = z.discriminatedUnion('type', [
  saleSchema.extend(detailFieldsSchema.shape),
  movementSchema.extend(detailFieldsSchema.shape),
]);
export type TransactionDetail = z.output<typeof transactionDetailSchema>;

const transactionSummarySchema = z.object({
  /** Succeeded sales made in the range, counting delivered units only. */
  sale_count: z.int(),
  face_value_minor: moneySchema,
  earnings_minor: moneySchema,
  /** Sales made in the range that are charged but not settled. */
  pending_count: z.int(),
  pending_charged_minor: moneySchema,
  refunded_count: z.int(),
  /** The opening balance plus every line equals the closing balance. */
  opening_balance_minor: moneySchema,
  /** One for each kind of ledger entry posted in the range. */
  lines: z.array(
    z.object({ kind: ledgerEntryKindSchema, amount_minor: moneySchema }),
  ),
  closing_balance_minor: moneySchema,
});
export type TransactionSummary = z.output<typeof transactionSummarySchema>;

const transactionRangeSchema = z
  .object({
    /** Defaults to the caller's own business or, for an admin, the whole network. */
    business_id: idSchema.optional(),
    /** Both days are inclusive. */
    from: daySchema.optional(),
    to: daySchema.optional(),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['from'],
    error: 'from must not be after to',
  });
export type TransactionRange = z.output<typeof transactionRangeSchema>;

/** The status under which a sale in each state is reported. */
const REPORTED_STATUSES = {
  ...saleStatusSchema.enum,
  created: 'pending',
  failed: 'refunded',
} as const;

const transactionFiltersSchema = transactionRangeSchema.safeExtend({
  type: z.enum(TRANSACTION_TYPES).optional(),
  status: z
    .enum([...saleStatusSchema.options, 'created', 'failed'])
    .transform(status => REPORTED_STATUSES[status])
    .optional(),
  /** A number, its first digits or its last four, a sale's reference, or a bank slip. */
  q: searchQuerySchema,
});
export type TransactionFilters = z.output<typeof transactionFiltersSchema>;

const transactionQuerySchema = transactionFiltersSchema.safeExtend(
  pageQuerySchema.shape,
);
export type TransactionQuery = z.output<typeof transactionQuerySchema>;

export const transactionRoutes = defineRoutes({
  listTransactions: {
    method: 'GET',
    path: '/transactions',
    summary: 'List transactions, newest first',
    access: ROLES,
    query: transactionQuerySchema,
    response: createPageSchema(transactionSchema),
  },
  getTransactionSummary: {
    method: 'GET',
    path: '/transactions/summary',
    summary: 'Sum the sales and ledger entries of a range of days',
    access: ROLES,
    query: transactionRangeSchema,
    response: transactionSummarySchema,
  },
  exportTransactions: {
    method: 'GET',
    path: '/transactions/export',
    summary: 'Download the matching transactions as .xlsx',
    access: ROLES,
    query: transactionFiltersSchema.safeExtend({
      /** Defaults to the user's language. */
      locale: z.enum(LOCALES).optional(),
    }),
    response: 'file',
  },
  getTransaction: {
    method: 'GET',
    path: '/transactions/:id',
    summary: 'Get one transaction with its ledger entries and timeline',
    access: ROLES,
    params: idParamsSchema,
    response: transactionDetailSchema,
  },
});
