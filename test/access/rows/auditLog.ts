import { ADMIN, ADMIN_SEES_OWNER, type AccessRows } from '../accessTable';

export const auditLog: AccessRows<'auditLog'> = {
  listAuditEntries: {
    expected: ADMIN_SEES_OWNER,
    sendRequest: ({ api }, { owner }) =>
      api.auditLog.listAuditEntries({
        query: { business_id: owner.businessId },
      }),
  },
  listAdmins: {
    expected: ADMIN,
    sendRequest: ({ api }) => api.auditLog.listAdmins(),
  },
};
