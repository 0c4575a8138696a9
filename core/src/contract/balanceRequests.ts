import { z } from 'zod';
import {
  amountSchema,
  createPageSchema,
  idParamsSchema,
  idSchema,
  moneySchema,
  noteSchema,
  pageQuerySchema,
  timestampSchema,
  transactionPinSchema,
} from './fields';
import { BUSINESS_ROLES, defineRoutes, MANAGER_ROLES, ROLES } from './route';

/** A request changes once, from `open`, so a decided copy is always the newer one. */
export const balanceRequestSchema = z.object({
  id: idSchema,
  business_id: idSchema,
  business_name: z.string(),
  /** The requester's current balance, while the request is open. */
  business_balance_minor: moneySchema.nullable(),
  distributor_id: idSchema,
  distributor_name: z.string(),
  amount_minor: moneySchema,
  note: z.string(),
  status: z.enum(['open', 'approved', 'rejected', 'cancelled']),
  rejection_reason: z.string().nullable(),
  transfer_id: idSchema.nullable(),
  decided_by: idSchema.nullable(),
  decided_at: timestampSchema.nullable(),
  created_at: timestampSchema,
});
export type BalanceRequest = z.output<typeof balanceRequestSchema>;

const balanceRequestQuerySchema = pageQuerySchema.extend({
  /** Defaults to `outgoing` for a seller and to `incoming` for other roles. */
  direction: z.enum(['incoming', 'outgoing']).optional(),
  status: z.enum(['open', 'decided']).optional(),
});
export type BalanceRequestQuery = z.output<typeof balanceRequestQuerySchema>;

const balanceRequestPageSchema = createPageSchema(balanceRequestSchema).extend({
  /** Of the open requests in the listed direction, whatever `status` is. */
  open_totals: z.object({ request_count: z.int(), amount_minor: moneySchema }),
});
export type BalanceRequestPage = z.output<typeof balanceRequestPageSchema>;

export const balanceRequestRoutes = defineRoutes({
  listBalanceRequests: {
    method: 'GET',
    path: '/balance-requests',
    summary: 'List balance requests, newest first',
    access: ROLES,
    query: balanceRequestQuerySchema,
    response: balanceRequestPageSchema,
  },
  createBalanceRequest: {
    method: 'POST',
    path: '/balance-requests',
    summary: "Ask the business's distributor for balance",
    access: BUSINESS_ROLES,
    body: z.object({ amount_minor: amountSchema, note: noteSchema }),
    response: balanceRequestSchema,
  },
  approveBalanceRequest: {
    method: 'POST',
    path: '/balance-requests/:id/approve',
    summary: 'Approve a request, which transfers its amount',
    access: ROLES,
    params: idParamsSchema,
    body: z.object({ client_request_id: idSchema, pin: transactionPinSchema }),
    response: balanceRequestSchema,
  },
  resolveApproval: {
    method: 'POST',
    path: '/balance-requests/resolve',
    summary:
      'Return the request that an id approved, or void the id permanently',
    access: MANAGER_ROLES,
    body: z.object({ client_request_id: idSchema }),
    response: z.object({ request: balanceRequestSchema.nullable() }),
  },
  rejectBalanceRequest: {
    method: 'POST',
    path: '/balance-requests/:id/reject',
    summary: 'Reject a request',
    access: ROLES,
    params: idParamsSchema,
    body: z.object({ reason: noteSchema }),
    response: balanceRequestSchema,
  },
  cancelBalanceRequest: {
    method: 'POST',
    path: '/balance-requests/:id/cancel',
    summary: "Cancel the business's own request",
    access: BUSINESS_ROLES,
    params: idParamsSchema,
    response: balanceRequestSchema,
  },
});
