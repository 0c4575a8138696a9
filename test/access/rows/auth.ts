import { issueCode } from '../../../server/src/accounts/oneTimeCodes';
import { PUBLIC, SIGNED_IN, type AccessRows } from '../accessTable';

export const auth: AccessRows<'auth'> = {
  signIn: {
    expected: PUBLIC,
    sendRequest: ({ api, email, password }) =>
      api.auth.signIn({ body: { email, password } }),
  },
  signOut: {
    expected: SIGNED_IN,
    sendRequest: ({ api }) => api.auth.signOut(),
  },
  requestSignInCode: {
    expected: PUBLIC,
    sendRequest: ({ api, email }) =>
      api.auth.requestSignInCode({ body: { email } }),
  },
  requestPasswordResetCode: {
    expected: PUBLIC,
    sendRequest: ({ api, email }) =>
      api.auth.requestPasswordResetCode({ body: { email } }),
  },
  verifyCode: {
    expected: PUBLIC,
    async sendRequest({ api, userId, email }, { server }) {
      const { code } = await issueCode(server.context, server.db, {
        userId,
        purpose: 'password_reset',
      });
      return api.auth.verifyCode({
        body: { email, code, purpose: 'password_reset' },
      });
    },
  },
  resetPassword: {
    expected: PUBLIC,
    async sendRequest({ api, userId, email, password }, { server }) {
      const { code } = await issueCode(server.context, server.db, {
        userId,
        purpose: 'password_reset',
      });
      return api.auth.resetPassword({ body: { email, code, password } });
    },
  },
};
