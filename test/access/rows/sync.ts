import { OWN_RECORDS, type AccessRows } from '../accessTable';

export const sync: AccessRows<'sync'> = {
  getChanges: {
    // The parent's events include the owner's balance request.
    expected: { ...OWN_RECORDS, parent: 'sees_owner' },
    sendRequest: ({ api }) => api.sync.getChanges({ query: { sequence: 0 } }),
  },
};
