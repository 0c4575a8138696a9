import type { ServerContext } from '../context';

/**
 * Periodic work. Every server runs every job, so a job finds what is due from the
 * database and `context.clock`, and is safe to run concurrently and repeatedly.
 */
export interface Job {
  run(context: ServerContext): Promise<unknown>;
  intervalMs: number;
  /** A run is skipped while this many are in progress on the server. The default is 1. */
  maxConcurrentRuns?: number;
}

function scheduleJob(context: ServerContext, job: Job): NodeJS.Timeout {
  const { run, intervalMs, maxConcurrentRuns = 1 } = job;
  let activeRunCount = 0;

  async function runJob(): Promise<void> {
    if (activeRunCount >= maxConcurrentRuns) {
      return;
    }
    activeRunCount++;
    try {
      await context.backgroundTasks.track(run(context));
    } catch (error) {
      context.logger.error({ err: error, job: run.name }, 'Job failed');
    } finally {
      activeRunCount--;
    }
  }

  void runJob();
  return setInterval(runJob, intervalMs);
}

/** Runs each job now and at its interval. Returns a function that cancels future runs. */
export function startScheduler(
  context: ServerContext,
  jobs: readonly Job[],
): () => void {
  const timers = jobs.map(job => scheduleJob(context, job));
  return () => timers.forEach(timer => clearInterval(timer));
}
