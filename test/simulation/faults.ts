import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { ModeChooser, ProviderMode } from '../../dev/provider';
import type { Random } from '../../dev/random';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../server/src/clock';
import type { Action, Simulation } from './simulation';
import { pickWeightedItem, type WeightedItems } from './weights';

const MAX_KILL_DELAY_MS = 20;

const ORDER_MODES: WeightedItems<ProviderMode> = [
  [50, 'succeed'],
  [8, 'partial'],
  [3, 'fail'],
  [2, 'invalid_number'],
  [2, 'out_of_stock'],
  [1, 'account_empty'],
  [6, 'pending'],
  [3, 'stall'],
  [4, 'lost_reply'],
  [3, 'garbage'],
  [3, 'server_error'],
  [3, 'connection_reset'],
];

export function createModeChooser(
  { context, heldOrders }: Simulation,
  random: Random,
): ModeChooser {
  return order => {
    const mode = pickWeightedItem(random, ORDER_MODES);
    const isExpired = new Date(order.expires_at) <= context.clock.now();
    if ((mode === 'pending' || mode === 'stall') && !isExpired) {
      heldOrders.add(order.reference);
    }
    return { mode, delayMs: random.pickItem([0, 0, 5, 30]) };
  };
}

/** Picks among all held orders, so some settle at once and others after their 24-hour refund. */
const settleHeldOrder: Action = ({ provider, heldOrders }, random) => {
  if (heldOrders.size > 0) {
    const reference = random.pickItem([...heldOrders]);
    heldOrders.delete(reference);
    provider.settleOrder(
      reference,
      random.pickItem(['succeed', 'partial', 'fail']),
    );
  }
};

const cutDatabaseConnections: Action = ({ cluster, context, report }, random) =>
  cluster.callServer(random, async ({ applicationName }) => {
    const { rows } = await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND application_name = ${applicationName}`.execute(
      context.db,
    );
    report.incrementCount('database connections cut', rows.length);
  });

function createClockJump(maxMs: number): Action {
  return ({ cluster }, random) =>
    cluster.advanceClock(random.nextInteger(1, maxMs));
}

/** Each fault with its probability per operation. */
const FAULTS: [number, Action][] = [
  [0.055, settleHeldOrder],
  [0.005, cutDatabaseConnections],
  [0.001, ({ provider }) => provider.setStatusOutage(true)],
  [0.01, ({ provider }) => provider.setStatusOutage(false)],
  [0.05, createClockJump(10 * SECOND_MS)],
  [0.005, createClockJump(12 * MINUTE_MS)],
  [0.001, createClockJump(12 * HOUR_MS)],
  [0.0003, createClockJump(2 * DAY_MS)],
];

export async function injectFaults(
  simulation: Simulation,
  random: Random,
): Promise<void> {
  const dueFaults = FAULTS.filter(([probability]) =>
    random.nextBoolean(probability),
  );
  for (const [, injectFault] of dueFaults) {
    await injectFault(simulation, random);
  }
}

/** The delay detaches the kill from the end of the previous request. */
export const killServer: Action = async ({ cluster, report }, random) => {
  await sleep(random.nextInteger(0, MAX_KILL_DELAY_MS));
  await cluster.killServer(random);
  report.incrementCount('kills');
};
