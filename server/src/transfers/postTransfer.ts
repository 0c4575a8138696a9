import { ApiError } from '@ramal/core';
import { v7 as createUuid } from 'uuid';
import type { SessionUser } from '../accounts/sessions';
import { recordAuditEntry } from '../audit/auditLog';
import { notifyBusiness } from '../ledger/events';
import { postLedgerEntry } from '../ledger/postLedgerEntry';
import {
  getLockedWallet,
  type WalletTransaction,
} from '../ledger/walletTransaction';
import { assertActivated, assertActive } from '../network/businessAssertions';
import { type BusinessState } from '../network/businessState';

interface NewTransfer {
  user: SessionUser;
  /** Both read under their wallet locks. */
  parent: BusinessState;
  child: BusinessState;
  isReclaim: boolean;
  amountMinor: number;
  note: string;
}

function assertStatusesAllow({ user, parent, child, isReclaim }: NewTransfer) {
  // A suspended parent moves nothing itself, but an admin's reclaim still reaches it.
  if (isReclaim && user.role === 'admin') {
    assertActivated(parent);
  } else {
    assertActive(parent);
  }
  assertActivated(child);
}

/** Moves balance between a parent and its child. The caller notifies the child. */
export async function postTransfer(
  transaction: WalletTransaction,
  transfer: NewTransfer,
): Promise<{ transferId: string; childEntryId: string }> {
  const { user, parent, child, isReclaim, amountMinor } = transfer;
  assertStatusesAllow(transfer);

  const [sender, receiver] = isReclaim ? [child, parent] : [parent, child];
  // The credit limit is left out: credit can be spent on sales, never transferred.
  const { balance_minor } = getLockedWallet(transaction, sender.id);
  if (balance_minor < amountMinor) {
    throw new ApiError(
      'insufficient_balance',
      `amount_minor ${amountMinor} exceeds the sender's balance of ${balance_minor}`,
      { field: 'amount_minor' },
    );
  }

  const transferId = createUuid();
  await transaction.db
    .insertInto('transfers')
    .values({
      id: transferId,
      from_business_id: sender.id,
      to_business_id: receiver.id,
      amount_minor: amountMinor,
      is_reclaim: isReclaim,
      note: transfer.note,
      created_by: user.id,
      created_at: transaction.now,
    })
    .execute();
  const debitId = await postLedgerEntry(transaction, {
    businessId: sender.id,
    txnId: transferId,
    kind: 'transfer_out',
    amountMinor: -amountMinor,
  });
  const creditId = await postLedgerEntry(transaction, {
    businessId: receiver.id,
    txnId: transferId,
    kind: 'transfer_in',
    amountMinor,
  });
  await recordAuditEntry(transaction, {
    actorUserId: user.id,
    action: isReclaim ? 'balance_reclaimed' : 'balance_transferred',
    businessId: child.id,
    subjectId: transferId,
    details: { amount_minor: amountMinor },
  });

  if (user.role === 'admin') {
    await notifyBusiness(transaction, parent.id, {
      type: 'balance_adjusted',
      payload: isReclaim
        ? { transaction_id: creditId, amount_minor: amountMinor }
        : { transaction_id: debitId, amount_minor: -amountMinor },
    });
  }
  return { transferId, childEntryId: isReclaim ? debitId : creditId };
}
