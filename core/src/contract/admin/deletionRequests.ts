import { z } from 'zod';
import {
  createPageSchema,
  emptySchema,
  idParamsSchema,
  idSchema,
  moneySchema,
  pageQuerySchema,
  timestampSchema,
} from '../fields';
import { defineRoutes } from '../route';

const deletionRequestSchema = z.object({
  /** The user's id. */
  id: idSchema,
  /** Empty once erased, as is `email`. */
  display_name: z.string(),
  email: z.string(),
  /** Null for an admin, as are the next two. */
  business_id: idSchema.nullable(),
  business_name: z.string().nullable(),
  balance_minor: moneySchema.nullable(),
  requested_at: timestampSchema,
  due_at: timestampSchema,
  /** False once the user is erased, replaced, or removed with their business. */
  is_cancellable: z.boolean(),
});
export type DeletionRequest = z.output<typeof deletionRequestSchema>;

export const deletionStatusSchema = z.enum(['pending', 'erased']);

const deletionRequestQuerySchema = pageQuerySchema.extend({
  status: deletionStatusSchema.default('pending'),
});
export type DeletionRequestQuery = z.output<typeof deletionRequestQuerySchema>;

export const deletionRequestRoutes = defineRoutes({
  listDeletionRequests: {
    method: 'GET',
    path: '/admin/deletion-requests',
    summary: 'List pending requests by due date, or erased ones newest first',
    access: ['admin'],
    query: deletionRequestQuerySchema,
    response: createPageSchema(deletionRequestSchema),
  },
  cancelDeletionRequest: {
    method: 'POST',
    path: '/admin/deletion-requests/:id/cancel',
    summary: "Cancel a user's deletion request and restore the account",
    access: ['admin'],
    params: idParamsSchema,
    response: emptySchema,
  },
});
