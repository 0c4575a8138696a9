import type { SyncCursor } from '@ramal/core';
import type { QueryClient } from '@tanstack/react-query';

/** The cursor is a persisted query, so it is stored in the same commit as the data it covers. */
export const SYNC_CURSOR_QUERY_KEY = ['syncCursor'] as const;

export function getSyncCursor(queryClient: QueryClient): SyncCursor {
  return queryClient.getQueryData<SyncCursor>(SYNC_CURSOR_QUERY_KEY) ?? {};
}

function selectLater<Position extends number | string>(
  a: Position | undefined,
  b: Position | undefined,
): Position | undefined {
  return a === undefined || (b !== undefined && b > a) ? b : a;
}

/** Never moves back: a poll's response can arrive after a newer batch from the socket. */
export function advanceSyncCursor(
  queryClient: QueryClient,
  cursor: SyncCursor,
): void {
  const current = getSyncCursor(queryClient);
  queryClient.setQueryData<SyncCursor>(SYNC_CURSOR_QUERY_KEY, {
    sequence: selectLater(current.sequence, cursor.sequence),
    catalog_version: selectLater(
      current.catalog_version,
      cursor.catalog_version,
    ),
    day: selectLater(current.day, cursor.day),
  });
}
