import type { ColumnType } from 'kysely';

/** Read as an ISO 8601 string. */
export type Timestamp = ColumnType<string, Date | string, Date | string>;

/** A column that only the database's own functions write. */
export type ReadOnly<Value> = ColumnType<Value, never, never>;

/** A table that only the database's own functions write. */
export type ReadOnlyTable<Row> = {
  [Column in keyof Row]: ReadOnly<Row[Column]>;
};
