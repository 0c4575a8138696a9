/** The state of the whole network, for the back office's first page. */
import { z } from 'zod';
import { categoryIdSchema } from '../catalog';
import { idSchema, moneySchema, timestampSchema } from '../fields';
import { defineRoutes } from '../route';
import { dailySalesSchema } from '../wallet';

export const OVERDUE_SALE_MINUTES = 10;

/** Something that needs an admin, as data. The back office formats it and links it to its page. */
const alertSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('ledger_unbalanced'),
    /** The sum of the wallets, less what the records behind the ledger add up to. */
    difference_minor: moneySchema,
    /** A business whose balance differs from its entries, if there is one. */
    business_id: idSchema.nullable(),
  }),
  z.object({ type: z.literal('provider_empty'), since: timestampSchema }),
  /** The balance with the provider is below yesterday's sales. */
  z.object({ type: z.literal('provider_low'), daily_sales_minor: moneySchema }),
  z.object({
    type: z.literal('overdue_sales'),
    count: z.int(),
    since: timestampSchema,
  }),
  z.object({
    type: z.enum(['open_discrepancies', 'debts_over_limit']),
    count: z.int(),
    amount_minor: moneySchema,
  }),
  z.object({
    type: z.literal('operator_unavailable'),
    operator_name: z.string(),
    category_id: categoryIdSchema,
    since: timestampSchema,
  }),
  z.object({
    type: z.literal('deletion_requests'),
    count: z.int(),
    next_due_at: timestampSchema,
  }),
  z.object({ type: z.enum(['no_products', 'no_distributors']) }),
]);
export type Alert = z.output<typeof alertSchema>;

const overviewSchema = z.object({
  today: dailySalesSchema.extend({ refunded_count: z.int() }),
  /** Oldest first, ending today. */
  days: z.array(dailySalesSchema),
  business_count: z.int(),
  /** The sum of all wallets, net of debts. */
  balance_minor: moneySchema,
  /** The last periodic check. Null before the first one, as is `provider_account`. */
  ledger_check: z
    .object({ is_balanced: z.boolean(), checked_at: timestampSchema })
    .nullable(),
  provider_account: z
    .object({ balance_minor: moneySchema, checked_at: timestampSchema })
    .nullable(),
  /** Most urgent first. */
  alerts: z.array(alertSchema),
});
export type Overview = z.output<typeof overviewSchema>;

export const overviewRoutes = defineRoutes({
  getOverview: {
    method: 'GET',
    path: '/admin/overview',
    summary: "Get the network's sales, balances, checks and alerts",
    access: ['admin'],
    response: overviewSchema,
  },
});
