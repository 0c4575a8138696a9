import { subMilliseconds } from 'date-fns/subMilliseconds';
import { DAY_MS } from '../clock';
import type { ServerContext } from '../context';

/** A count of failed attempts is deleted after this long without an attempt. */
const ATTEMPT_RETENTION_MS = DAY_MS;

/** Deletes the sessions, codes and counters that can no longer affect a request. */
export async function pruneExpiredCredentials({
  db,
  clock,
}: ServerContext): Promise<void> {
  const now = clock.now().toISOString();
  const attemptCutoff = subMilliseconds(
    now,
    ATTEMPT_RETENTION_MS,
  ).toISOString();
  await db.deleteFrom('sessions').where('expires_at', '<=', now).execute();
  await db
    .deleteFrom('one_time_codes')
    .where('expires_at', '<=', now)
    .execute();
  await db
    .deleteFrom('code_requests')
    .where('window_ends_at', '<=', now)
    .execute();
  await db
    .deleteFrom('sign_in_attempts')
    .where('updated_at', '<=', attemptCutoff)
    .execute();
}
