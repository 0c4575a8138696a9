import websocket, { type WebSocket } from '@fastify/websocket';
import {
  ApiError,
  SYNC_SOCKET_PATH,
  syncSubscriptionSchema,
  type SyncSubscription,
} from '@ramal/core';
import type { FastifyInstance, preHandlerHookHandler } from 'fastify';
import { authenticateToken } from '../accounts/sessions';
import { SECOND_MS } from '../clock';
import type { ServerContext } from '../context';
import { CHILDREN_SNAPSHOT_MESSAGE } from './childDelivery';
import {
  MAX_BUFFERED_BYTES,
  MAX_CONNECTIONS,
  MAX_MESSAGE_BYTES,
} from './limits';
import {
  closeSocket,
  HEARTBEAT_MESSAGE,
  sendMessage,
  type Subscriber,
} from './subscriber';
import type { SyncHub } from './syncHub';

const SUBSCRIPTION_TIMEOUT_MS = 15 * SECOND_MS;

function parseSubscription(text: string): SyncSubscription | null {
  try {
    return syncSubscriptionSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

async function subscribeSocket(
  context: ServerContext,
  hub: SyncHub,
  socket: WebSocket,
  { token, cursor, include_children }: SyncSubscription,
): Promise<void> {
  const user = await authenticateToken(context, token, { isSync: true });
  if (socket.readyState !== socket.OPEN) {
    return;
  }
  const subscriber: Subscriber = {
    socket,
    user,
    cursor,
    includesChildren: include_children && user.role === 'distributor',
    isAwaitingPong: false,
  };
  socket.on('pong', () => {
    subscriber.isAwaitingPong = false;
  });
  hub.addSubscriber(subscriber);
  // Acknowledges the subscription. No cursor covers children, so a distributor reloads them.
  sendMessage(
    subscriber,
    subscriber.includesChildren ? CHILDREN_SNAPSHOT_MESSAGE : HEARTBEAT_MESSAGE,
  );
}

function handleConnection(
  context: ServerContext,
  hub: SyncHub,
  socket: WebSocket,
): void {
  // The plugin's error listener would retain the HTTP request for the life of the connection.
  socket.removeAllListeners('error').on('error', () => socket.terminate());
  const timer = setTimeout(() => socket.terminate(), SUBSCRIPTION_TIMEOUT_MS);
  socket.once('close', () => clearTimeout(timer));
  // Each ping gets an automatic pong, which also fills the send buffer.
  socket.on('ping', () => {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
    }
  });

  socket.once('message', async data => {
    clearTimeout(timer);
    socket.once('message', () => closeSocket(socket, 'invalid_request'));
    const subscription = parseSubscription(data.toString());
    if (!subscription) {
      closeSocket(socket, 'invalid_request');
      return;
    }
    try {
      await context.backgroundTasks.track(
        subscribeSocket(context, hub, socket, subscription),
      );
    } catch (error) {
      if (error instanceof ApiError) {
        closeSocket(socket, 'unauthorized');
      } else {
        context.logger.error({ err: error }, 'Sync subscription failed');
        closeSocket(socket, 'internal_error');
      }
    }
  });
}

/** The TCP socket would otherwise retain the unused HTTP response, several KB per connection. */
const detachResponse: preHandlerHookHandler = (request, reply, done) => {
  if (request.ws) {
    reply.raw.detachSocket(request.socket);
  }
  done();
};

/** Serves the sync socket. Its first message carries the token, which keeps it out of URLs and logs. */
export async function registerSyncSocket(
  app: FastifyInstance,
  context: ServerContext,
  hub: SyncHub,
): Promise<void> {
  await app.register(websocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    // A socket error is a client's protocol violation, so it is not logged.
    errorHandler: (_error, socket) => socket.terminate(),
    // A closing handshake would make shutdown wait for unreachable phones.
    async preClose() {
      app.websocketServer.close();
      app.websocketServer.clients.forEach(socket => socket.terminate());
      await hub.close();
    },
  });

  app.get(
    SYNC_SOCKET_PATH,
    { websocket: true, preHandler: detachResponse },
    socket => {
      if (app.websocketServer.clients.size > MAX_CONNECTIONS) {
        closeSocket(socket, 'overloaded');
      } else {
        handleConnection(context, hub, socket);
      }
    },
  );
}
