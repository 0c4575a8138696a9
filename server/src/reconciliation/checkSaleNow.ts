import type { StatusCheck } from '@ramal/core/admin';
import type { ServerContext } from '../context';
import { createNotFoundError } from '../network/scope';
import { applyOutcome } from '../sales/applyOutcome';
import { SALE_COLUMNS, toSale } from '../sales/saleRows';
import { selectDiscrepancies } from './discrepancyQueries';

/** Runs a status check ahead of its schedule, or on a sale that has already settled. */
export async function checkSaleNow(
  context: ServerContext,
  saleId: string,
): Promise<StatusCheck> {
  const { db, clock, provider } = context;
  const row = await db
    .selectFrom('sales')
    .select([...SALE_COLUMNS, 'commission_bps'])
    .where('id', '=', saleId)
    .executeTakeFirstOrThrow(() => createNotFoundError());

  const requestedAt = clock.now();
  const outcome = await provider.getOrderStatus(row.reference);
  const sale = await applyOutcome(
    context,
    { ...toSale(row), commission_bps: row.commission_bps },
    { outcome, requestedAt, shouldNotify: true },
  );
  const discrepancy = await selectDiscrepancies(db)
    .where('d.sale_id', '=', saleId)
    .orderBy('d.sequence_number', 'desc')
    .executeTakeFirst();
  return {
    provider_status: outcome.status,
    sale,
    discrepancy: discrepancy ?? null,
  };
}
