/** Asks the provider about unsettled sales, including those that a crash left behind. */
import type { Sale } from '@ramal/core';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { SECOND_MS } from '../clock';
import type { ServerContext } from '../context';
import { applyOutcome } from './applyOutcome';
import { SALE_COLUMNS, toSale, type UnsettledSale } from './saleRows';

const BATCH_SIZE = 200;
/** How long a claimed sale is hidden from other servers. A repeated check is harmless. */
const CLAIM_DURATION_MS = 30 * SECOND_MS;

async function claimDueSales({
  db,
  clock,
}: ServerContext): Promise<UnsettledSale[]> {
  const now = clock.now();
  const rows = await db
    .with('due', query =>
      query
        .selectFrom('sales')
        .select('id as sale_id')
        .where('settled_at', 'is', null)
        .where('next_check_at', '<=', now.toISOString())
        .orderBy('next_check_at')
        .limit(BATCH_SIZE)
        .forNoKeyUpdate()
        .skipLocked(),
    )
    .updateTable('sales')
    .from('due')
    .set({ next_check_at: addMilliseconds(now, CLAIM_DURATION_MS) })
    .whereRef('sales.id', '=', 'due.sale_id')
    .returning([...SALE_COLUMNS, 'commission_bps'])
    .execute();
  return rows.map(row => ({
    ...toSale(row),
    commission_bps: row.commission_bps,
  }));
}

export async function checkSaleStatus(
  context: ServerContext,
  sale: UnsettledSale,
): Promise<Sale> {
  const requestedAt = context.clock.now();
  const outcome = await context.provider.getOrderStatus(sale.reference);
  return applyOutcome(context, sale, {
    outcome,
    requestedAt,
    shouldNotify: true,
  });
}

export async function checkDueSales(context: ServerContext): Promise<void> {
  const dueSales = await claimDueSales(context);
  await Promise.all(
    dueSales.map(sale =>
      checkSaleStatus(context, sale).catch(error =>
        context.logger.error(
          { err: error, saleId: sale.id },
          'Status check failed',
        ),
      ),
    ),
  );
}
