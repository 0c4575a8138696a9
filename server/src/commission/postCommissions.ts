/** Posts each distributor's accrued commission as one ledger entry per network day. */
import { addDays, getNetworkDay } from '@ramal/core';
import { v7 as createUuid } from 'uuid';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import { notifyBusiness } from '../ledger/events';
import { postLedgerEntry } from '../ledger/postLedgerEntry';
import {
  runWalletTransaction,
  type WalletTransaction,
} from '../ledger/walletTransaction';

/** An accrual that commits after its day was posted waits for the next day's posting. */
function selectDueDistributors(db: Database, day: string) {
  return db
    .selectFrom('commission_accruals')
    .select('distributor_id')
    .distinct()
    .where('day', '<=', day)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('commissions')
            .select('id')
            .whereRef('commissions.business_id', '=', 'distributor_id')
            .where('commissions.day', '>=', day),
        ),
      ),
    );
}

async function postCommission(
  transaction: WalletTransaction,
  distributorId: string,
  day: string,
): Promise<void> {
  const { db, now } = transaction;
  // Another server may have posted while this one waited for the wallet lock.
  const dueRow = await selectDueDistributors(db, day)
    .where('distributor_id', '=', distributorId)
    .executeTakeFirst();
  if (!dueRow) {
    return;
  }

  const accruals = await db
    .deleteFrom('commission_accruals')
    .where('distributor_id', '=', distributorId)
    .where('day', '<=', day)
    .returning('amount_minor')
    .execute();
  const amountMinor = accruals.reduce((sum, row) => sum + row.amount_minor, 0);
  if (amountMinor === 0) {
    return;
  }

  const commissionId = createUuid();
  await db
    .insertInto('commissions')
    .values({
      id: commissionId,
      business_id: distributorId,
      day,
      amount_minor: amountMinor,
      created_at: now,
    })
    .execute();
  const entryId = await postLedgerEntry(transaction, {
    businessId: distributorId,
    txnId: commissionId,
    kind: 'commission',
    amountMinor,
  });
  await notifyBusiness(transaction, distributorId, {
    type: 'commission_posted',
    payload: { transaction_id: entryId, amount_minor: amountMinor },
  });
}

/** Posts what accrued up to the end of the previous network day. */
export async function postDueCommissions(
  context: ServerContext,
): Promise<void> {
  const today = getNetworkDay(context.clock.now(), context.network.time_zone);
  const day = addDays(today, -1);
  const dueRows = await selectDueDistributors(context.db, day).execute();
  for (const { distributor_id } of dueRows) {
    await runWalletTransaction(context, [distributor_id], transaction =>
      postCommission(transaction, distributor_id, day),
    );
  }
}
