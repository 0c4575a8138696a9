import type { auditLogRoutes } from '@ramal/core/admin';
import type { Handlers } from '../http/handlers';
import { listAuditEntries } from './listAuditEntries';

export const auditLogHandlers: Handlers<typeof auditLogRoutes> = {
  listAuditEntries: ({ context, query }) => listAuditEntries(context, query),
  async listAdmins({ context }) {
    const admins = await context.db
      .selectFrom('users')
      .select(['id', 'display_name'])
      .where('role', '=', 'admin')
      .where('status', '<>', 'erased')
      .orderBy('display_name')
      .execute();
    return { admins };
  },
};
