import { SECOND_MS } from '../clock';
import type { ServerContext } from '../context';

const RETRY_DELAY_MS = SECOND_MS;

interface BatchQueueOptions<Item> {
  processBatch(items: Item[]): Promise<void>;
  maxBatchSize?: number;
  /** The pause after a batch, during which new items accumulate. */
  pauseMs?: number;
}

export interface BatchQueue<Item> {
  enqueue(items: Iterable<Item>): void;
  close(): void;
}

/** A deduplicating queue that processes one batch at a time and retries a failed one. */
export function createBatchQueue<Item>(
  { logger, backgroundTasks }: ServerContext,
  {
    processBatch,
    maxBatchSize = Infinity,
    pauseMs = 0,
  }: BatchQueueOptions<Item>,
): BatchQueue<Item> {
  const queuedItems = new Set<Item>();
  let timer: NodeJS.Timeout | undefined;
  let isRunning = false;
  let isClosed = false;

  function scheduleBatch(delayMs: number): void {
    if (!isClosed) {
      isRunning = true;
      timer = setTimeout(runBatch, delayMs);
    }
  }

  async function runBatch(): Promise<void> {
    const items = [...queuedItems].slice(0, maxBatchSize);
    if (items.length === 0) {
      isRunning = false;
      return;
    }
    items.forEach(item => queuedItems.delete(item));
    try {
      await backgroundTasks.track(processBatch(items));
      scheduleBatch(pauseMs);
    } catch (error) {
      logger.error({ err: error }, 'Sync delivery failed');
      items.forEach(item => queuedItems.add(item));
      scheduleBatch(RETRY_DELAY_MS);
    }
  }

  return {
    enqueue(items) {
      for (const item of items) {
        queuedItems.add(item);
      }
      if (!isRunning && queuedItems.size > 0) {
        scheduleBatch(0);
      }
    },
    close() {
      isClosed = true;
      clearTimeout(timer);
    },
  };
}
