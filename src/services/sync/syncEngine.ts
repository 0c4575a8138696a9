/** Applies the server's changes to a session, whether they come from the socket or from a request. */

import type { SyncBatch } from '@ramal/core';
import { logError } from '../../utils/logError';
import { memoizeByKey } from '../../utils/memoizeByKey';
import { getNotificationCenter } from '../notifications/notificationCenter';
import { getCatalogQuery } from '../queries/catalog';
import { getNotificationListQuery } from '../queries/notifications';
import { getSyncCursor } from '../queries/syncCursor';
import { hasEventStream, isSyncedQuery } from '../queries/syncedQueryKeys';
import { getTransactionListQuery } from '../queries/transactions';
import type { Runtime } from '../runtime';
import { getSaleTracker } from '../sales/saleTracker';
import type { Session } from '../session/session';
import { applyBatch } from './applyBatch';

export interface SyncEngine {
  receiveBatch(batch: SyncBatch): void;
  /** Requests and applies the changes after the cursor. A failed request changes nothing. */
  catchUp(): Promise<void>;
  /** Waits for the reloads and notifications of the batches received so far. */
  waitUntilIdle(): Promise<void>;
}

/** Loads what is missing or invalidated, on screen or needed offline. The next batch retries a failure. */
async function loadStaleQueries({
  queryClient,
  services,
}: Session): Promise<void> {
  if (hasEventStream(queryClient)) {
    await Promise.allSettled([
      queryClient.query(getCatalogQuery(services)),
      queryClient.infiniteQuery(getTransactionListQuery(services)),
      queryClient.infiniteQuery(getNotificationListQuery(services)),
      queryClient.refetchQueries(
        {
          type: 'active',
          stale: true,
          predicate: query => isSyncedQuery(queryClient, query.queryKey),
        },
        { cancelRefetch: false },
      ),
    ]);
  }
}

function createSyncEngine(session: Session, runtime: Runtime): SyncEngine {
  const { queryClient, services, signal } = session;
  const runningTasks = new Set<Promise<unknown>>();
  let runningCatchUp: Promise<void> | null = null;

  function startTask(task: Promise<unknown>): void {
    runningTasks.add(task);
    void task.catch(logError).finally(() => runningTasks.delete(task));
  }

  function receiveBatch(batch: SyncBatch): void {
    if (signal.aborted) {
      return;
    }
    applyBatch(queryClient, batch);
    const notifications = batch.events.flatMap(event =>
      event.type === 'notification' ? event.record : [],
    );
    const notificationCenter = getNotificationCenter(session, runtime);
    startTask(notificationCenter.announceNotifications(notifications));
    startTask(loadStaleQueries(session));
    for (const { type, record } of batch.events) {
      if (type === 'transaction_status' && record.type === 'sale') {
        startTask(getSaleTracker(session, runtime.isOnline).applySale(record));
      }
    }
  }

  async function requestChanges(): Promise<void> {
    // The HTTP client already reports an unreachable server and an expired session.
    const [result] = await Promise.allSettled([
      services.sync.getChanges({ query: getSyncCursor(queryClient) }),
    ]);
    runningCatchUp = null;
    if (result.status === 'fulfilled') {
      receiveBatch(result.value);
    }
  }

  return {
    receiveBatch,
    catchUp: () => (runningCatchUp ??= requestChanges()),
    async waitUntilIdle() {
      await Promise.allSettled(runningTasks);
    },
  };
}

export const getSyncEngine = memoizeByKey(createSyncEngine);
