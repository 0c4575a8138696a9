import { ApiError } from '@ramal/core';
import {
  listApplicableResolutions,
  type Discrepancy,
  type Resolution,
  type ResolveDiscrepancyBody,
} from '@ramal/core/admin';
import type { AdminUser } from '../accounts/sessions';
import { verifyTransactionPin } from '../accounts/transactionPin';
import { recordAuditEntry } from '../audit/auditLog';
import type { ServerContext } from '../context';
import type { Database } from '../database/connection';
import {
  claimClientRequest,
  executeOnce,
  type ClientRequest,
} from '../ledger/clientRequests';
import { postAdjustment } from '../ledger/postAdjustment';
import {
  runWalletTransaction,
  type WalletTransaction,
} from '../ledger/walletTransaction';
import { createNotFoundError } from '../network/scope';
import { getDiscrepancy } from './discrepancyQueries';
import { refundSale } from './refundSale';

/** The seller, and the distributor whose commission a refund takes back. */
async function listAffectedBusinessIds(
  db: Database,
  discrepancyId: string,
): Promise<string[]> {
  const { business_id, distributor_id } = await db
    .selectFrom('discrepancies')
    .innerJoin('sales', 'sales.id', 'discrepancies.sale_id')
    .select(['sales.business_id', 'sales.distributor_id'])
    .where('discrepancies.id', '=', discrepancyId)
    .executeTakeFirstOrThrow(() => createNotFoundError());
  return distributor_id ? [business_id, distributor_id] : [business_id];
}

async function assertCanResolve(
  db: Database,
  discrepancy: Discrepancy,
  resolution: Resolution,
): Promise<void> {
  if (discrepancy.resolution) {
    throw new ApiError(
      'discrepancy_already_resolved',
      `Discrepancy ${discrepancy.id} has resolution ${discrepancy.resolution}`,
    );
  }
  const resolutions = listApplicableResolutions(discrepancy);
  if (!resolutions.includes(resolution)) {
    throw new ApiError(
      'resolution_not_applicable',
      `resolution must be one of: ${resolutions.join(', ')}`,
      { field: 'resolution' },
    );
  }
  const { status } = await db
    .selectFrom('businesses')
    .select('status')
    .where('id', '=', discrepancy.business_id)
    .executeTakeFirstOrThrow();
  if (status === 'removed' && resolution !== 'write_off') {
    throw new ApiError(
      'business_not_active',
      `Business ${discrepancy.business_id} is removed, so resolution must be write_off`,
    );
  }
}

/** A charge is a negative adjustment. A refund first returns the sale's earlier charges. */
async function calculateAdjustment(
  db: Database,
  { sale_id, amount_minor }: Discrepancy,
  resolution: Resolution,
): Promise<number> {
  if (resolution !== 'refund') {
    return resolution === 'charge' ? -amount_minor : 0;
  }
  const { extra_charge_minor } = await db
    .selectFrom('discrepancy_histories')
    .select('extra_charge_minor')
    .where('sale_id', '=', sale_id)
    .executeTakeFirstOrThrow();
  return Math.min(amount_minor, extra_charge_minor);
}

async function applyResolution(
  transaction: WalletTransaction,
  discrepancyId: string,
  actorUserId: string,
  { resolution, note }: ResolveDiscrepancyBody,
): Promise<void> {
  const { db, now } = transaction;
  const discrepancy = await getDiscrepancy(db, discrepancyId);
  await assertCanResolve(db, discrepancy, resolution);

  const { business_id, reference, amount_minor } = discrepancy;
  const adjustmentMinor = await calculateAdjustment(
    db,
    discrepancy,
    resolution,
  );
  if (adjustmentMinor !== 0) {
    // The product was delivered, so a charge may exceed the balance and the credit limit.
    await postAdjustment(transaction, {
      id: discrepancyId,
      business_id,
      amount_minor: adjustmentMinor,
      reason: 'discrepancy',
      note: note ? `${reference}: ${note}` : reference,
      created_by: actorUserId,
    });
  }
  if (resolution === 'refund' && amount_minor > adjustmentMinor) {
    await refundSale(transaction, {
      ...discrepancy,
      amount_minor: amount_minor - adjustmentMinor,
    });
  }
  await db
    .updateTable('discrepancies')
    .set({ resolution, note, resolved_by: actorUserId, resolved_at: now })
    .where('id', '=', discrepancyId)
    .execute();
  await recordAuditEntry(transaction, {
    actorUserId,
    action: 'discrepancy_resolved',
    businessId: business_id,
    subjectId: discrepancyId,
    details: { reference, resolution, amount_minor },
  });
}

export function resolveDiscrepancy(
  context: ServerContext,
  user: AdminUser,
  discrepancyId: string,
  body: ResolveDiscrepancyBody,
): Promise<Discrepancy> {
  const { db } = context;
  const request: ClientRequest = {
    user,
    clientRequestId: body.client_request_id,
    operation: 'discrepancy_resolution',
  };
  const replayCheck = {
    loadResult: (recordId: string) => getDiscrepancy(db, recordId),
    matchesRequest: (original: Discrepancy) =>
      original.id === discrepancyId &&
      original.resolution === body.resolution &&
      original.note === body.note,
  };
  return executeOnce(db, request, replayCheck, async () => {
    const businessIds = await listAffectedBusinessIds(db, discrepancyId);
    await verifyTransactionPin(context, user.id, body.pin);
    return runWalletTransaction(context, businessIds, async transaction => {
      await claimClientRequest(transaction.db, request, discrepancyId);
      await applyResolution(transaction, discrepancyId, user.id, body);
      return getDiscrepancy(transaction.db, discrepancyId);
    });
  });
}
