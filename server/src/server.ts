import {
  closeContext,
  openContext,
  type ServerContext,
  type ServerDependencies,
} from './context';
import { buildApp } from './http/app';
import { JOBS } from './jobs/jobs';
import { startScheduler, type Job } from './jobs/scheduler';
import { createSyncHub, getSyncHubJobs, type SyncHub } from './sync/syncHub';

/** Node's default of 511 overflows when thousands of phones connect within seconds. */
const LISTEN_BACKLOG = 4096;

export interface RunningServer {
  context: ServerContext;
  syncHub: SyncHub;
  port: number;
  /** Stops accepting requests and resolves once the sales in flight have finished. */
  close(): Promise<void>;
}

export async function startServer(
  dependencies: ServerDependencies,
  jobs: readonly Job[] = JOBS,
): Promise<RunningServer> {
  const context = await openContext(dependencies);
  try {
    const syncHub = createSyncHub(context);
    const app = await buildApp(context, syncHub);
    const address = await app.listen({
      ...context.settings.listen,
      backlog: LISTEN_BACKLOG,
    });
    const stopScheduler = startScheduler(context, [
      ...jobs,
      ...getSyncHubJobs(syncHub),
    ]);
    return {
      context,
      syncHub,
      port: Number(new URL(address).port),
      async close() {
        stopScheduler();
        await app.close();
        await closeContext(context);
      },
    };
  } catch (error) {
    await closeContext(context);
    throw error;
  }
}
