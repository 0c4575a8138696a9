import type { accountRoutes, authRoutes } from '@ramal/core';
import type { Handlers } from '../http/handlers';
import { getAccount } from './account';
import { revokeSession } from './sessions';
import { signIn } from './signIn';

export const authHandlers: Handlers<typeof authRoutes> = {
  signIn: async ({ context, body }) => ({ token: await signIn(context, body) }),
  async signOut({ context, user }) {
    await revokeSession(context, user.id, user.session_id);
    return {};
  },
};

export const accountHandlers: Handlers<typeof accountRoutes> = {
  getAccount: ({ context, user }) => getAccount(context, user.id),
};
