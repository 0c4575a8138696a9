import type { activationRoutes, businessRoutes } from '@ramal/core';
import type { fundingRoutes } from '@ramal/core/admin';
import { createDeposit } from '../deposits/createDeposit';
import type { Handlers } from '../http/handlers';
import { activateAccount } from './activateAccount';
import { getBusiness } from './businessQueries';
import {
  createChildBusiness,
  createTopLevelDistributor,
} from './createBusiness';
import { listDailySales } from './dailySales';
import { listBusinesses } from './listBusinesses';
import { getNetworkSummary } from './networkSummary';
import { removeBusiness } from './removeBusiness';
import { assertCanViewBusiness } from './scope';
import { updateBusiness } from './updateBusiness';
import { resendInvitation } from './updateDetails';

export const businessHandlers: Handlers<typeof businessRoutes> = {
  listBusinesses: ({ context, user, query }) =>
    listBusinesses(context.db, user, query),
  createBusiness: ({ context, user, body }) =>
    createChildBusiness(context, user, body),
  async getBusiness({ context: { db }, user, params }) {
    await assertCanViewBusiness(db, user, params.id);
    return getBusiness(db, params.id);
  },
  updateBusiness: ({ context, user, params, body }) =>
    updateBusiness(context, user, params.id, body),
  removeBusiness: ({ context, user, params }) =>
    removeBusiness(context, user, params.id),
  resendInvitation: ({ context, user, params }) =>
    resendInvitation(context, user, params.id),
  async getBusinessDailySales({ context, user, params }) {
    await assertCanViewBusiness(context.db, user, params.id);
    return { days: await listDailySales(context, params.id) };
  },
  getNetworkSummary: ({ context, user }) => getNetworkSummary(context, user),
};

export const activationHandlers: Handlers<typeof activationRoutes> = {
  activateAccount: async ({ context, body }) => ({
    token: await activateAccount(context, body),
  }),
};

export const fundingHandlers: Handlers<typeof fundingRoutes> = {
  createDistributor: ({ context, user, body }) =>
    createTopLevelDistributor(context, user, body),
  createDeposit: ({ context, user, body }) =>
    createDeposit(context, user, body),
};
