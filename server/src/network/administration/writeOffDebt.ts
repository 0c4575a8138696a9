import { ApiError } from '@ramal/core';
import type { WriteOff, WriteOffBody } from '@ramal/core/admin';
import { v7 as createUuid } from 'uuid';
import type { AdminUser } from '../../accounts/sessions';
import { verifyTransactionPin } from '../../accounts/transactionPin';
import { recordAuditEntry } from '../../audit/auditLog';
import type { ServerContext } from '../../context';
import {
  claimClientRequest,
  executeOnce,
  type ClientRequest,
} from '../../ledger/clientRequests';
import { postAdjustment } from '../../ledger/postAdjustment';
import {
  getLockedWallet,
  runWalletTransaction,
  type WalletTransaction,
} from '../../ledger/walletTransaction';
import { getBusinessState } from '../businessState';

/** A write-off must never leave a positive balance, at once or after a pending sale's refund. */
async function assertDebtCovers(
  transaction: WalletTransaction,
  businessId: string,
  amountMinor: number,
): Promise<void> {
  const debtMinor = Math.max(
    -getLockedWallet(transaction, businessId).balance_minor,
    0,
  );
  if (amountMinor > debtMinor) {
    throw new ApiError(
      'exceeds_debt',
      `amount_minor ${amountMinor} exceeds the debt of ${debtMinor}`,
      { field: 'amount_minor' },
    );
  }
  const unsettledSale = await transaction.db
    .selectFrom('sales')
    .select('id')
    .where('business_id', '=', businessId)
    .where('settled_at', 'is', null)
    .limit(1)
    .executeTakeFirst();
  if (unsettledSale) {
    throw new ApiError(
      'has_unsettled_sales',
      `Sale ${unsettledSale.id} may still be refunded`,
    );
  }
}

async function postWriteOff(
  transaction: WalletTransaction,
  request: ClientRequest,
  businessId: string,
  { amount_minor, note }: WriteOffBody,
): Promise<WriteOff> {
  const id = createUuid();
  await claimClientRequest(transaction.db, request, id);
  await assertDebtCovers(transaction, businessId, amount_minor);

  const writeOff = await postAdjustment(transaction, {
    id,
    business_id: businessId,
    amount_minor,
    reason: 'debt_write_off',
    note,
    created_by: request.user.id,
  });
  await recordAuditEntry(transaction, {
    actorUserId: request.user.id,
    action: 'debt_written_off',
    businessId,
    subjectId: id,
    details: { amount_minor },
  });
  return writeOff;
}

export function writeOffDebt(
  context: ServerContext,
  admin: AdminUser,
  businessId: string,
  body: WriteOffBody,
): Promise<WriteOff> {
  const request: ClientRequest = {
    user: admin,
    clientRequestId: body.client_request_id,
    operation: 'debt_write_off',
  };
  return executeOnce<WriteOff>(
    context.db,
    request,
    {
      loadResult: id =>
        context.db
          .selectFrom('adjustments')
          .selectAll()
          .where('id', '=', id)
          .executeTakeFirstOrThrow(),
      matchesRequest: original =>
        original.business_id === businessId &&
        original.amount_minor === body.amount_minor &&
        original.note === body.note,
    },
    async () => {
      const business = await getBusinessState(context.db, businessId);
      await verifyTransactionPin(context, admin.id, body.pin);
      return runWalletTransaction(context, [business.id], transaction =>
        postWriteOff(transaction, request, business.id, body),
      );
    },
  );
}
