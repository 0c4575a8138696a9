import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { MINUTE_MS, SECOND_MS } from '../clock';
import type { Tables } from './tables';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

function parseSafeNumber(text: string): number {
  const value = Number(text);
  if (Math.abs(value) > Number.MAX_SAFE_INTEGER) {
    throw new RangeError(`Database value ${text} is not a safe integer`);
  }
  return value;
}

/** Parses values into their API form, so that a row needs no conversion to be a response. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
  const parseDate: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(INT8, parseSafeNumber);
  parsers.setTypeParser(NUMERIC, parseSafeNumber);
  parsers.setTypeParser(DATE, text => text);
  parsers.setTypeParser(TIMESTAMPTZ, text => parseDate(text).toISOString());
  return parsers;
}

export function connectDatabase(
  config: pg.PoolConfig,
  logger: Logger,
): { db: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    ...config,
    types: createTypeParsers(),
    // A new connection plans every statement again, which would slow the first sales after a pause.
    idleTimeoutMillis: 10 * MINUTE_MS,
    // Releases the wallet locks of a server that became unreachable in mid-transaction.
    idle_in_transaction_session_timeout: 30 * SECOND_MS,
    // Fails a query whose database is unreachable, which would otherwise block its wallet's queue forever.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10 * SECOND_MS,
  });
  // An 'error' event without a listener ends the process. The pool emits one for an
  // idle connection that drops; a checked-out connection emits its own.
  const logConnectionError = (error: Error) =>
    logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return { pool, db: new Kysely({ dialect: new PostgresDialect({ pool }) }) };
}
