/**
 * A business moves with its balance, debt, credit limit and children. Commission that
 * has accrued stays with the previous distributor, because accruals are keyed by distributor.
 */
import { ApiError, getCreditExposure, type Business } from '@ramal/core';
import type { MoveBusinessBody } from '@ramal/core/admin';
import { sql } from 'kysely';
import { v7 as createUuid } from 'uuid';
import type { AdminUser } from '../../accounts/sessions';
import { verifyTransactionPin } from '../../accounts/transactionPin';
import { recordAuditEntry } from '../../audit/auditLog';
import { cancelOpenRequest } from '../../balanceRequests/decideRequest';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import {
  claimClientRequest,
  executeOnce,
  type ClientRequest,
} from '../../ledger/clientRequests';
import { appendEvent } from '../../ledger/events';
import {
  getLockedWallet,
  runWalletTransaction,
  type WalletTransaction,
} from '../../ledger/walletTransaction';
import {
  assertActivated,
  assertDistributor,
  createNotActiveError,
} from '../businessAssertions';
import { getBusiness } from '../businessQueries';
import { getBusinessState, type BusinessState } from '../businessState';
import { assertWithinAllowance } from '../credit';
import { listAncestors } from './businessDetail';

/** A move's only record is its audit entry, whose subject is the new parent. */
function getMove(db: Database, auditEntryId: string) {
  return db
    .selectFrom('audit_log')
    .select(['business_id', 'subject_id as parent_business_id'])
    .where('id', '=', auditEntryId)
    .executeTakeFirstOrThrow();
}

async function assertNoCycle(
  db: Database,
  businessId: string,
  parentId: string,
): Promise<void> {
  // Two moves that share no wallet can still close a cycle, so all moves take this lock.
  await sql`SELECT pg_advisory_xact_lock(hashtext('business_tree'))`.execute(
    db,
  );
  const ancestors = await listAncestors(db, parentId);
  if (
    parentId === businessId ||
    ancestors.some(({ id }) => id === businessId)
  ) {
    throw new ApiError(
      'parent_is_descendant',
      `parent_business_id ${parentId} is in the subtree of business ${businessId}`,
      { field: 'parent_business_id' },
    );
  }
}

async function assertMovable(
  transaction: WalletTransaction,
  business: BusinessState,
  parentId: string | null,
): Promise<void> {
  if (business.status === 'removed') {
    throw createNotActiveError(business);
  }
  if (parentId === business.parent_business_id) {
    throw new ApiError(
      'parent_unchanged',
      `Business ${business.id} already has parent_business_id ${parentId}`,
      { field: 'parent_business_id' },
    );
  }
  if (parentId === null) {
    assertDistributor(business);
    return;
  }
  const parent = await getBusinessState(transaction.db, parentId);
  assertDistributor(parent);
  assertActivated(parent);
  await assertNoCycle(transaction.db, business.id, parentId);
  const { balance_minor } = getLockedWallet(transaction, business.id);
  await assertWithinAllowance(
    transaction,
    parentId,
    getCreditExposure(business.credit_limit_minor, balance_minor),
  );
}

async function executeMove(
  context: ServerContext,
  request: ClientRequest,
  businessId: string,
  { parent_business_id: parentId, pin }: MoveBusinessBody,
) {
  const adminId = request.user.id;
  const { parent_business_id: previousParentId } = await getBusinessState(
    context.db,
    businessId,
  );
  await verifyTransactionPin(context, adminId, pin);

  const businessIds = [businessId, previousParentId, parentId].filter(
    id => id !== null,
  );
  return runWalletTransaction(context, businessIds, async transaction => {
    const { db } = transaction;
    const auditEntryId = createUuid();
    await claimClientRequest(db, request, auditEntryId);
    const business = await getBusinessState(db, businessId);
    if (business.parent_business_id !== previousParentId) {
      throw new ApiError(
        'moved_concurrently',
        `Business ${businessId} was moved by another request`,
      );
    }
    await assertMovable(transaction, business, parentId);

    await cancelOpenRequest(transaction, businessId, adminId);
    await db
      .updateTable('businesses')
      .set({ parent_business_id: parentId })
      .where('id', '=', businessId)
      .execute();
    await appendEvent(transaction, businessId, 'business', businessId);
    await recordAuditEntry(transaction, {
      id: auditEntryId,
      actorUserId: adminId,
      action: 'business_moved',
      businessId,
      subjectId: parentId ?? undefined,
      details: { previous_parent_business_id: previousParentId },
    });
    return getMove(db, auditEntryId);
  });
}

export async function moveBusiness(
  context: ServerContext,
  admin: AdminUser,
  businessId: string,
  body: MoveBusinessBody,
): Promise<Business> {
  const request: ClientRequest = {
    user: admin,
    clientRequestId: body.client_request_id,
    operation: 'business_move',
  };
  await executeOnce(
    context.db,
    request,
    {
      loadResult: auditEntryId => getMove(context.db, auditEntryId),
      matchesRequest: original =>
        original.business_id === businessId &&
        original.parent_business_id === body.parent_business_id,
    },
    () => executeMove(context, request, businessId, body),
  );
  return getBusiness(context.db, businessId);
}
