import { buildWallet, getCatalogVersion } from './state';
import type { MemoryHandlers } from './types';

export const syncHandlers: MemoryHandlers<'sync'> &
  MemoryHandlers<'notifications'> = {
  /** No events are stored, so every cursor gets a snapshot. */
  getChanges({ state, user }) {
    const wallet = buildWallet(state, user.business);
    return {
      cursor: {
        sequence: wallet.event_sequence,
        catalog_version: getCatalogVersion(state),
        day: wallet.today.day,
      },
      events: [],
      wallet,
      account: user.account,
      snapshots: ['business', 'catalog'],
    };
  },
  listNotifications: () => ({ items: [], next_cursor: null }),
};
