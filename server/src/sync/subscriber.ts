import type { WebSocket } from '@fastify/websocket';
import {
  SYNC_CLOSE_CODES,
  syncBatchSchema,
  type SyncBatch,
  type SyncCursor,
} from '@ramal/core';
import type { SessionUser } from '../accounts/sessions';
import { MAX_BUFFERED_BYTES } from './limits';

/** An authenticated connection. */
export interface Subscriber {
  socket: WebSocket;
  user: SessionUser;
  /** The position after the last batch sent. */
  cursor: SyncCursor;
  includesChildren: boolean;
  isAwaitingPong: boolean;
}

/** Parsing strips the keys that the contract does not declare, as it does for HTTP responses. */
export function encodeBatch(batch: SyncBatch): Buffer {
  return Buffer.from(JSON.stringify(syncBatchSchema.parse(batch)));
}

/** An empty batch. React Native's WebSocket does not expose ping frames. */
export const HEARTBEAT_MESSAGE = encodeBatch({ cursor: {}, events: [] });

/** Sends `message`, or drops a connection whose client is not reading. */
export function sendMessage({ socket }: Subscriber, message: Buffer): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else if (socket.readyState === socket.OPEN) {
    socket.send(message, { binary: false });
  }
}

export function closeSocket(
  socket: WebSocket,
  reason: keyof typeof SYNC_CLOSE_CODES,
): void {
  socket.close(SYNC_CLOSE_CODES[reason], reason);
}
