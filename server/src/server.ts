import {
  closeContext,
  openContext,
  type ServerContext,
  type ServerDependencies,
} from './context';
import { buildApp } from './http/app';
import { JOBS } from './jobs/jobs';
import { startScheduler, type Job } from './jobs/scheduler';

export interface RunningServer {
  context: ServerContext;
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
    const app = await buildApp(context);
    const address = await app.listen(context.settings.listen);
    const stopScheduler = startScheduler(context, jobs);
    return {
      context,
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
