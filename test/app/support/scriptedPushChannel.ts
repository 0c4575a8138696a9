import type { SyncBatch } from '@ramal/core';
import type {
  NotificationPermission,
  PushHandler,
} from '../../../src/platform';

/** A PushChannel that delivers only what a test emits. */
export function createScriptedPushChannel(
  permission: NotificationPermission = 'granted',
) {
  const handlers = new Set<PushHandler>();

  function emitBatch(batch: Partial<SyncBatch>): void {
    handlers.forEach(handler =>
      handler.onBatch({ cursor: {}, events: [], ...batch }),
    );
  }

  return {
    handlers,
    emitBatch,
    getPermission: async () => permission,
    subscribe(handler: PushHandler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
