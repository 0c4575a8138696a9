import type { CreateTransferBody, Transfer } from '@ramal/core';
import type { SessionUser } from '../accounts/sessions';
import { verifyTransactionPin } from '../accounts/transactionPin';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import {
  claimClientRequest,
  executeOnce,
  type ClientRequest,
} from '../ledger/clientRequests';
import { notifyBusiness } from '../ledger/events';
import {
  getBusinessState,
  runParentChildTransaction,
} from '../network/businessState';
import { canManageBusiness, createNotFoundError } from '../network/scope';
import { postTransfer } from './postTransfer';
import { assertMinimumTransfer } from './transferAmount';
import { getTransfer } from './transferQueries';

/** The two sides must be a business that `user` manages and its parent. */
async function getParties(
  db: Database,
  user: SessionUser,
  body: CreateTransferBody,
) {
  const sender = await getBusinessState(db, body.from_business_id);
  const receiver = await getBusinessState(db, body.to_business_id);
  const isReclaim = sender.parent_business_id === receiver.id;
  const [parent, child] = isReclaim ? [receiver, sender] : [sender, receiver];
  if (
    child.parent_business_id !== parent.id ||
    !canManageBusiness(user, child)
  ) {
    throw createNotFoundError();
  }
  return { parent, child, isReclaim };
}

async function executeTransfer(
  context: ServerContext,
  request: ClientRequest,
  body: CreateTransferBody,
): Promise<Transfer> {
  const { user } = request;
  const { amount_minor, note } = body;
  const parties = await getParties(context.db, user, body);
  assertMinimumTransfer(context.network, amount_minor);
  await verifyTransactionPin(context, user.id, body.pin);

  return runParentChildTransaction(
    context,
    parties.child,
    async (transaction, child) => {
      const parent = await getBusinessState(transaction.db, parties.parent.id);
      const { transferId, childEntryId } = await postTransfer(transaction, {
        user,
        parent,
        child,
        isReclaim: parties.isReclaim,
        amountMinor: amount_minor,
        note,
      });
      await claimClientRequest(transaction.db, request, transferId);
      await notifyBusiness(
        transaction,
        child.id,
        {
          type: parties.isReclaim ? 'balance_reclaimed' : 'transfer_received',
          payload: {
            transaction_id: childEntryId,
            amount_minor,
            counterparty_name: parent.name,
            note,
          },
        },
        parent.id,
      );
      return getTransfer(transaction.db, transferId);
    },
  );
}

export function createTransfer(
  context: ServerContext,
  user: SessionUser,
  body: CreateTransferBody,
): Promise<Transfer> {
  const request: ClientRequest = {
    user,
    clientRequestId: body.client_request_id,
    operation: 'transfer',
  };
  return executeOnce(
    context.db,
    request,
    {
      loadResult: transferId => getTransfer(context.db, transferId),
      matchesRequest: original =>
        original.from_business_id === body.from_business_id &&
        original.to_business_id === body.to_business_id &&
        original.amount_minor === body.amount_minor &&
        original.note === body.note,
    },
    () => executeTransfer(context, request, body),
  );
}
