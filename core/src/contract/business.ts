import { z } from 'zod';
import { idSchema, moneySchema, timestampSchema } from './fields';

export const businessStatusSchema = z.enum([
  'pending_activation',
  'active',
  'suspended',
  'removed',
]);
export type BusinessStatus = z.output<typeof businessStatusSchema>;

export const businessSchema = z.object({
  id: idSchema,
  parent_business_id: idSchema.nullable(),
  parent_name: z.string().nullable(),
  name: z.string(),
  tax_id: z.string(),
  contact_name: z.string(),
  phone: z.string(),
  city: z.string(),
  /** The owner's login e-mail; null once the business has no owner. */
  email: z.string().nullable(),
  status: businessStatusSchema,
  suspended_by: z.enum(['admin', 'distributor']).nullable(),
  is_distributor: z.boolean(),
  credit_limit_minor: moneySchema,
  /** The most credit that a distributor may extend to its children in total. */
  credit_allowance_minor: moneySchema,
  balance_minor: moneySchema,
  low_balance_threshold_minor: moneySchema,
  last_sale_at: timestampSchema.nullable(),
  created_at: timestampSchema,
  /** The business's event sequence: of two copies, the higher one is newer. */
  version: z.int(),
});
export type Business = z.output<typeof businessSchema>;
