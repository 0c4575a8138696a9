import type { depositRoutes } from '@ramal/core/admin';
import type { Handlers } from '../http/handlers';
import { listDeposits } from './listDeposits';
import { reverseDeposit } from './reverseDeposit';

export const depositHandlers: Handlers<typeof depositRoutes> = {
  listDeposits: ({ context, query }) => listDeposits(context, query),
  reverseDeposit: ({ context, user, params, body }) =>
    reverseDeposit(context, user, params.id, body),
};
