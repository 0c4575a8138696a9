import { z } from 'zod';
import { MAX_AMOUNT_MINOR } from '../rules';
import { daySchema, idSchema, moneySchema, timestampSchema } from './fields';
import { BUSINESS_ROLES, defineRoutes } from './route';

/** Succeeded sales of one network day. */
export const dailySalesSchema = z.object({
  day: daySchema,
  sale_count: z.int(),
  face_value_minor: moneySchema,
});
export type DailySales = z.output<typeof dailySalesSchema>;

export const walletSchema = z.object({
  id: idSchema,
  business_id: idSchema,
  balance_minor: moneySchema,
  currency: z.string(),
  /** The number of ledger entries posted to the wallet. */
  version: z.int(),
  /** Also rises on changes that post no entry, so it orders two copies of the whole record. */
  event_sequence: z.int(),
  updated_at: timestampSchema,
  credit_limit_minor: moneySchema,
  /** 0 turns the low-balance alert off. */
  low_balance_threshold_minor: moneySchema,
  today: dailySalesSchema,
});
export type Wallet = z.output<typeof walletSchema>;

export const walletRoutes = defineRoutes({
  getWallet: {
    method: 'GET',
    path: '/wallet',
    summary: "Get the business's balance and today's sales",
    access: BUSINESS_ROLES,
    response: walletSchema,
  },
  updateWallet: {
    method: 'PATCH',
    path: '/wallet',
    summary: 'Set the low-balance threshold',
    access: BUSINESS_ROLES,
    body: z.object({
      low_balance_threshold_minor: z.int().min(0).max(MAX_AMOUNT_MINOR),
    }),
    response: walletSchema,
  },
});
