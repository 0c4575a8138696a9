/** Creates and drops databases on the developer's PostgreSQL server. */
import { existsSync } from 'node:fs';
import pg from 'pg';
import { createPoolConfig } from '../server/src/settings';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/ramal_dev';
const ENVIRONMENT_FILE = new URL('../.env', import.meta.url);

/** DATABASE_URL from the environment, then from .env, then the default. */
export function getDevDatabaseUrl(): string {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** The address of another database on the same server. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

export async function runQuery(
  databaseUrl: string,
  text: string,
): Promise<pg.QueryResult> {
  const client = new pg.Client(createPoolConfig(databaseUrl, 1));
  await client.connect();
  try {
    return await client.query(text);
  } finally {
    await client.end();
  }
}

/** Returns the new database's address. */
export async function createDatabase(databaseName: string): Promise<string> {
  await runQuery(
    getDatabaseUrl('postgres'),
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
  );
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runQuery(
    getDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
