/** A request is decided once, under the wallet locks of both sides. */
import { ApiError, type BalanceRequest } from '@ramal/core';
import type { BusinessUser, SessionUser } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { notifyBusiness } from '../ledger/events';
import {
  runWalletTransaction,
  type WalletTransaction,
} from '../ledger/walletTransaction';
import { createNotFoundError } from '../network/scope';
import { appendRequestEvents, type RequestParties } from './requestEvents';
import { getBalanceRequest } from './requestQueries';

type Decision = { decided_by: string | null } & (
  | { status: 'approved'; transfer_id: string }
  | { status: 'rejected'; rejection_reason: string }
  | { status: 'cancelled' }
);

export function findOpenRequest(
  db: Database,
  businessId: string,
): Promise<RequestParties | undefined> {
  return db
    .selectFrom('balance_requests')
    .select(['id', 'business_id', 'distributor_id'])
    .where('business_id', '=', businessId)
    .where('status', '=', 'open')
    .executeTakeFirst();
}

/** Returns a request on which `user` acts for `side`. An admin acts for either. */
export async function getRequestForSide(
  db: Database,
  user: SessionUser,
  requestId: string,
  side: 'business_id' | 'distributor_id',
): Promise<BalanceRequest> {
  const request = await getBalanceRequest(db, requestId);
  if (user.role === 'admin' || user.business_id === request[side]) {
    return request;
  }
  if (
    [request.business_id, request.distributor_id].includes(user.business_id)
  ) {
    throw new ApiError('forbidden', `The caller is not the request's ${side}`);
  }
  throw createNotFoundError();
}

async function recordDecision(
  transaction: WalletTransaction,
  request: RequestParties,
  decision: Decision,
): Promise<void> {
  await transaction.db
    .updateTable('balance_requests')
    .set({ ...decision, decided_at: transaction.now })
    .where('id', '=', request.id)
    .execute();
  await appendRequestEvents(transaction, request);
}

/** Runs `applyDecision` and records its result, unless the request was already decided. */
export function decideRequest(
  context: ServerContext,
  request: RequestParties,
  applyDecision: (transaction: WalletTransaction) => Promise<Decision>,
): Promise<BalanceRequest> {
  const businessIds = [request.business_id, request.distributor_id];
  return runWalletTransaction(context, businessIds, async transaction => {
    const { status } = await getBalanceRequest(transaction.db, request.id);
    if (status !== 'open') {
      throw new ApiError(
        'request_already_decided',
        `Request ${request.id} is already ${status}`,
      );
    }
    await recordDecision(
      transaction,
      request,
      await applyDecision(transaction),
    );
    return getBalanceRequest(transaction.db, request.id);
  });
}

export async function rejectBalanceRequest(
  context: ServerContext,
  user: SessionUser,
  requestId: string,
  reason: string,
): Promise<BalanceRequest> {
  const request = await getRequestForSide(
    context.db,
    user,
    requestId,
    'distributor_id',
  );
  return decideRequest(context, request, async transaction => {
    await notifyBusiness(
      transaction,
      request.business_id,
      {
        type: 'request_rejected',
        payload: {
          request_id: requestId,
          amount_minor: request.amount_minor,
          reason,
        },
      },
      request.distributor_id,
    );
    return {
      status: 'rejected',
      rejection_reason: reason,
      decided_by: user.id,
    };
  });
}

export async function cancelBalanceRequest(
  context: ServerContext,
  user: BusinessUser,
  requestId: string,
): Promise<BalanceRequest> {
  const request = await getRequestForSide(
    context.db,
    user,
    requestId,
    'business_id',
  );
  return decideRequest(context, request, async () => ({
    status: 'cancelled',
    decided_by: user.id,
  }));
}

/** Cancels the business's open request, if any. `transaction` locks the business and its parent. */
export async function cancelOpenRequest(
  transaction: WalletTransaction,
  businessId: string,
  actorUserId: string | null,
): Promise<void> {
  const request = await findOpenRequest(transaction.db, businessId);
  if (request) {
    await recordDecision(transaction, request, {
      status: 'cancelled',
      decided_by: actorUserId,
    });
  }
}
