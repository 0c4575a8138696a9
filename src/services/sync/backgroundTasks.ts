/** The work that runs with no screen mounted. */

import type { Platform, Unsubscribe } from '../../platform';
import { logError } from '../../utils/logError';
import { getRuntime, type Runtime } from '../runtime';
import { getLiveConnection } from './liveConnection';
import { getSyncEngine } from './syncEngine';

async function refreshInBackground(runtime: Runtime): Promise<void> {
  const session = await runtime.sessionManager.loadSession();
  if (session) {
    const engine = getSyncEngine(session, runtime);
    await engine.catchUp();
    // Saved twice, because the system may end the task during a slow reload.
    await session.saveCache();
    await engine.waitUntilIdle();
    await session.saveCache();
  }
}

function holdConnection(runtime: Runtime): Unsubscribe {
  const state = runtime.sessionManager.state.getValue();
  return state.status === 'signedIn'
    ? getLiveConnection(state.session, runtime).acquire('foregroundService')
    : () => {};
}

/** Call once from the entry module. Signing out stops both tasks. */
export function registerBackgroundTasks(platform: Platform): void {
  const { backgroundRefresh, foregroundService } = platform;
  const runtime = getRuntime(platform);
  const { state } = runtime.sessionManager;

  backgroundRefresh.registerTask(() => refreshInBackground(runtime));
  foregroundService?.registerTask(() => holdConnection(runtime));
  state.subscribe(() => {
    if (state.getValue().status === 'signedOut') {
      backgroundRefresh.stop().catch(logError);
      foregroundService?.stop().catch(logError);
    }
  });
}
