import type { accountRoutes, authRoutes } from '@ramal/core';
import type { Handlers } from '../http/handlers';
import { createNotFoundError } from '../network/scope';
import { getAccount, setAccountLocale } from './account';
import { verifyCode } from './codeAttempts';
import { requestCode } from './codeRequests';
import { exportPersonalData } from './dataExport';
import { requestDeletion } from './deletion';
import { listDevices } from './devices';
import { changePassword, resetPassword } from './passwordChanges';
import { changePin, requestPinResetCode, resetPin } from './pinChanges';
import { revokeSession } from './sessions';
import { signIn } from './signIn';
import { verifyTransactionPin } from './transactionPin';

export const authHandlers: Handlers<typeof authRoutes> = {
  signIn: async ({ context, body }) => ({ token: await signIn(context, body) }),
  async signOut({ context, user }) {
    await revokeSession(context, user.id, user.session_id);
    return {};
  },
  async requestSignInCode({ context, body }) {
    await requestCode(context, { ...body, purpose: 'sign_in' });
    return {};
  },
  async requestPasswordResetCode({ context, body }) {
    await requestCode(context, { ...body, purpose: 'password_reset' });
    return {};
  },
  async verifyCode({ context, body }) {
    await verifyCode(context, body);
    return {};
  },
  resetPassword: async ({ context, body }) => ({
    token: await resetPassword(context, body),
  }),
};

export const accountHandlers: Handlers<typeof accountRoutes> = {
  getAccount: ({ context, user }) => getAccount(context, user.id),
  updateAccount: ({ context, user, body }) =>
    setAccountLocale(context, user.id, body.locale),
  async changePassword({ context, user, body }) {
    await changePassword(context, user, body);
    return {};
  },
  async verifyPin({ context, user, body }) {
    await verifyTransactionPin(context, user.id, body.pin);
    return {};
  },
  async changePin({ context, user, body }) {
    await changePin(context, user.id, body);
    return {};
  },
  async requestPinResetCode({ context, user, body }) {
    await requestPinResetCode(context, user.id, body.password);
    return {};
  },
  async resetPin({ context, user, body }) {
    await resetPin(context, user.id, body);
    return getAccount(context, user.id);
  },
  listDevices: ({ context, user, query }) => listDevices(context, user, query),
  async revokeDevice({ context, user, params }) {
    if (!(await revokeSession(context, user.id, params.id))) {
      throw createNotFoundError();
    }
    return {};
  },
  exportPersonalData: ({ context, user }) =>
    exportPersonalData(context, user.id),
  async requestDeletion({ context, user }) {
    const dueTime = await requestDeletion(context, user.id);
    return { erasure_due_at: dueTime.toISOString() };
  },
};
