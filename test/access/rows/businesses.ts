import { buildBusinessRequest } from '../../support/networkFixtures';
import {
  MANAGERS,
  NO_SELLERS,
  OWNER_AND_MANAGERS,
  VIEWERS,
  type AccessRows,
} from '../accessTable';

export const businesses: AccessRows<'businesses'> = {
  listBusinesses: {
    expected: { ...NO_SELLERS, parent: 'sees_owner', admin: 'sees_owner' },
    sendRequest: ({ api }, { parent }) =>
      api.businesses.listBusinesses({
        query: { parent_business_id: parent.businessId },
      }),
  },
  createBusiness: {
    expected: {
      ...NO_SELLERS,
      unrelated: 'not_found',
      grandparent: 'not_found',
    },
    sendRequest: ({ api }, { parent }) =>
      api.businesses.createBusiness(
        buildBusinessRequest({ parent_business_id: parent.businessId }),
      ),
  },
  getBusiness: {
    expected: OWNER_AND_MANAGERS,
    sendRequest: ({ api }, { owner }) =>
      api.businesses.getBusiness({ params: { id: owner.businessId } }),
  },
  updateBusiness: {
    expected: MANAGERS,
    sendRequest: ({ api }, { owner }) =>
      api.businesses.updateBusiness({
        params: { id: owner.businessId },
        body: { city: 'Buga' },
      }),
  },
  removeBusiness: {
    expected: { ...MANAGERS, parent: 'has_balance', admin: 'has_balance' },
    sendRequest: ({ api }, { owner }) =>
      api.businesses.removeBusiness({ params: { id: owner.businessId } }),
  },
  resendInvitation: {
    expected: { ...MANAGERS, parent: 'no_invitation', admin: 'no_invitation' },
    sendRequest: ({ api }, { owner }) =>
      api.businesses.resendInvitation({ params: { id: owner.businessId } }),
  },
  getBusinessDailySales: {
    expected: VIEWERS,
    sendRequest: ({ api }, { owner }) =>
      api.businesses.getBusinessDailySales({
        params: { id: owner.businessId },
      }),
  },
  getNetworkSummary: {
    expected: NO_SELLERS,
    sendRequest: ({ api }) => api.businesses.getNetworkSummary(),
  },
};
