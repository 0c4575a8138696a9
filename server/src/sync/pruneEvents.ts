import { subMilliseconds } from 'date-fns/subMilliseconds';
import { sql } from 'kysely';
import { DAY_MS } from '../clock';
import type { ServerContext } from '../context';

export const EVENT_RETENTION_MS = 7 * DAY_MS;
const BUSINESSES_PER_STATEMENT = 100;

/**
 * Deletes the expired prefix of each business's stream. Both lookups are primary key
 * ranges, so a run reads only the expired events and one retained event per business.
 */
export async function pruneEvents({ db, clock }: ServerContext): Promise<void> {
  const cutoff = subMilliseconds(clock.now(), EVENT_RETENTION_MS);
  const wallets = await db
    .selectFrom('wallets')
    .select('business_id')
    .execute();

  while (wallets.length > 0) {
    const businessIds = wallets
      .splice(0, BUSINESSES_PER_STATEMENT)
      .map(wallet => wallet.business_id);
    await sql`
      DELETE FROM events WHERE ctid = ANY(ARRAY(
        SELECT expired.ctid FROM wallets w, LATERAL (
          SELECT ctid FROM events
          WHERE business_id = w.business_id AND sequence < coalesce(
            (SELECT sequence FROM events
             WHERE business_id = w.business_id AND created_at >= ${cutoff}
             ORDER BY sequence LIMIT 1),
            w.event_sequence + 1)
          FOR UPDATE SKIP LOCKED
        ) expired
        WHERE w.business_id = ANY(${businessIds})))`.execute(db);
  }
}
