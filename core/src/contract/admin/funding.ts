/** How distributors and balance enter the network. */
import { z } from 'zod';
import { businessSchema } from '../business';
import { createBusinessBodySchema, creditSchema } from '../businesses';
import {
  amountSchema,
  createTextSchema,
  idSchema,
  moneySchema,
  timestampSchema,
  transactionPinSchema,
} from '../fields';
import { defineRoutes } from '../route';

const createDistributorBodySchema = createBusinessBodySchema
  .omit({ parent_business_id: true })
  .extend({ credit_allowance_minor: creditSchema.default(0) });
export type CreateDistributorBody = z.output<
  typeof createDistributorBodySchema
>;

export const depositSchema = z.object({
  id: idSchema,
  business_id: idSchema,
  business_name: z.string(),
  amount_minor: moneySchema,
  /** The bank slip. */
  reference: z.string(),
  /** The business's balance straight after the deposit. */
  balance_after_minor: moneySchema,
  created_by: idSchema,
  created_by_name: z.string(),
  created_at: timestampSchema,
  reversed_by: idSchema.nullable(),
  reversed_at: timestampSchema.nullable(),
  reversal_note: z.string().nullable(),
});
export type Deposit = z.output<typeof depositSchema>;

export const createDepositBodySchema = z.object({
  client_request_id: idSchema,
  business_id: idSchema,
  amount_minor: amountSchema,
  /** Slips are compared without punctuation or leading zeros, so something else must remain. */
  reference: createTextSchema(80).regex(/[1-9A-Za-z]/),
  pin: transactionPinSchema,
});
export type CreateDepositBody = z.output<typeof createDepositBodySchema>;

export const fundingRoutes = defineRoutes({
  createDistributor: {
    method: 'POST',
    path: '/admin/distributors',
    summary: 'Create a top-level distributor and invite its owner',
    access: ['admin'],
    body: createDistributorBodySchema,
    response: businessSchema,
  },
  createDeposit: {
    method: 'POST',
    path: '/admin/deposits',
    summary: 'Record a cash deposit that funds a distributor',
    access: ['admin'],
    body: createDepositBodySchema,
    response: depositSchema,
  },
});
