import { z } from 'zod';
import type { SaleInputField } from '../rules/saleInput';
import { categoryIdSchema, inputTypeSchema } from './catalog';
import type { ErrorCode } from './errors';
import {
  idParamsSchema,
  idSchema,
  moneySchema,
  timestampSchema,
} from './fields';
import { BUSINESS_ROLES, defineRoutes } from './route';

/**
 * The statuses that a client can observe. A sale stored as `created` is reported as
 * `pending`, and a failure commits together with its refund, so it reads `refunded`.
 */
export const saleStatusSchema = z.enum(['pending', 'succeeded', 'refunded']);
export type SaleStatus = z.output<typeof saleStatusSchema>;

const failureReasonSchema = z.enum([
  'invalid_number',
  'operator_unavailable',
  'out_of_stock',
  'timeout',
  'reversed',
]);
export type FailureReason = z.output<typeof failureReasonSchema>;

export const saleSchema = z.object({
  type: z.literal('sale'),
  id: idSchema,
  client_request_id: idSchema,
  business_id: idSchema,
  user_id: idSchema,
  /** Our code for the sale, shown to the customer and sent to the provider. */
  reference: z.string(),
  product_id: idSchema,
  category_id: categoryIdSchema,
  operator_name: z.string(),
  product_name: z.string(),
  input_type: inputTypeSchema,
  target: z.string().nullable(),
  quantity: z.int(),
  /** Null while pending. */
  delivered_quantity: z.int().nullable(),
  /** The face value of one unit. */
  amount_minor: moneySchema,
  /** The debit for all units, before any refund. */
  charged_minor: moneySchema,
  refunded_minor: moneySchema,
  /** The wallet's balance and version straight after the debit. */
  balance_after_minor: moneySchema,
  wallet_version: z.int(),
  status: saleStatusSchema,
  provider_ref: z.string().nullable(),
  failure_reason: failureReasonSchema.nullable(),
  created_at: timestampSchema,
  settled_at: timestampSchema.nullable(),
  /** Of two copies of a sale, the higher version is newer. */
  version: z.int(),
});
export type Sale = z.output<typeof saleSchema>;

export const pinCodeSchema = z.object({
  code: z.string(),
  serial: z.string().optional(),
  expires_on: z.string().optional(),
  instructions: z.string().optional(),
});
export type PinCode = z.output<typeof pinCodeSchema>;

/** Ranges depend on the product, so `validateSaleInput` checks them. */
const createSaleBodySchema = z.object({
  client_request_id: idSchema,
  product_id: idSchema,
  target: z.string().max(100).nullish(),
  amount_minor: moneySchema.nullish(),
  quantity: z.int().nullish(),
  expected_charged_minor: moneySchema.nullish(),
});
export type CreateSaleBody = z.output<typeof createSaleBodySchema>;

/** The error code for each field that `validateSaleInput` can reject. */
export const SALE_FIELD_ERROR_CODES: Record<SaleInputField, ErrorCode> = {
  target: 'invalid_number',
  amount_minor: 'invalid_amount',
  quantity: 'invalid_quantity',
};

export const saleRoutes = defineRoutes({
  createSale: {
    method: 'POST',
    path: '/sales',
    summary: 'Sell a product, or return the sale of a repeated request id',
    access: BUSINESS_ROLES,
    body: createSaleBodySchema,
    response: saleSchema,
  },
  resolveSale: {
    method: 'POST',
    path: '/sales/resolve',
    summary: 'Return the sale of a request id, or void the id permanently',
    access: BUSINESS_ROLES,
    body: z.object({ client_request_id: idSchema }),
    response: z.object({ sale: saleSchema.nullable() }),
  },
  revealPinCodes: {
    method: 'POST',
    path: '/sales/:id/reveal',
    summary: "Decrypt a sale's PIN codes; each call is audited",
    access: BUSINESS_ROLES,
    params: idParamsSchema,
    response: z.object({ pins: z.array(pinCodeSchema) }),
  },
});
