import { z } from 'zod';
import { categoryIdSchema } from './catalog';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  moneySchema,
  pageQuerySchema,
  timestampSchema,
} from './fields';
import { defineRoutes, ROLES } from './route';
import { saleSchema } from './sales';

export const ledgerEntryKindSchema = z.enum([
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

/** A ledger entry other than a sale's debit, with what describes it to a user. */
const movementSchema = z.object({
  type: z.enum(['refund', 'transfer', 'deposit', 'commission', 'adjustment']),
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
  /** The refunded sale's product. */
  operator_name: z.string().nullable(),
  category_id: categoryIdSchema.nullable(),
});
export type Movement = z.output<typeof movementSchema>;

/** One row of History. There is exactly one for each ledger entry, with the same id. */
export const transactionSchema = z.discriminatedUnion('type', [
  saleSchema,
  movementSchema,
]);
export type Transaction = z.output<typeof transactionSchema>;

const transactionQuerySchema = pageQuerySchema.extend({
  /** Defaults to the caller's own business. */
  business_id: idSchema.optional(),
});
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
  getTransaction: {
    method: 'GET',
    path: '/transactions/:id',
    summary: 'Get one transaction',
    access: ROLES,
    params: idParamsSchema,
    response: transactionSchema,
  },
});
