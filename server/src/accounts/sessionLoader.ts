import DataLoader from 'dataloader';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Pool } from 'pg';
import { MINUTE_MS, type Clock } from '../clock';
import { prepareStatement } from '../database/preparedStatement';
import type { SessionUser } from './sessions';

/** A session's expiry is extended at most this often, so that most requests write nothing. */
const RENEWAL_INTERVAL_MS = 5 * MINUTE_MS;

type ActiveSession = SessionUser & { is_renewal_due: boolean };

/** By token hash. */
export type SessionLoader = DataLoader<Buffer, ActiveSession | undefined>;

// The inner SELECT hides the array's length, for which PostgreSQL would plan each call anew.
const sessionStatement = prepareStatement<
  ActiveSession & { token_index: number }
>(
  'find_sessions',
  `SELECT session.*, ordinality - 1 AS token_index
   FROM unnest((SELECT $1::bytea[])) WITH ORDINALITY AS token (hash), LATERAL (
     SELECT u.id, u.role, u.business_id, u.locale, u.pin_locked_until,
       s.id AS session_id, s.last_used_at < $3 AS is_renewal_due
     FROM sessions s JOIN users u ON u.id = s.user_id
     WHERE s.token_hash = token.hash AND s.expires_at > $2 AND u.status = 'active'
     LIMIT 1
   ) AS session`,
);

/** Reads the sessions of one event loop turn's requests in one query. It caches nothing. */
export function createSessionLoader(pool: Pool, clock: Clock): SessionLoader {
  async function loadSessions(tokenHashes: readonly Buffer[]) {
    const now = clock.now();
    const rows = await sessionStatement.listRows(pool, [
      tokenHashes,
      now,
      subMilliseconds(now, RENEWAL_INTERVAL_MS),
    ]);
    const rowsByIndex = new Map(rows.map(row => [row.token_index, row]));
    return tokenHashes.map((_tokenHash, index) => rowsByIndex.get(index));
  }

  return new DataLoader(loadSessions, {
    cache: false,
    batchScheduleFn: setImmediate,
  });
}
