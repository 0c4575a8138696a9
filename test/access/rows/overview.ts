import { ADMIN, type AccessRows } from '../accessTable';

export const overview: AccessRows<'overview'> = {
  getOverview: {
    expected: ADMIN,
    sendRequest: ({ api }) => api.overview.getOverview(),
  },
};
