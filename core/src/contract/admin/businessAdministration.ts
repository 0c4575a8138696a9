/** What only an admin sees of a business and does to it. */
import { z } from 'zod';
import { LOCALES } from '../../rules';
import { businessSchema } from '../business';
import { businessFieldsSchema } from '../businesses';
import {
  amountSchema,
  idParamsSchema,
  idSchema,
  moneySchema,
  noteSchema,
  timestampSchema,
} from '../fields';
import { defineRoutes } from '../route';
import { confirmationSchema } from './confirmation';

const businessDetailSchema = businessSchema.extend({
  /** From the top-level distributor down to the parent. */
  ancestors: z.array(businessSchema.pick({ id: true, name: true })),
  /** Null when the business has no owner. */
  owner_status: z.enum(['invited', 'active', 'deletion_requested']).nullable(),
  child_count: z.int(),
  credit_used_minor: moneySchema,
  accrued_commission_minor: moneySchema,
});
export type BusinessDetail = z.output<typeof businessDetailSchema>;

const moveBusinessBodySchema = confirmationSchema.extend({
  /** Null makes a distributor top-level. */
  parent_business_id: idSchema.nullable(),
});
export type MoveBusinessBody = z.output<typeof moveBusinessBodySchema>;

const inviteOwnerBodySchema = businessFieldsSchema
  .pick({ contact_name: true, phone: true, email: true })
  .extend({ ...confirmationSchema.shape, locale: z.enum(LOCALES).optional() });
export type InviteOwnerBody = z.output<typeof inviteOwnerBodySchema>;

const writeOffBodySchema = confirmationSchema.extend({
  /** The whole debt or a part of it. */
  amount_minor: amountSchema,
  note: noteSchema,
});
export type WriteOffBody = z.output<typeof writeOffBodySchema>;

const writeOffSchema = z.object({
  id: idSchema,
  business_id: idSchema,
  amount_minor: moneySchema,
  note: z.string(),
  created_by: idSchema,
  created_at: timestampSchema,
});
export type WriteOff = z.output<typeof writeOffSchema>;

export const businessAdministrationRoutes = defineRoutes({
  getBusinessDetail: {
    method: 'GET',
    path: '/admin/businesses/:id',
    summary:
      'Get a business with its position in the tree and its credit in use',
    access: ['admin'],
    params: idParamsSchema,
    response: businessDetailSchema,
  },
  moveBusiness: {
    method: 'POST',
    path: '/admin/businesses/:id/move',
    summary:
      'Move a business, with its balance and credit, to another distributor',
    access: ['admin'],
    params: idParamsSchema,
    body: moveBusinessBodySchema,
    response: businessSchema,
  },
  inviteOwner: {
    method: 'POST',
    path: '/admin/businesses/:id/owner',
    summary: "End the current owner's access and invite a new one",
    access: ['admin'],
    params: idParamsSchema,
    body: inviteOwnerBodySchema,
    response: businessSchema,
  },
  writeOffDebt: {
    method: 'POST',
    path: '/admin/businesses/:id/write-offs',
    summary: "Write off a business's debt with an adjustment",
    access: ['admin'],
    params: idParamsSchema,
    body: writeOffBodySchema,
    response: writeOffSchema,
  },
});
