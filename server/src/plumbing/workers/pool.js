// Heavy work gets a thread of its own, while the API goes on answering.
import { Problem } from '@lukluk/domain/api/problem';
import { Piscina } from 'piscina';
import { callerLeft } from '../http/leaving.js';
import { createTurns } from './turns.js';

const THREADS = 3;
const IDLE_MS = 30_000;
const HEAP_MEGABYTES = 768;
// Left to itself, each busy thread takes 48 for what it is about to throw away.
const YOUNG_MEGABYTES = 12;

/**
 * @typedef {object} Work one kind of heavy work, as a constant of its feature
 * @property {string} module the address of a module whose exports are the tasks
 * @property {number} seconds how long a task may run
 * @property {boolean} [isLong] it can take minutes, so it leaves a thread to other work
 * @property {() => Problem} tooSlow
 * @property {() => Problem} tooLarge for a task that runs out of memory
 */

export function createWorkerPool({ databaseUrl, logLevel }, logger) {
  const takeTurn = createTurns(THREADS);
  const pool = new Piscina({
    filename: import.meta.resolve('./thread.js'),
    workerData: { databaseUrl, logLevel },
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: IDLE_MS,
    // Otherwise an idle thread blocks before its database connection has finished closing.
    atomics: 'disabled',
    resourceLimits: {
      maxOldGenerationSizeMb: HEAP_MEGABYTES,
      maxYoungGenerationSizeMb: YOUNG_MEGABYTES,
    },
  }).on('error', (error) => logger.error({ err: error }, 'idle worker thread failed'));

  async function runNow({ module, seconds, tooSlow, tooLarge }, task, input) {
    const signal = AbortSignal.timeout(seconds * 1000);
    const { result, problem } = await pool
      .run({ module, task, input }, { signal })
      .catch((error) => {
        if (signal.aborted) throw tooSlow();
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge() : error;
      });
    if (problem) throw new Problem(problem.status, problem.code, problem.message, problem.details);
    return result;
  }

  return {
    /**
     * Calls `job(run)` in the turn of the call's user, and `run(task, input)` runs a task in a thread.
     * Input and result are copied, so they are plain data, and a Buffer arrives as a Uint8Array.
     *
     * @param {Work} work
     */
    inTurn: (work, { user, response }, job) =>
      takeTurn({ userId: user.id, isLong: work.isLong }, () => {
        if (response?.destroyed) throw callerLeft();
        return job((task, input) => runNow(work, task, input));
      }),
    stop: () => pool.destroy(),
  };
}
