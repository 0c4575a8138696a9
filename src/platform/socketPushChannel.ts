import {
  SYNC_CLOSE_CODES,
  SYNC_HEARTBEAT_INTERVAL_MS,
  SYNC_SOCKET_PATH,
  type SyncBatch,
} from '@ramal/core';
import { assertSecureUrl } from '../services/http/secureUrl';
import type { PushChannel, PushHandler, Unsubscribe } from './types';

const CONNECT_TIMEOUT_MS = 15_000;
const HEARTBEAT_TIMEOUT_MS = 2 * SYNC_HEARTBEAT_INTERVAL_MS;
const BASE_RECONNECT_DELAY_MS = 2_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface SocketPushChannelOptions {
  apiUrl: string;
  openSocket(url: string): WebSocket;
  getPermission: PushChannel['getPermission'];
}

/** Exponential backoff with full jitter, so that phones do not reconnect in unison. */
function getReconnectDelayMs(attemptCount: number): number {
  const maxDelayMs = BASE_RECONNECT_DELAY_MS * 2 ** attemptCount;
  return Math.random() * Math.min(maxDelayMs, MAX_RECONNECT_DELAY_MS);
}

/** Makes one connection. `onEnd` is called once, unless the returned function closes it first. */
function openConnection(
  socket: WebSocket,
  handler: PushHandler,
  onEnd: (closeCode?: number) => void,
): Unsubscribe {
  let timeout = setTimeout(endConnection, CONNECT_TIMEOUT_MS);

  function closeConnection(): void {
    clearTimeout(timeout);
    // Android ignores `close` until the socket is open.
    socket.onopen = () => socket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  }

  function endConnection(closeCode?: number): void {
    closeConnection();
    onEnd(closeCode);
  }

  socket.onopen = () => socket.send(JSON.stringify(handler.getSubscription()));
  socket.onmessage = ({ data }) => {
    clearTimeout(timeout);
    timeout = setTimeout(endConnection, HEARTBEAT_TIMEOUT_MS);
    handler.onBatch(JSON.parse(data) as SyncBatch);
  };
  // An error is always followed by a close event.
  socket.onclose = ({ code }) => endConnection(code);
  return closeConnection;
}

/** The PushChannel over the API's WebSocket. */
export function createSocketPushChannel({
  apiUrl,
  openSocket,
  getPermission,
}: SocketPushChannelOptions): PushChannel {
  const url = apiUrl.replace(/^http/i, 'ws') + SYNC_SOCKET_PATH;

  function subscribe(handler: PushHandler): Unsubscribe {
    assertSecureUrl(url, 'wss');
    let attemptCount = 0;
    let cancelAttempt: Unsubscribe;

    function connectSocket(): void {
      const startTimeMs = Date.now();
      cancelAttempt = openConnection(openSocket(url), handler, closeCode => {
        // An acknowledgement does not prove stability: the server can still drop a slow connection.
        const wasStable = Date.now() - startTimeMs > SYNC_HEARTBEAT_INTERVAL_MS;
        if (wasStable) {
          attemptCount = 0;
        }
        const delayMs = getReconnectDelayMs(attemptCount++);
        const timer = setTimeout(connectSocket, delayMs);
        cancelAttempt = () => clearTimeout(timer);
        if (!wasStable || closeCode === SYNC_CLOSE_CODES.unauthorized) {
          handler.onConnectionFailure();
        }
      });
    }

    connectSocket();
    return () => cancelAttempt();
  }

  return { subscribe, getPermission };
}
