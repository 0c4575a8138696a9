/** The phase after the faults, in which all outstanding work must finish. */
import { setTimeout as sleep } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import type { Random } from '../../dev/random';
import { DAY_MS, MINUTE_MS } from '../../server/src/clock';
import {
  checkSaleStatus,
  resolveDiscrepancy,
} from './operations/reconciliation';
import type { Simulation } from './simulation';

const POLL_INTERVAL_MS = 300;
const TIMEOUT_MS = MINUTE_MS;

/** Returns at the timeout too; the checks then report what is left. */
async function advanceClockUntilEmpty(
  { cluster, context }: Simulation,
  stepMs: number,
  query: RawBuilder<unknown>,
): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (
    (await query.execute(context.db)).rows.length > 0 &&
    performance.now() < deadlineMs
  ) {
    cluster.advanceClock(stepMs);
    await sleep(POLL_INTERVAL_MS);
  }
}

/** The admin checks each sale that the provider's log contradicts, then resolves every discrepancy. */
async function reconcileSales(
  simulation: Simulation,
  random: Random,
): Promise<void> {
  const { context, provider, reversedOrders } = simulation;
  const deliveredOrders = new Set(
    provider.deliveries
      .map(delivery => delivery.reference)
      .filter(reference => !reversedOrders.has(reference)),
  );
  const sales = await context.db
    .selectFrom('sales')
    .select(['id', 'reference', 'status'])
    .execute();
  for (const { id, reference, status } of sales) {
    if (deliveredOrders.has(reference) !== (status === 'succeeded')) {
      await checkSaleStatus(simulation, random, id);
    }
  }

  const openDiscrepancies = await context.db
    .selectFrom('discrepancies')
    .select('id')
    .where('resolved_at', 'is', null)
    .execute();
  for (let index = 0; index < openDiscrepancies.length; index++) {
    await resolveDiscrepancy(simulation, random);
  }
}

export async function runRecovery(
  simulation: Simulation,
  random: Random,
): Promise<void> {
  const { provider, heldOrders } = simulation;
  provider.setModeChooser(null);
  provider.setStatusOutage(false);

  const unsettledSales = sql`SELECT id FROM sales WHERE settled_at IS NULL`;
  await advanceClockUntilEmpty(
    simulation,
    5 * MINUTE_MS,
    sql`${unsettledSales} AND reference <> ALL(${[...heldOrders]})`,
  );
  // The provider never settles the orders that it still holds, so they take the 24-hour refund.
  await advanceClockUntilEmpty(simulation, DAY_MS, unsettledSales);
  await reconcileSales(simulation, random);
  await advanceClockUntilEmpty(
    simulation,
    DAY_MS,
    sql`SELECT day FROM commission_accruals`,
  );
}
