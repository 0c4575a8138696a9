/** The admin's view of deletion requests. */
import type { Page } from '@ramal/core';
import type {
  DeletionRequest,
  DeletionRequestQuery,
  deletionRequestRoutes,
} from '@ramal/core/admin';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../database/connection';
import { createPage, decodeCursor } from '../database/pagination';
import { timeSortKeySchema } from '../database/timeFilters';
import type { Handlers } from '../http/handlers';
import { cancelDeletion, getErasureDueTime } from './deletion';

async function listDeletionRequests(
  db: Database,
  { status, limit, cursor }: DeletionRequestQuery,
): Promise<Page<DeletionRequest>> {
  const isPending = status === 'pending';
  const direction = isPending ? 'asc' : 'desc';
  const sortKey = decodeCursor(cursor, timeSortKeySchema);

  let builder = db
    .selectFrom('users')
    .leftJoin('businesses', 'businesses.id', 'users.business_id')
    .leftJoin('wallets', 'wallets.business_id', 'users.business_id')
    .select([
      'users.id',
      'users.display_name',
      'users.email',
      'users.business_id',
      'users.status',
      'users.deletion_requested_at as requested_at',
      'businesses.name as business_name',
      'wallets.balance_minor',
    ])
    .where('users.deletion_requested_at', 'is not', null)
    .where('users.status', isPending ? '<>' : '=', 'erased')
    .$narrowType<{ requested_at: NotNull }>();
  if (sortKey) {
    builder = builder.where(
      sql`(users.deletion_requested_at, users.id)`,
      isPending ? '>' : '<',
      sql`(${sql.join(sortKey)})`,
    );
  }
  const rows = await builder
    .orderBy('users.deletion_requested_at', direction)
    .orderBy('users.id', direction)
    .limit(limit + 1)
    .execute();

  const requests = rows.map(row => ({
    ...row,
    due_at: getErasureDueTime(row.requested_at).toISOString(),
    is_cancellable: row.status === 'deletion_requested',
  }));
  return createPage(requests, limit, request => [
    request.requested_at,
    request.id,
  ]);
}

export const deletionRequestHandlers: Handlers<typeof deletionRequestRoutes> = {
  listDeletionRequests: ({ context, query }) =>
    listDeletionRequests(context.db, query),
  async cancelDeletionRequest({ context, user, params }) {
    await cancelDeletion(context, { userId: params.id, actorUserId: user.id });
    return {};
  },
};
