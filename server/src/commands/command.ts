import { parseArgs } from 'node:util';
import type { z } from 'zod';
import {
  closeContext,
  openContext,
  type ServerContext,
  type ServerDependencies,
} from '../context';
import { connectDatabase, type Database } from '../database/connection';

/** Resolves with the text to print, or rejects with the reason for a non-zero exit. */
export type Command = (
  dependencies: ServerDependencies,
  args: string[],
) => Promise<string>;

/** Reads `--name value` pairs, and throws one error that names every invalid option. */
export function parseOptions<Schema extends z.ZodObject>(
  args: string[],
  schema: Schema,
): z.output<Schema> {
  const options = Object.fromEntries(
    Object.keys(schema.shape).map(name => [name, { type: 'string' as const }]),
  );
  const { values } = parseArgs({ args, options });
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `--${name}: ${name in values ? message : 'is required'}`;
  });
  throw new Error(['Invalid options:', ...problems].join('\n  - '));
}

/** For commands that run before the network is set up. */
export async function runWithDatabase(
  { settings, logger }: ServerDependencies,
  callback: (db: Database) => Promise<string>,
): Promise<string> {
  const { db } = connectDatabase(settings.database, logger);
  return callback(db).finally(() => db.destroy());
}

export async function runWithContext(
  dependencies: ServerDependencies,
  callback: (context: ServerContext) => Promise<string>,
): Promise<string> {
  const context = await openContext(dependencies);
  return callback(context).finally(() => closeContext(context));
}
