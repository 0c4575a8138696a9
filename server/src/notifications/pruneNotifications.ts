import { subMilliseconds } from 'date-fns/subMilliseconds';
import { DAY_MS } from '../clock';
import type { ServerContext } from '../context';

const RETENTION_MS = 90 * DAY_MS;
const BATCH_SIZE = 1000;

export async function pruneNotifications({
  db,
  clock,
}: ServerContext): Promise<void> {
  const expiredIds = db
    .selectFrom('notifications')
    .select('id')
    .where(
      'created_at',
      '<',
      subMilliseconds(clock.now(), RETENTION_MS).toISOString(),
    )
    .orderBy('created_at')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked();
  let deletedCount: number;
  do {
    const result = await db
      .deleteFrom('notifications')
      .where('id', 'in', expiredIds)
      .executeTakeFirstOrThrow();
    deletedCount = Number(result.numDeletedRows);
  } while (deletedCount >= BATCH_SIZE);
}
