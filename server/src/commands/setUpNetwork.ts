import { MAX_CURRENCY_DECIMALS } from '@ramal/core';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Database } from '../database/connection';
import { migrateDatabase } from '../database/migrate';
import {
  findNetworkSettings,
  insertNetworkSettings,
} from '../network/networkSettings';
import { parseOptions, runWithDatabase, type Command } from './command';

/** Abbreviations and offsets are refused, because PostgreSQL and Intl read them differently. */
function isRegionTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone }).format();
    return timeZone.includes('/');
  } catch {
    return false;
  }
}

const optionsSchema = z.object({
  currency: z
    .string()
    .toUpperCase()
    .refine(
      code => Intl.supportedValuesOf('currency').includes(code),
      'must be an ISO 4217 code such as COP',
    ),
  decimals: z
    .string()
    .regex(
      new RegExp(`^[0-${MAX_CURRENCY_DECIMALS}]$`),
      `must be from 0 to ${MAX_CURRENCY_DECIMALS}`,
    )
    .transform(Number),
  'time-zone': z
    .string()
    .refine(isRegionTimeZone, 'must be an IANA name such as America/Bogota'),
  'calling-code': z
    .string()
    .regex(/^\+?[1-9]\d{0,2}$/, 'must be a country calling code such as +57')
    .transform(code => code.replace('+', '')),
});

/** Returns PostgreSQL's spelling of the name. */
async function getDatabaseTimeZone(db: Database, name: string) {
  const { rows } = await sql<{ name: string }>`
    SELECT name FROM pg_timezone_names WHERE lower(name) = lower(${name})`.execute(
    db,
  );
  if (!rows[0]) {
    throw new Error(`PostgreSQL has no time zone named ${name}`);
  }
  return rows[0].name;
}

export const setUpNetwork: Command = async (dependencies, args) => {
  const options = parseOptions(args, optionsSchema);
  return runWithDatabase(dependencies, async db => {
    await migrateDatabase(db);
    const existingNetwork = await findNetworkSettings(db);
    if (existingNetwork) {
      throw new Error(
        `The network is already set up, and its settings cannot change: ${JSON.stringify(existingNetwork)}`,
      );
    }
    await insertNetworkSettings(db, {
      currency: options.currency,
      currency_decimals: options.decimals,
      time_zone: await getDatabaseTimeZone(db, options['time-zone']),
      calling_code: options['calling-code'],
    });
    return 'The network is set up. Next, invite its first admin.';
  });
};
