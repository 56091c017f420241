/**
 * Returns a function that runs `operation` one at a time. Calls made during a run share one further
 * run, so each call's promise settles after a run that started after the call.
 */
export function coalesceCalls(operation: () => Promise<void>): () => Promise<void> {
  let latestRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return operation();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      latestRun = latestRun.then(startRun, startRun);
    }
    return latestRun;
  };
}
