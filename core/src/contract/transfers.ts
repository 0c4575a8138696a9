import { z } from 'zod';
import {
  amountSchema,
  idSchema,
  moneySchema,
  noteSchema,
  timestampSchema,
  transactionPinSchema,
} from './fields';
import { defineRoutes, MANAGER_ROLES, ROLES } from './route';

const transferSchema = z.object({
  id: idSchema,
  from_business_id: idSchema,
  to_business_id: idSchema,
  amount_minor: moneySchema,
  /** Whether the transfer ran from a child to its parent. */
  is_reclaim: z.boolean(),
  note: z.string(),
  from_balance_after_minor: moneySchema,
  to_balance_after_minor: moneySchema,
  created_by: idSchema,
  created_at: timestampSchema,
});
export type Transfer = z.output<typeof transferSchema>;

const createTransferBodySchema = z.object({
  client_request_id: idSchema,
  from_business_id: idSchema,
  to_business_id: idSchema,
  amount_minor: amountSchema,
  note: noteSchema,
  pin: transactionPinSchema,
});
export type CreateTransferBody = z.output<typeof createTransferBodySchema>;

export const transferRoutes = defineRoutes({
  createTransfer: {
    method: 'POST',
    path: '/transfers',
    summary: 'Transfer balance to a child business, or reclaim it from one',
    access: ROLES,
    body: createTransferBodySchema,
    response: transferSchema,
  },
  resolveTransfer: {
    method: 'POST',
    path: '/transfers/resolve',
    summary: 'Return the transfer of a request id, or void the id permanently',
    access: MANAGER_ROLES,
    body: z.object({ client_request_id: idSchema }),
    response: z.object({ transfer: transferSchema.nullable() }),
  },
});
