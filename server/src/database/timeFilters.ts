/** Conditions for lists that are sorted by a timestamp and an id. */
import { addDays, getDayStart, idSchema } from '@ramal/core';
import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { decodeCursor } from './pagination';

/** The pattern excludes the year 0000, which PostgreSQL rejects. */
export const timeSortKeySchema = z.tuple([
  z.iso.datetime().regex(/^2/),
  idSchema,
]);

export function getTimeSortKey(row: { created_at: string; id: string }) {
  return [row.created_at, row.id];
}

/** Matches the rows of `table` that follow `cursor` in a newest-first list. */
export function matchOlderThanCursor(
  table: string,
  cursor: string | undefined,
): RawBuilder<boolean> {
  const sortKey = decodeCursor(cursor, timeSortKeySchema);
  return sortKey
    ? sql`(${sql.id(table, 'created_at')}, ${sql.id(table, 'id')}) < (${sql.join(sortKey)})`
    : sql`true`;
}

/** Matches the rows of `table` created on the network days `from` to `to`, both included. */
export function matchCreationDays(
  table: string,
  { from, to }: { from?: string; to?: string },
  timeZone: string,
): RawBuilder<boolean> {
  const start = from ? getDayStart(from, timeZone) : '-infinity';
  const end = to ? getDayStart(addDays(to, 1), timeZone) : 'infinity';
  const createdAt = sql.id(table, 'created_at');
  return sql`(${createdAt} >= ${start} AND ${createdAt} < ${end})`;
}
