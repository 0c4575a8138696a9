import type { ServerContext } from '../context';

/**
 * Periodic work. Every server runs every job, so a job finds what is due from the
 * database and `context.clock`, and is safe to run concurrently and repeatedly.
 */
export interface Job {
  run(context: ServerContext): Promise<unknown>;
  /** The pause between the end of one run and the start of the next. */
  intervalMs: number;
}

interface Scheduler {
  /** Cancels future runs and waits for the current ones. */
  stop(): Promise<void>;
}

export function startScheduler(
  context: ServerContext,
  jobs: readonly Job[],
): Scheduler {
  const timers = new Map<Job, NodeJS.Timeout>();
  let isStopped = false;

  async function runJob(job: Job): Promise<void> {
    try {
      await context.backgroundTasks.track(job.run(context));
    } catch (error) {
      context.logger.error({ err: error, job: job.run.name }, 'Job failed');
    }
    if (!isStopped) {
      timers.set(job, setTimeout(runJob, job.intervalMs, job));
    }
  }

  jobs.forEach(runJob);

  return {
    async stop() {
      isStopped = true;
      timers.forEach(timer => clearTimeout(timer));
      await context.backgroundTasks.waitForAll();
    },
  };
}
