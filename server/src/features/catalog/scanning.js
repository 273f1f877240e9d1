import { unavailable } from '@lukluk/domain/api/problem';

const SCANNING = {
  module: import.meta.resolve('./scanTasks.js'),
  seconds: 60,
  tooSlow: unavailable,
  tooLarge: unavailable,
};

/** Runs a task that reads every name in the call's shop, in a worker thread. */
export const scanCatalog = (workers, call, task, input) =>
  workers.inTurn(SCANNING, call, (run) => run(task, { ...input, ...call.params }));
