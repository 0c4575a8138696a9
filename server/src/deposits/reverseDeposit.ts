import { ApiError } from '@ramal/core';
import type { Deposit, ReverseDepositBody } from '@ramal/core/admin';
import type { AdminUser } from '../accounts/sessions';
import { verifyTransactionPin } from '../accounts/transactionPin';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import {
  claimClientRequest,
  executeOnce,
  type ClientRequest,
} from '../ledger/clientRequests';
import { notifyBusiness } from '../ledger/events';
import { postLedgerEntry } from '../ledger/postLedgerEntry';
import {
  runWalletTransaction,
  type WalletTransaction,
} from '../ledger/walletTransaction';
import { getDeposit } from './depositQueries';

/** Checks no funds: money that was never deposited is owed back even if it has been spent. */
async function postReversal(
  transaction: WalletTransaction,
  { id, business_id, amount_minor }: Deposit,
  adminId: string,
  note: string,
): Promise<void> {
  await transaction.db
    .updateTable('deposits')
    .set({
      reversed_by: adminId,
      reversed_at: transaction.now,
      reversal_note: note,
    })
    .where('id', '=', id)
    .where('reversed_at', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(
      () =>
        new ApiError('already_reversed', `Deposit ${id} is already reversed`),
    );
  const entryId = await postLedgerEntry(transaction, {
    businessId: business_id,
    txnId: id,
    kind: 'deposit_reversal',
    amountMinor: -amount_minor,
  });
  await notifyBusiness(transaction, business_id, {
    type: 'deposit_reversed',
    payload: { transaction_id: entryId, amount_minor },
  });
  await recordAuditEntry(transaction, {
    actorUserId: adminId,
    action: 'deposit_reversed',
    businessId: business_id,
    subjectId: id,
    details: { amount_minor },
  });
}

export function reverseDeposit(
  context: ServerContext,
  admin: AdminUser,
  depositId: string,
  body: ReverseDepositBody,
): Promise<Deposit> {
  const request: ClientRequest = {
    user: admin,
    clientRequestId: body.client_request_id,
    operation: 'deposit_reversal',
  };
  return executeOnce(
    context.db,
    request,
    {
      loadResult: recordId => getDeposit(context.db, recordId),
      matchesRequest: original =>
        original.id === depositId && original.reversal_note === body.note,
    },
    async () => {
      const deposit = await getDeposit(context.db, depositId);
      await verifyTransactionPin(context, admin.id, body.pin);
      return runWalletTransaction(
        context,
        [deposit.business_id],
        async transaction => {
          await claimClientRequest(transaction.db, request, depositId);
          await postReversal(transaction, deposit, admin.id, body.note);
          return getDeposit(transaction.db, depositId);
        },
      );
    },
  );
}
