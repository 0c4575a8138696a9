import { sql } from 'kysely';
import type { Database } from '../../server/src/database/connection';

/** Every row of every table as text, with binary columns decoded so that a search covers them. */
export async function dumpDatabase(db: Database): Promise<string> {
  const lines: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql<object>`TABLE ${sql.table(name)}`.execute(db);
    for (const row of rows) {
      const values = Object.values(row).map(value =>
        Buffer.isBuffer(value) ? value.toString() : value,
      );
      lines.push(`${name}: ${JSON.stringify(values)}`);
    }
  }
  return lines.join('\n');
}
