import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql, type Migration } from 'kysely';
import { describeError } from '../describeError';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './connection';

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  for (const fileName of fileNames.filter(name => name.endsWith('.sql'))) {
    migrations[fileName] = {
      async up(db) {
        const file = new URL(fileName, MIGRATIONS_DIRECTORY);
        await sql.raw(await readFile(file, 'utf8')).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations and returns their names. Safe to run from several servers at once. */
export async function migrateDatabase(db: Database): Promise<string[]> {
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error, results = [] } = await migrator.migrateToLatest();
  if (error) {
    throw new Error(
      `Cannot migrate the database at DATABASE_URL: ${describeError(error)}`,
      { cause: error },
    );
  }
  return results.map(result => result.migrationName);
}
