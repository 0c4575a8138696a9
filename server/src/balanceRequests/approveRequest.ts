import type { BalanceRequest } from '@ramal/core';
import type { SessionUser } from '../accounts/sessions';
import { verifyTransactionPin } from '../accounts/transactionPin';
import type { ServerContext } from '../context';
import {
  claimClientRequest,
  executeOnce,
  type ClientRequest,
} from '../ledger/clientRequests';
import { notifyBusiness } from '../ledger/events';
import { getBusinessState } from '../network/businessState';
import { postTransfer } from '../transfers/postTransfer';
import { decideRequest, getRequestForSide } from './decideRequest';
import { getBalanceRequest } from './requestQueries';

async function executeApproval(
  context: ServerContext,
  clientRequest: ClientRequest,
  requestId: string,
  pin: string,
): Promise<BalanceRequest> {
  const { user } = clientRequest;
  const request = await getRequestForSide(
    context.db,
    user,
    requestId,
    'distributor_id',
  );
  await verifyTransactionPin(context, user.id, pin);

  return decideRequest(context, request, async transaction => {
    const { db } = transaction;
    const { transferId, childEntryId } = await postTransfer(transaction, {
      user,
      parent: await getBusinessState(db, request.distributor_id),
      child: await getBusinessState(db, request.business_id),
      isReclaim: false,
      amountMinor: request.amount_minor,
      note: request.note,
    });
    await claimClientRequest(db, clientRequest, requestId);
    await notifyBusiness(transaction, request.business_id, {
      type: 'request_approved',
      payload: {
        transaction_id: childEntryId,
        amount_minor: request.amount_minor,
      },
    });
    return { status: 'approved', transfer_id: transferId, decided_by: user.id };
  });
}

export function approveBalanceRequest(
  context: ServerContext,
  user: SessionUser,
  requestId: string,
  body: { client_request_id: string; pin: string },
): Promise<BalanceRequest> {
  const clientRequest: ClientRequest = {
    user,
    clientRequestId: body.client_request_id,
    operation: 'approval',
  };
  return executeOnce(
    context.db,
    clientRequest,
    {
      loadResult: recordId => getBalanceRequest(context.db, recordId),
      matchesRequest: original => original.id === requestId,
    },
    () => executeApproval(context, clientRequest, requestId, body.pin),
  );
}
