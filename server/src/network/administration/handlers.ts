import type { businessAdministrationRoutes } from '@ramal/core/admin';
import type { Handlers } from '../../http/handlers';
import { getBusinessDetail } from './businessDetail';
import { inviteOwner } from './inviteOwner';
import { moveBusiness } from './moveBusiness';
import { writeOffDebt } from './writeOffDebt';

export const businessAdministrationHandlers: Handlers<
  typeof businessAdministrationRoutes
> = {
  getBusinessDetail: ({ context, params }) =>
    getBusinessDetail(context.db, params.id),
  moveBusiness: ({ context, user, params, body }) =>
    moveBusiness(context, user, params.id, body),
  inviteOwner: ({ context, user, params, body }) =>
    inviteOwner(context, user, params.id, body),
  writeOffDebt: ({ context, user, params, body }) =>
    writeOffDebt(context, user, params.id, body),
};
