import type { Pool, QueryResultRow } from 'pg';

interface PreparedStatement<Row> {
  listRows(pool: Pool, values: unknown[]): Promise<Row[]>;
  findRow(pool: Pool, values: unknown[]): Promise<Row | undefined>;
  /** For a statement that always returns a row. */
  getRow(pool: Pool, values: unknown[]): Promise<Row>;
}

/** A statement that each connection plans once. Kysely cannot name statements, so hot paths use this. */
export function prepareStatement<Row extends QueryResultRow>(
  name: string,
  text: string,
): PreparedStatement<Row> {
  async function listRows(pool: Pool, values: unknown[]) {
    const { rows } = await pool.query<Row>({ name, text, values });
    return rows;
  }

  async function findRow(pool: Pool, values: unknown[]) {
    const [row] = await listRows(pool, values);
    return row;
  }

  async function getRow(pool: Pool, values: unknown[]) {
    const row = await findRow(pool, values);
    if (!row) {
      throw new Error(`Statement ${name} returned no row`);
    }
    return row;
  }

  return { listRows, findRow, getRow };
}
