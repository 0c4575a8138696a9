import { z } from 'zod';
import { BASIS_POINTS_SCALE, MAX_AMOUNT_MINOR } from '../../rules';
import { MAX_ACCOUNT_NUMBER_LENGTH } from '../../rules/accountNumber';
import { categoryIdSchema, inputTypeSchema, productSchema } from '../catalog';
import {
  createPageSchema,
  createTextSchema,
  idParamsSchema,
  pageQuerySchema,
  searchQuerySchema,
  timestampSchema,
} from '../fields';
import { defineRoutes } from '../route';

export const PRODUCT_TEXT_LIMITS = {
  provider_code: 64,
  operator_name: 60,
  name: 100,
  description: 300,
} as const;
export const PREFIX_PATTERN = /^\d{1,7}$/;
const MAX_PREFIX_COUNT = 1_000;

const optionalAmountSchema = z.int().min(0).max(MAX_AMOUNT_MINOR).nullable();
const basisPointsSchema = z.int().min(0).max(BASIS_POINTS_SCALE);
const accountLengthSchema = z.int().min(1).max(MAX_ACCOUNT_NUMBER_LENGTH);

function createProductTextSchema(field: keyof typeof PRODUCT_TEXT_LIMITS) {
  return createTextSchema(PRODUCT_TEXT_LIMITS[field]).normalize('NFC');
}

/** What an admin sets on a product. `validateProductTerms` checks the fields together. */
export const productFieldsSchema = z.object({
  provider_code: createProductTextSchema('provider_code').min(1),
  category_id: categoryIdSchema,
  operator_name: createProductTextSchema('operator_name').min(1),
  name: createProductTextSchema('name').min(1),
  description: createProductTextSchema('description'),
  input_type: inputTypeSchema,
  face_value_minor: optionalAmountSchema,
  min_minor: optionalAmountSchema,
  max_minor: optionalAmountSchema,
  discount_bps: basisPointsSchema.nullable(),
  unit_cost_minor: optionalAmountSchema,
  commission_bps: basisPointsSchema,
  prefixes: z
    .array(z.string().regex(PREFIX_PATTERN))
    .max(MAX_PREFIX_COUNT)
    .overwrite(prefixes => [...new Set(prefixes)]),
  account_min_length: accountLengthSchema.nullable(),
  account_max_length: accountLengthSchema.nullable(),
  /** The admin's override. Null follows the provider. */
  available: z.boolean().nullable(),
  retired: z.boolean(),
});
export type ProductFields = z.output<typeof productFieldsSchema>;
export type ProductField = keyof ProductFields;
export const PRODUCT_FIELDS = productFieldsSchema.keyof().options;

/** The values of the fields that a new product leaves out. */
export const PRODUCT_DEFAULTS = {
  description: '',
  face_value_minor: null,
  min_minor: null,
  max_minor: null,
  discount_bps: null,
  unit_cost_minor: null,
  commission_bps: 0,
  prefixes: [],
  account_min_length: null,
  account_max_length: null,
  available: null,
  retired: false,
} satisfies Partial<ProductFields>;

const updateProductBodySchema = productFieldsSchema.partial();
const createProductBodySchema = updateProductBodySchema.required({
  provider_code: true,
  category_id: true,
  operator_name: true,
  name: true,
  input_type: true,
});
export type CreateProductBody = z.output<typeof createProductBodySchema>;

export const adminProductSchema = productSchema.extend({
  commission_bps: z.int(),
  provider_available: z.boolean(),
  availability_override: z.boolean().nullable(),
  retired_at: timestampSchema.nullable(),
});
export type AdminProduct = z.output<typeof adminProductSchema>;

export const PRODUCT_STATUSES = [
  'available',
  'unavailable',
  'retired',
] as const;

const productQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema,
  category_id: categoryIdSchema.optional(),
  /** Without it, every product that is not retired. */
  status: z.enum(PRODUCT_STATUSES).optional(),
});
export type ProductQuery = z.output<typeof productQuerySchema>;

/** Counts of the operator's products that are not retired. */
const operatorSchema = z.object({
  operator_name: z.string(),
  product_count: z.int(),
  available_count: z.int(),
  switched_off_count: z.int(),
});
export type Operator = z.output<typeof operatorSchema>;

const switchOperatorBodySchema = productFieldsSchema.pick({
  operator_name: true,
  available: true,
});
export type SwitchOperatorBody = z.output<typeof switchOperatorBodySchema>;

export const productRoutes = defineRoutes({
  listProducts: {
    method: 'GET',
    path: '/admin/products',
    summary: 'List products by operator and value',
    access: ['admin'],
    query: productQuerySchema,
    response: createPageSchema(adminProductSchema),
  },
  createProduct: {
    method: 'POST',
    path: '/admin/products',
    summary: 'Add a product',
    access: ['admin'],
    body: createProductBodySchema,
    response: adminProductSchema,
  },
  updateProduct: {
    method: 'PATCH',
    path: '/admin/products/:id',
    summary: 'Edit, switch, retire or restore a product',
    access: ['admin'],
    params: idParamsSchema,
    body: updateProductBodySchema,
    response: adminProductSchema,
  },
  listOperators: {
    method: 'GET',
    path: '/admin/operators',
    summary: 'List every operator with its product counts',
    access: ['admin'],
    response: z.object({ operators: z.array(operatorSchema) }),
  },
  switchOperator: {
    method: 'PATCH',
    path: '/admin/operators',
    summary: "Set the availability override of all of an operator's products",
    access: ['admin'],
    body: switchOperatorBodySchema,
    response: operatorSchema,
  },
});
