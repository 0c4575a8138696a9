import pg from 'pg';
import { describeError } from '../server/src/describeError';
import { databaseUrlSchema } from '../server/src/settings/database';
import { createDatabase, runQuery } from './database';

const UNDEFINED_DATABASE = '3D000';

async function createDatabaseIfMissing(url: URL): Promise<void> {
  try {
    await runQuery(url.href, 'SELECT 1');
  } catch (error) {
    if (!(
      error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE
    )) {
      throw error;
    }
    await createDatabase(decodeURIComponent(url.pathname.slice(1)));
  }
}

/** Creates the database if needed, or throws one message that says what was tried and what to do. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const problem = databaseUrlSchema.safeParse(databaseUrl).error?.issues[0];
  if (problem) {
    throw new Error(`DATABASE_URL ${problem.message}.`);
  }
  const url = new URL(databaseUrl);
  try {
    await createDatabaseIfMissing(url);
  } catch (error) {
    url.password &&= '***';
    const advice =
      error instanceof pg.DatabaseError
        ? 'Set DATABASE_URL, in the environment or .env, to a login that may create databases.'
        : 'Start PostgreSQL 15 or later, or set DATABASE_URL, in the environment or .env, to its address.';
    throw new Error(
      `Cannot use PostgreSQL at ${url.href}: ${describeError(error)}\n${advice}`,
    );
  }
}
