import { z } from 'zod';
import {
  createPageSchema,
  daySchema,
  idParamsSchema,
  idSchema,
  noteSchema,
  pageQuerySchema,
  searchQuerySchema,
} from '../fields';
import { defineRoutes } from '../route';
import { confirmationSchema } from './confirmation';
import { depositSchema } from './funding';

export const depositFiltersSchema = z.object({
  /** Part of a bank slip or of a distributor's name. */
  q: searchQuerySchema,
  status: z.enum(['recorded', 'reversed']).optional(),
  business_id: idSchema.optional(),
  from: daySchema.optional(),
  to: daySchema.optional(),
});

const depositQuerySchema = pageQuerySchema.extend(depositFiltersSchema.shape);
export type DepositQuery = z.output<typeof depositQuerySchema>;

const reverseDepositBodySchema = confirmationSchema.extend({
  note: noteSchema,
});
export type ReverseDepositBody = z.output<typeof reverseDepositBodySchema>;

export const depositRoutes = defineRoutes({
  listDeposits: {
    method: 'GET',
    path: '/admin/deposits',
    summary: 'List deposits, newest first',
    access: ['admin'],
    query: depositQuerySchema,
    response: createPageSchema(depositSchema),
  },
  reverseDeposit: {
    method: 'POST',
    path: '/admin/deposits/:id/reverse',
    summary: 'Undo a deposit with a linked entry, even if that leaves a debt',
    access: ['admin'],
    params: idParamsSchema,
    body: reverseDepositBodySchema,
    response: depositSchema,
  },
});
