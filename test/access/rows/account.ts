import { issueCode } from '../../../server/src/accounts/oneTimeCodes';
import {
  authenticateToken,
  createSession,
} from '../../../server/src/accounts/sessions';
import { createWrongDigits } from '../../support/mail';
import {
  NOT_FOUND,
  OWN_RECORDS,
  OWN_WALLET,
  SIGNED_IN,
  type AccessRows,
} from '../accessTable';

export const account: AccessRows<'account'> = {
  getAccount: {
    expected: OWN_RECORDS,
    sendRequest: ({ api }) => api.account.getAccount(),
  },
  updateAccount: {
    expected: OWN_RECORDS,
    sendRequest: ({ api }) =>
      api.account.updateAccount({ body: { locale: 'en' } }),
  },
  changePassword: {
    expected: SIGNED_IN,
    sendRequest: ({ api, password }) =>
      api.account.changePassword({
        body: { current_password: password, new_password: `${password}-2` },
      }),
  },
  verifyPin: {
    expected: SIGNED_IN,
    sendRequest: ({ api, pin }) => api.account.verifyPin({ body: { pin } }),
  },
  changePin: {
    expected: SIGNED_IN,
    sendRequest: ({ api, pin }) =>
      api.account.changePin({
        body: { current_pin: pin, new_pin: createWrongDigits(pin) },
      }),
  },
  requestPinResetCode: {
    expected: { ...SIGNED_IN, admin: 'forbidden' },
    sendRequest: ({ api, password }) =>
      api.account.requestPinResetCode({ body: { password } }),
  },
  resetPin: {
    expected: OWN_WALLET,
    async sendRequest({ api, userId, password, pin }, { server }) {
      const { code } = await issueCode(server.context, server.db, {
        userId,
        purpose: 'pin_reset',
      });
      return api.account.resetPin({ body: { password, code, new_pin: pin } });
    },
  },
  listDevices: {
    expected: SIGNED_IN,
    sendRequest: ({ api }) => api.account.listDevices({ query: {} }),
  },
  revokeDevice: {
    expected: { ...NOT_FOUND, owner: 'ok' },
    async sendRequest({ api }, { server, owner }) {
      const token = await createSession(
        { db: server.db, now: server.clock.now() },
        { id: owner.userId, role: 'seller' },
      );
      const { session_id } = await authenticateToken(server.context, token);
      return api.account.revokeDevice({ params: { id: session_id } });
    },
  },
  exportPersonalData: {
    expected: OWN_RECORDS,
    sendRequest: ({ api }) => api.account.exportPersonalData(),
  },
  requestDeletion: {
    expected: SIGNED_IN,
    sendRequest: ({ api }) => api.account.requestDeletion(),
  },
};
