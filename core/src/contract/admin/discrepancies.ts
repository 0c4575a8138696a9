/** Contradictions between a settled sale and the provider, and their resolution. */
import { z } from 'zod';
import { inputTypeSchema } from '../catalog';
import {
  createPageSchema,
  idParamsSchema,
  idSchema,
  moneySchema,
  noteSchema,
  pageQuerySchema,
  timestampSchema,
} from '../fields';
import { defineRoutes } from '../route';
import { saleSchema } from '../sales';
import { confirmationSchema } from './confirmation';

const resolutionSchema = z.enum(['charge', 'refund', 'write_off']);
export type Resolution = z.output<typeof resolutionSchema>;

const discrepancySchema = z.object({
  id: idSchema,
  kind: z.enum([
    'delivered_after_refund',
    'reversed_after_success',
    'missing_at_provider',
    'amount_differs',
  ]),
  /** `provider_response` is the response to a status check, or a late one to the order. */
  source: z.enum(['provider_response', 'statement']),
  sale_id: idSchema,
  reference: z.string(),
  input_type: inputTypeSchema,
  business_id: idSchema,
  business_name: z.string(),
  /** The delivered face value by each side. Null when the provider has no such order. */
  sale_value_minor: moneySchema,
  provider_value_minor: moneySchema.nullable(),
  /** What a charge would debit or a refund would credit. */
  amount_minor: moneySchema,
  created_at: timestampSchema,
  /** Null while the discrepancy is open. */
  resolution: resolutionSchema.nullable(),
  note: z.string(),
  resolved_by_name: z.string().nullable(),
  resolved_at: timestampSchema.nullable(),
});
export type Discrepancy = z.output<typeof discrepancySchema>;
export type DiscrepancyKind = Discrepancy['kind'];
export type DiscrepancySource = Discrepancy['source'];

/** A charge needs the provider to have delivered more than the sale records; a refund, less. */
export function listApplicableResolutions({
  amount_minor,
  input_type,
  sale_value_minor,
  provider_value_minor,
}: Discrepancy): [Resolution, ...Resolution[]] {
  const isOverDelivered = (provider_value_minor ?? 0) > sale_value_minor;
  // Codes issued after settlement never reach the shop, so it has nothing to pay for.
  const hasUnreceivedPins = isOverDelivered && input_type === 'none';
  if (amount_minor === 0 || hasUnreceivedPins) {
    return ['write_off'];
  }
  return [isOverDelivered ? 'charge' : 'refund', 'write_off'];
}

const discrepancyQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'resolved']).optional(),
  sale_id: idSchema.optional(),
});
export type DiscrepancyQuery = z.output<typeof discrepancyQuerySchema>;

export const resolveDiscrepancyBodySchema = confirmationSchema.extend({
  resolution: resolutionSchema,
  note: noteSchema,
});
export type ResolveDiscrepancyBody = z.output<
  typeof resolveDiscrepancyBodySchema
>;

const statusCheckSchema = z.object({
  /** `unknown` means that the provider gave no readable response. */
  provider_status: z.enum([
    'delivered',
    'failed',
    'reversed',
    'pending',
    'not_found',
    'unknown',
  ]),
  sale: saleSchema,
  /** The sale's latest. */
  discrepancy: discrepancySchema.nullable(),
});
export type StatusCheck = z.output<typeof statusCheckSchema>;

export const discrepancyRoutes = defineRoutes({
  checkSaleStatus: {
    method: 'POST',
    path: '/admin/sales/:id/status-check',
    summary:
      'Ask the provider about a sale; settles a pending one, or opens a discrepancy',
    access: ['admin'],
    params: idParamsSchema,
    response: statusCheckSchema,
  },
  listDiscrepancies: {
    method: 'GET',
    path: '/admin/discrepancies',
    summary: 'List discrepancies, newest first',
    access: ['admin'],
    query: discrepancyQuerySchema,
    response: createPageSchema(discrepancySchema),
  },
  resolveDiscrepancy: {
    method: 'POST',
    path: '/admin/discrepancies/:id/resolve',
    summary: 'Charge, refund or write off an open discrepancy',
    access: ['admin'],
    params: idParamsSchema,
    body: resolveDiscrepancyBodySchema,
    response: discrepancySchema,
  },
});
