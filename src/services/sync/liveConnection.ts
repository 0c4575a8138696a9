/** Keeps one push subscription for a session while the screens or the foreground service need it. */

import type { Unsubscribe } from '../../platform';
import { logError } from '../../utils/logError';
import { memoizeByKey } from '../../utils/memoizeByKey';
import { getSyncCursor } from '../queries/syncCursor';
import type { Runtime } from '../runtime';
import type { Session } from '../session/session';
import { getSyncEngine } from './syncEngine';

type ConnectionHolder = 'screens' | 'foregroundService';

export interface LiveConnection {
  /** Stays connected until the returned function is called or the session closes. */
  acquire(holder: ConnectionHolder): Unsubscribe;
}

/** Catches up, then subscribes from the resulting cursor. */
function startSubscription(
  session: Session,
  runtime: Runtime,
  includesChildren: boolean,
): Unsubscribe {
  const engine = getSyncEngine(session, runtime);
  let unsubscribe: Unsubscribe | undefined;
  let isStopped = false;

  function subscribeToChannel(): void {
    if (isStopped) {
      return;
    }
    unsubscribe = runtime.platform.pushChannel.subscribe({
      getSubscription: () => ({
        token: session.token,
        cursor: getSyncCursor(session.queryClient),
        include_children: includesChildren,
      }),
      onBatch: engine.receiveBatch,
      // The request detects an outage or a revoked session, and serves networks that block sockets.
      onConnectionFailure: engine.catchUp,
    });
  }

  engine.catchUp().then(subscribeToChannel).catch(logError);
  return () => {
    isStopped = true;
    unsubscribe?.();
  };
}

function createLiveConnection(
  session: Session,
  runtime: Runtime,
): LiveConnection {
  const holders = new Set<ConnectionHolder>();
  let stopSubscription: Unsubscribe | undefined;

  /** Always replaces the socket, which may be half-open after a suspension or a network outage. */
  function restartSubscription(): void {
    stopSubscription?.();
    // Children's changes only feed screens, so the background subscription omits them.
    stopSubscription =
      holders.size > 0 && !session.signal.aborted
        ? startSubscription(session, runtime, holders.has('screens'))
        : undefined;
  }

  const unsubscribeFromNetwork = runtime.isOnline.subscribe(() => {
    if (runtime.isOnline.getValue()) {
      restartSubscription();
    }
  });
  session.signal.addEventListener('abort', () => {
    unsubscribeFromNetwork();
    stopSubscription?.();
  });

  return {
    acquire(holder) {
      holders.add(holder);
      restartSubscription();
      return () => {
        holders.delete(holder);
        restartSubscription();
      };
    },
  };
}

export const getLiveConnection = memoizeByKey(createLiveConnection);
