import { OWN_WALLET, type AccessRows } from '../accessTable';

export const wallet: AccessRows<'wallet'> = {
  getWallet: {
    expected: OWN_WALLET,
    sendRequest: ({ api }) => api.wallet.getWallet(),
  },
  updateWallet: {
    expected: OWN_WALLET,
    sendRequest: ({ api }) =>
      api.wallet.updateWallet({ body: { low_balance_threshold_minor: 0 } }),
  },
};
