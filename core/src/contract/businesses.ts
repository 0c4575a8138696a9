import { z } from 'zod';
import { LOCALES, MAX_AMOUNT_MINOR } from '../rules';
import { normalizeTaxId } from '../rules/taxId';
import { businessSchema, businessStatusSchema } from './business';
import {
  createPageSchema,
  createTextSchema,
  emailSchema,
  idParamsSchema,
  idSchema,
  moneySchema,
  pageQuerySchema,
  searchQuerySchema,
  transactionPinSchema,
} from './fields';
import { defineRoutes, MANAGER_ROLES, ROLES } from './route';
import { dailySalesSchema } from './wallet';

export const SALES_CHART_DAY_COUNT = 30;
export const MAX_NAME_LENGTH = 100;

const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1);

const taxIdSchema = z
  .string()
  .max(60)
  .refine(text => normalizeTaxId(text) !== null, { error: 'Invalid tax ID' })
  .overwrite(text => normalizeTaxId(text) ?? text);

export const creditSchema = z.int().min(0).max(MAX_AMOUNT_MINOR);

export const businessFieldsSchema = z.object({
  name: nameSchema,
  tax_id: taxIdSchema,
  contact_name: nameSchema,
  /** As typed. `normalizePhone` validates it, because that needs the network's calling code. */
  phone: z.string().max(60),
  city: nameSchema,
  email: emailSchema,
});

export const createBusinessBodySchema = businessFieldsSchema.extend({
  /** Required of an admin. A distributor's new business is always its own child. */
  parent_business_id: idSchema.optional(),
  credit_limit_minor: creditSchema.default(0),
  /** The invitation's language; defaults to the caller's. */
  locale: z.enum(LOCALES).optional(),
  /** Required when `credit_limit_minor` is above 0. */
  pin: transactionPinSchema.optional(),
});
export type CreateBusinessBody = z.output<typeof createBusinessBodySchema>;

const updateBusinessBodySchema = businessFieldsSchema
  .extend({
    status: businessStatusSchema.extract(['active', 'suspended']),
    credit_limit_minor: creditSchema,
    /** Admin only, as is `is_distributor`. */
    credit_allowance_minor: creditSchema,
    is_distributor: z.literal(true),
    /** Required when `credit_limit_minor` rises. */
    pin: transactionPinSchema,
  })
  .partial();
export type UpdateBusinessBody = z.output<typeof updateBusinessBodySchema>;

const businessQuerySchema = pageQuerySchema.extend({
  q: searchQuerySchema,
  /** Without it, removed businesses are left out. */
  status: businessStatusSchema.optional(),
  /** `low`: active and below its own threshold. `owing`: below 0. */
  balance: z.enum(['low', 'owing']).optional(),
  kind: z.enum(['top_level', 'distributor', 'shop']).optional(),
  parent_business_id: idSchema.optional(),
});
export type BusinessQuery = z.output<typeof businessQuerySchema>;
export type BusinessFilters = Omit<BusinessQuery, 'limit' | 'cursor'>;

const businessTotalsSchema = z.object({
  business_count: z.int(),
  balance_minor: moneySchema,
});

const businessPageSchema = createPageSchema(businessSchema).extend({
  /** Of all matching businesses. Null after the first page. */
  totals: businessTotalsSchema.nullable(),
});
export type BusinessPage = z.output<typeof businessPageSchema>;

/** Covers a distributor's direct children, or every business for an admin. */
const networkSummarySchema = businessTotalsSchema.extend({
  today: dailySalesSchema,
  debt_minor: moneySchema,
  accrued_commission_minor: moneySchema,
  credit_used_minor: moneySchema,
  credit_allowance_minor: moneySchema,
  low_balance_count: z.int(),
  /** The few with the lowest balances. */
  low_balance_businesses: z.array(businessSchema),
});
export type NetworkSummary = z.output<typeof networkSummarySchema>;

export const businessRoutes = defineRoutes({
  listBusinesses: {
    method: 'GET',
    path: '/businesses',
    summary: 'List the businesses that the caller manages, by name',
    access: MANAGER_ROLES,
    query: businessQuerySchema,
    response: businessPageSchema,
  },
  createBusiness: {
    method: 'POST',
    path: '/businesses',
    summary: 'Affiliate a business and invite its owner',
    access: MANAGER_ROLES,
    body: createBusinessBodySchema,
    response: businessSchema,
  },
  getBusiness: {
    method: 'GET',
    path: '/businesses/:id',
    summary: 'Get one business',
    access: ROLES,
    params: idParamsSchema,
    response: businessSchema,
  },
  updateBusiness: {
    method: 'PATCH',
    path: '/businesses/:id',
    summary: "Change a business's details, credit, status or kind",
    access: ROLES,
    params: idParamsSchema,
    body: updateBusinessBodySchema,
    response: businessSchema,
  },
  removeBusiness: {
    method: 'DELETE',
    path: '/businesses/:id',
    summary: 'Remove a settled business, keeping its ledger',
    access: ROLES,
    params: idParamsSchema,
    response: businessSchema,
  },
  resendInvitation: {
    method: 'POST',
    path: '/businesses/:id/invitation',
    summary: 'Send a new invitation code, which replaces the previous one',
    access: ROLES,
    params: idParamsSchema,
    response: businessSchema,
  },
  getBusinessDailySales: {
    method: 'GET',
    path: '/businesses/:id/daily-sales',
    summary: "Get a business's sales for each of the last 30 days",
    access: ROLES,
    params: idParamsSchema,
    response: z.object({ days: z.array(dailySalesSchema) }),
  },
  getNetworkSummary: {
    method: 'GET',
    path: '/network/summary',
    summary: 'Get the totals of the businesses that the caller manages',
    access: MANAGER_ROLES,
    response: networkSummarySchema,
  },
});
