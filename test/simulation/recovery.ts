/** The phase after the faults, in which the servers must finish all outstanding work. */
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { DAY_MS, MINUTE_MS } from '../../server/src/clock';
import type { Simulation } from './simulation';

const POLL_INTERVAL_MS = 300;
const TIMEOUT_MS = MINUTE_MS;

/** Returns at the timeout too; the checks then report what is left. */
async function advanceClockUntilEmpty(
  { cluster, context }: Simulation,
  stepMs: number,
  query: ReturnType<typeof sql>,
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

export async function waitForRecovery(simulation: Simulation): Promise<void> {
  const { provider, heldOrders } = simulation;
  provider.setModeChooser(null);
  provider.setStatusOutage(false);

  await advanceClockUntilEmpty(
    simulation,
    5 * MINUTE_MS,
    sql`SELECT FROM sales WHERE settled_at IS NULL AND reference <> ALL(${[...heldOrders]})`,
  );
  // The provider never settles the orders that it still holds, so they take the 24-hour refund.
  await advanceClockUntilEmpty(
    simulation,
    DAY_MS,
    sql`SELECT FROM sales WHERE settled_at IS NULL UNION ALL SELECT FROM commission_accruals`,
  );
}
