import { z } from 'zod';
import {
  createPageSchema,
  daySchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from '../fields';
import { defineRoutes, ROLES } from '../route';
import { AUDIT_ACTIONS } from './auditActions';

/** Names are read from the current records, so an erased person's is empty. */
const auditEntrySchema = z.object({
  id: idSchema,
  action: z.enum(AUDIT_ACTIONS),
  /** Null for a server command or a job, as are the next two. */
  actor_user_id: idSchema.nullable(),
  actor_name: z.string().nullable(),
  actor_role: z.enum(ROLES).nullable(),
  business_id: idSchema.nullable(),
  business_name: z.string().nullable(),
  subject_id: idSchema.nullable(),
  /** A sale's reference, a bank slip, or the name of a product, a user or a business. */
  subject_name: z.string().nullable(),
  details: z.record(
    z.string(),
    z.union([
      z.string(),
      z.number(),
      z.boolean(),
      z.null(),
      z.array(z.string()),
    ]),
  ),
  created_at: timestampSchema,
});
export type AuditLogEntry = z.output<typeof auditEntrySchema>;

export const auditFiltersSchema = z.object({
  action: z.enum(AUDIT_ACTIONS).optional(),
  actor_user_id: idSchema.optional(),
  business_id: idSchema.optional(),
  from: daySchema.optional(),
  to: daySchema.optional(),
});

const auditQuerySchema = pageQuerySchema.extend(auditFiltersSchema.shape);
export type AuditQuery = z.output<typeof auditQuerySchema>;

export const auditLogRoutes = defineRoutes({
  listAuditEntries: {
    method: 'GET',
    path: '/admin/audit-log',
    summary: 'List who did what, newest first',
    access: ['admin'],
    query: auditQuerySchema,
    response: createPageSchema(auditEntrySchema),
  },
  listAdmins: {
    method: 'GET',
    path: '/admin/admins',
    summary: "List the network's admins by name",
    access: ['admin'],
    response: z.object({
      admins: z.array(z.object({ id: idSchema, display_name: z.string() })),
    }),
  },
});
