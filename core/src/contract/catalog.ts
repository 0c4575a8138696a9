import { z } from 'zod';
import { idSchema, moneySchema, timestampSchema } from './fields';
import { BUSINESS_ROLES, defineRoutes, ROLES } from './route';

export const CATEGORY_IDS = ['airtime', 'tv', 'pins', 'other'] as const;
export const categoryIdSchema = z.enum(CATEGORY_IDS);
export type CategoryId = z.output<typeof categoryIdSchema>;

export const inputTypeSchema = z.enum(['phone', 'account', 'none']);

const categorySchema = z.object({
  id: categoryIdSchema,
  name: z.string(),
  sort: z.int(),
});
export type Category = z.output<typeof categorySchema>;

export const productSchema = z.object({
  id: idSchema,
  category_id: categoryIdSchema,
  provider_code: z.string(),
  operator_name: z.string(),
  name: z.string(),
  description: z.string(),
  /** Set on fixed-value products. Open-amount products have min_minor and max_minor. */
  face_value_minor: moneySchema.nullable(),
  min_minor: moneySchema.nullable(),
  max_minor: moneySchema.nullable(),
  /** Exactly one of discount_bps and unit_cost_minor is set; cost_minor_or_rate is that one. */
  discount_bps: z.int().nullable(),
  unit_cost_minor: moneySchema.nullable(),
  cost_minor_or_rate: z.int(),
  input_type: inputTypeSchema,
  prefixes: z.array(z.string()),
  account_min_length: z.int().nullable(),
  account_max_length: z.int().nullable(),
  available: z.boolean(),
  updated_at: timestampSchema,
  /** The catalog version at which the product last changed. */
  version: z.int(),
});
export type Product = z.output<typeof productSchema>;

export const catalogSchema = z.object({
  version: z.int(),
  categories: z.array(categorySchema),
  products: z.array(productSchema),
});
export type Catalog = z.output<typeof catalogSchema>;

export const catalogRoutes = defineRoutes({
  getCatalog: {
    method: 'GET',
    path: '/catalog',
    summary: 'Get the categories and every product that is not retired',
    access: ROLES,
    response: catalogSchema,
  },
  getMostSoldProducts: {
    method: 'GET',
    path: '/catalog/most-sold',
    summary: "Get the products most frequent among the business's recent sales",
    access: BUSINESS_ROLES,
    response: z.object({ product_ids: z.array(idSchema) }),
  },
});
