import { ApiError } from '@ramal/core';
import type { CreateDepositBody, Deposit } from '@ramal/core/admin';
import type { AdminUser } from '../accounts/sessions';
import { verifyTransactionPin } from '../accounts/transactionPin';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import { isUniqueViolation } from '../database/errors';
import {
  claimClientRequest,
  executeOnce,
  type ClientRequest,
} from '../ledger/clientRequests';
import { notifyBusiness } from '../ledger/events';
import { runWalletTransaction } from '../ledger/walletTransaction';
import {
  assertActivated,
  assertDistributor,
} from '../network/businessAssertions';
import { getBusinessState } from '../network/businessState';
import { getDeposit } from './depositQueries';
import { postDeposit } from './postDeposit';

function rethrowAsReferenceTaken(error: unknown): never {
  if (isUniqueViolation(error, 'deposits_live_reference_key')) {
    throw new ApiError(
      'reference_taken',
      'reference belongs to a deposit that has not been reversed',
      { field: 'reference' },
    );
  }
  throw error;
}

async function executeDeposit(
  context: ServerContext,
  request: ClientRequest,
  { business_id, amount_minor, reference, pin }: CreateDepositBody,
): Promise<Deposit> {
  const adminId = request.user.id;
  await verifyTransactionPin(context, adminId, pin);

  return runWalletTransaction(context, [business_id], async transaction => {
    const business = await getBusinessState(transaction.db, business_id);
    assertDistributor(business);
    assertActivated(business);

    const { depositId, entryId } = await postDeposit(transaction, {
      business_id,
      amount_minor,
      reference,
      created_by: adminId,
    }).catch(rethrowAsReferenceTaken);
    await claimClientRequest(transaction.db, request, depositId);
    await notifyBusiness(transaction, business_id, {
      type: 'deposit_recorded',
      payload: { transaction_id: entryId, amount_minor },
    });
    await recordAuditEntry(transaction, {
      actorUserId: adminId,
      action: 'deposit_recorded',
      businessId: business_id,
      subjectId: depositId,
      details: { amount_minor },
    });
    return getDeposit(transaction.db, depositId);
  });
}

export function createDeposit(
  context: ServerContext,
  admin: AdminUser,
  body: CreateDepositBody,
): Promise<Deposit> {
  const request: ClientRequest = {
    user: admin,
    clientRequestId: body.client_request_id,
    operation: 'deposit',
  };
  return executeOnce(
    context.db,
    request,
    {
      loadResult: depositId => getDeposit(context.db, depositId),
      matchesRequest: original =>
        original.business_id === body.business_id &&
        original.amount_minor === body.amount_minor &&
        original.reference === body.reference,
    },
    () => executeDeposit(context, request, body),
  );
}
