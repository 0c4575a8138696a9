import { once } from 'node:events';
import {
  SYNC_SOCKET_PATH,
  type SyncBatch,
  type SyncSubscription,
} from '@ramal/core';
import { onTestFinished, vi } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import type { ApiClient } from '../../dev/apiClient';

interface SocketTarget {
  url: string;
  certificates: { ca: string };
}

/** Opens the sync socket for the current test, without subscribing. */
export async function openSyncSocket(
  { url, certificates }: SocketTarget,
  options: ClientOptions = {},
) {
  const socket = new WebSocket(url + SYNC_SOCKET_PATH, {
    ...options,
    ca: certificates.ca,
  });
  const batches: SyncBatch[] = [];
  const closeCode = new Promise<number>(resolve => socket.on('close', resolve));
  socket.on('message', data => batches.push(JSON.parse(data.toString())));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return {
    socket,
    batches,
    closeCode,
    listEvents: () => batches.flatMap(batch => batch.events),
    waitForBatch: (isMatch: (batch: SyncBatch) => unknown) =>
      vi.waitUntil(() => batches.find(isMatch), {
        timeout: 10_000,
        interval: 10,
      }),
  };
}

/** Subscribes `user`, by default from its current cursor, and waits for the acknowledgement. */
export async function subscribeToSync(
  target: SocketTarget,
  user: { token: string; api: ApiClient },
  subscription: Partial<SyncSubscription> = {},
  options: ClientOptions = {},
) {
  const { cursor } = await user.api.sync.getChanges({ query: {} });
  const connection = await openSyncSocket(target, options);
  connection.socket.send(
    JSON.stringify({ token: user.token, cursor, ...subscription }),
  );
  await once(connection.socket, 'message');
  return connection;
}
