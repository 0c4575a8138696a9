import type { Pool } from 'pg';
import type { Logger } from 'pino';

export const CHANGE_CHANNEL = 'ramal_changes';
const COALESCE_DELAY_MS = 25;

/** What changed: the catalog, a business's event stream, or a user's sessions. */
export type ChangeTopic = 'catalog' | `business:${string}` | `user:${string}`;

export interface ChangePublisher {
  /** Call after commit. NOTIFY inside a transaction would serialize all commits. */
  publish(topic: ChangeTopic): void;
  flushTopics(): Promise<void>;
}

/** Wakes the listeners of every server. Delivery is best effort, so listeners also poll. */
export function createChangePublisher(
  pool: Pool,
  logger: Logger,
): ChangePublisher {
  const pendingTopics = new Set<ChangeTopic>();
  let timer: NodeJS.Timeout | undefined;

  async function flushTopics(): Promise<void> {
    const topics = [...pendingTopics];
    pendingTopics.clear();
    clearTimeout(timer);
    timer = undefined;
    if (topics.length === 0) {
      return;
    }
    try {
      await pool.query(
        'SELECT pg_notify($1, topic) FROM unnest($2::text[]) AS topic',
        [CHANGE_CHANNEL, topics],
      );
    } catch (error) {
      logger.warn({ err: error }, 'Change notification failed');
    }
  }

  return {
    publish(topic) {
      pendingTopics.add(topic);
      timer ??= setTimeout(flushTopics, COALESCE_DELAY_MS);
    },
    flushTopics,
  };
}
