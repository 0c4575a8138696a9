import type { Unsubscribe } from '../../platform';
import { logError } from '../../utils/logError';
import { hasEventStream } from '../queries/syncedQueryKeys';
import type { Runtime } from '../runtime';
import type { Session } from '../session/session';
import { getSyncEngine } from './syncEngine';

const POLL_INTERVAL_MS = 30_000;

/** Polls for changes while notifications are not permitted, and always for an admin's views. */
export function startPolling(session: Session, runtime: Runtime): Unsubscribe {
  const { queryClient } = session;

  async function pollServer(): Promise<void> {
    if (!hasEventStream(queryClient)) {
      void queryClient.refetchQueries(
        { type: 'active' },
        { cancelRefetch: false },
      );
    }
    if ((await runtime.platform.pushChannel.getPermission()) !== 'granted') {
      await getSyncEngine(session, runtime).catchUp();
    }
  }

  const interval = setInterval(
    () => pollServer().catch(logError),
    POLL_INTERVAL_MS,
  );
  return () => clearInterval(interval);
}
