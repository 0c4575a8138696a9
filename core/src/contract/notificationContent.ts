import { z } from 'zod';
import { categoryIdSchema } from './catalog';
import { idSchema, moneySchema } from './fields';

const ledgerPayloadSchema = z.object({
  transaction_id: idSchema,
  amount_minor: moneySchema,
});

const requestPayloadSchema = z.object({
  request_id: idSchema,
  amount_minor: moneySchema,
});

/** What a notification says, as data. Each client formats it in the user's language. */
export const notificationContentSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['transfer_received', 'balance_reclaimed']),
    payload: ledgerPayloadSchema.extend({
      counterparty_name: z.string(),
      note: z.string(),
    }),
  }),
  z.object({
    type: z.enum([
      'deposit_recorded',
      'deposit_reversed',
      'commission_posted',
      'balance_adjusted',
      'request_approved',
    ]),
    payload: ledgerPayloadSchema,
  }),
  z.object({
    type: z.literal('request_received'),
    payload: requestPayloadSchema.extend({ business_name: z.string() }),
  }),
  z.object({
    type: z.literal('request_rejected'),
    payload: requestPayloadSchema.extend({ reason: z.string() }),
  }),
  z.object({
    type: z.enum(['sale_succeeded', 'sale_refunded']),
    payload: ledgerPayloadSchema.extend({
      operator_name: z.string(),
      category_id: categoryIdSchema,
      refunded_minor: moneySchema,
    }),
  }),
  z.object({
    type: z.literal('deletion_requested'),
    payload: z.object({
      business_id: idSchema,
      business_name: z.string(),
      balance_minor: moneySchema,
    }),
  }),
  z.object({
    type: z.literal('low_balance'),
    payload: z.object({ balance_minor: moneySchema }),
  }),
  z.object({
    type: z.enum(['business_suspended', 'business_reactivated']),
    payload: z.object({}),
  }),
  z.object({
    type: z.enum(['operator_unavailable', 'operator_available']),
    payload: z.object({
      operator_name: z.string(),
      category_id: categoryIdSchema,
    }),
  }),
]);
export type NotificationContent = z.output<typeof notificationContentSchema>;
