import { sql } from 'kysely';
import { vi } from 'vitest';
import type { Database } from '../../server/src/database/connection';

/** Resolves once `expectedCount` connections to the test database are blocked on a lock. */
export async function waitForLockWaiters(db: Database, expectedCount: number) {
  await vi.waitUntil(
    async () => {
      const { rows } = await sql`
        SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'`.execute(
        db,
      );
      return rows.length >= expectedCount;
    },
    { timeout: 10_000, interval: 10 },
  );
}
