/** Keyset pagination. A cursor is the last row's sort key, as base64url JSON. */
import { ApiError, type Page } from '@ramal/core';
import type { z } from 'zod';

export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) {
    return undefined;
  }
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    return keySchema.parse(JSON.parse(json));
  } catch {
    throw new ApiError('invalid_request', 'cursor is not from this list', {
      field: 'cursor',
    });
  }
}

/** `rows` is queried with `limit + 1`; the extra row only shows that a next page exists. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || lastItem === undefined) {
    return { items, next_cursor: null };
  }
  const json = JSON.stringify(getSortKey(lastItem));
  return { items, next_cursor: Buffer.from(json).toString('base64url') };
}
