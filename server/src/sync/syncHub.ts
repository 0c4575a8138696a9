import { SYNC_HEARTBEAT_INTERVAL_MS } from '@ramal/core';
import { SECOND_MS } from '../clock';
import type { ServerContext } from '../context';
import type { Job } from '../jobs/scheduler';
import { createBatchQueue } from './batchQueue';
import { startChangeListener, type ChangeListener } from './changeListener';
import { createChangePoller } from './changePoller';
import type { ChangeTopic } from './changePublisher';
import { createChildDelivery } from './childDelivery';
import {
  closeUnauthorizedSockets,
  deliverBusinessChanges,
  deliverCatalogChanges,
  deliverHeartbeats,
  deliverUnreadCounts,
} from './deliveries';
import { MAX_CONNECTIONS_PER_SESSION } from './limits';
import { closeSocket, type Subscriber } from './subscriber';
import { createSubscriberIndex, type SubscriberIndex } from './subscriberIndex';

const POLL_INTERVAL_MS = 3 * SECOND_MS;
const SUBSCRIBERS_PER_BATCH = 250;
/** Under load, a pause makes batches larger and queries fewer. */
const BATCH_PAUSE_MS = 10;
const CHILD_BATCH_PAUSE_MS = 150;

/** Delivers committed changes to this server's connections. */
export interface SyncHub {
  /** The subscriber is removed when its socket closes. */
  addSubscriber(subscriber: Subscriber): void;
  pollChanges(): Promise<void>;
  sendHeartbeats(): Promise<void>;
  close(): Promise<void>;
}

function createQueues(context: ServerContext, distributors: SubscriberIndex) {
  const createSubscriberQueue = (deliver: typeof deliverBusinessChanges) =>
    createBatchQueue<Subscriber>(context, {
      processBatch: subscribers => deliver(context, subscribers),
      maxBatchSize: SUBSCRIBERS_PER_BATCH,
      pauseMs: BATCH_PAUSE_MS,
    });
  const unreadCounts = createSubscriberQueue(deliverUnreadCounts);

  return {
    unreadCounts,
    business: createSubscriberQueue(deliverBusinessChanges),
    sessionChecks: createSubscriberQueue(closeUnauthorizedSockets),
    heartbeats: createSubscriberQueue(deliverHeartbeats),
    catalog: createBatchQueue<Subscriber>(context, {
      async processBatch(subscribers) {
        unreadCounts.enqueue(await deliverCatalogChanges(context, subscribers));
      },
    }),
    children: createBatchQueue(context, {
      processBatch: createChildDelivery(context.db, distributors),
      pauseMs: CHILD_BATCH_PAUSE_MS,
    }),
  };
}

export function createSyncHub(context: ServerContext): SyncHub {
  const subscribers = new Set<Subscriber>();
  const byBusiness = createSubscriberIndex(({ user }) => user.business_id);
  const byUser = createSubscriberIndex(({ user }) => user.id);
  const distributors = createSubscriberIndex(({ user, includesChildren }) =>
    includesChildren ? user.business_id : null,
  );
  const indexes = [byBusiness, byUser, distributors];
  const queues = createQueues(context, distributors);
  const pollDatabase = createChangePoller(context, {
    onChange: handleChange,
    onDayChange: () => queues.business.enqueue(subscribers),
  });
  let listener: ChangeListener | undefined;

  function handleChange(topic: ChangeTopic): void {
    const [kind, id = ''] = topic.split(':');
    if (kind === 'catalog') {
      queues.catalog.enqueue(subscribers);
    } else if (kind === 'user') {
      queues.sessionChecks.enqueue(byUser.listSubscribers(id));
    } else if (kind === 'business') {
      queues.business.enqueue(byBusiness.listSubscribers(id));
      queues.children.enqueue([id]);
    }
  }

  /** Delivers whatever committed while changes were not being received for `targets`. */
  function enqueueCatchUp(targets: Iterable<Subscriber>): void {
    queues.sessionChecks.enqueue(targets);
    queues.business.enqueue(targets);
    queues.catalog.enqueue(targets);
  }

  function closeExcessConnections({ user }: Subscriber): void {
    byUser
      .listSubscribers(user.id)
      .filter(other => other.user.session_id === user.session_id)
      .slice(0, -MAX_CONNECTIONS_PER_SESSION)
      .forEach(({ socket }) => closeSocket(socket, 'replaced'));
  }

  return {
    addSubscriber(subscriber) {
      subscribers.add(subscriber);
      indexes.forEach(index => index.add(subscriber));
      subscriber.socket.once('close', () => {
        subscribers.delete(subscriber);
        indexes.forEach(index => index.remove(subscriber));
      });
      closeExcessConnections(subscriber);
      enqueueCatchUp([subscriber]);
      listener ??= startChangeListener(context, {
        onChange: handleChange,
        onListening: () => enqueueCatchUp(subscribers),
      });
    },
    async pollChanges() {
      if (subscribers.size > 0) {
        await pollDatabase();
      }
    },
    async sendHeartbeats() {
      queues.heartbeats.enqueue(subscribers);
    },
    async close() {
      Object.values(queues).forEach(queue => queue.close());
      await listener?.close();
    },
  };
}

export function getSyncHubJobs(hub: SyncHub): Job[] {
  return [
    { run: hub.pollChanges, intervalMs: POLL_INTERVAL_MS },
    { run: hub.sendHeartbeats, intervalMs: SYNC_HEARTBEAT_INTERVAL_MS },
  ];
}
