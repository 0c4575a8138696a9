export interface TaskTracker {
  /** Returns `task`, and makes `waitForAll` wait for it. */
  track<Result>(task: Promise<Result>): Promise<Result>;
  waitForAll(): Promise<void>;
}

export function createTaskTracker(): TaskTracker {
  const runningTasks = new Set<Promise<unknown>>();
  return {
    track(task) {
      runningTasks.add(task);
      return task.finally(() => runningTasks.delete(task));
    },
    async waitForAll() {
      // A task may start another before it ends.
      while (runningTasks.size > 0) {
        await Promise.allSettled(runningTasks);
      }
    },
  };
}
