/**
 * Returns a function that runs `task`, one run at a time. Calls during a run share one further run.
 * `task` must not reject.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  return () => {
    if (isRunQueued) return lastRun;
    isRunQueued = true;
    lastRun = lastRun.then(() => {
      isRunQueued = false;
      return task();
    });
    return lastRun;
  };
}
