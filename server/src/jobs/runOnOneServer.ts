import { addMilliseconds } from 'date-fns/addMilliseconds';
import { MINUTE_MS } from '../clock';
import type { ServerContext } from '../context';

/** How long a claimed run is hidden from other servers, should this one crash. */
const CLAIM_DURATION_MS = 15 * MINUTE_MS;

/** Runs `callback` unless any server is running it or finished it within `intervalMs`. */
export async function runOnOneServer(
  { db, clock }: ServerContext,
  { name, intervalMs }: { name: string; intervalMs: number },
  callback: () => Promise<void>,
): Promise<void> {
  const now = clock.now();
  const claimColumns = { next_run_at: addMilliseconds(now, CLAIM_DURATION_MS) };
  const claim = await db
    .insertInto('job_schedules')
    .values({ name, ...claimColumns })
    .onConflict(conflict =>
      conflict
        .column('name')
        .doUpdateSet(claimColumns)
        .where('job_schedules.next_run_at', '<=', now.toISOString()),
    )
    .returning('name')
    .executeTakeFirst();
  if (!claim) {
    return;
  }
  try {
    await callback();
  } finally {
    await db
      .updateTable('job_schedules')
      .set({ next_run_at: addMilliseconds(clock.now(), intervalMs) })
      .where('name', '=', name)
      .execute();
  }
}
