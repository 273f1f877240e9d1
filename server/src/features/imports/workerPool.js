import { Problem, tooManyRequests } from '@lukluk/domain/api/problem';
import { Piscina } from 'piscina';
import { takesTooLong, unpacksTooLarge } from './refusals.js';

const THREADS = 2;
const MOST_WAITING = 16;
const RETRY_SECONDS = 30;
const IDLE_MS = 10_000;
const LONGEST_TASK_MS = 240_000;
const HEAP_MEGABYTES = 768;

/**
 * A large price list takes seconds of computing, so it gets a thread of its own while the API goes
 * on answering. Returns a function that runs one of worker.js's tasks.
 */
export function createWorkerPool({ databaseUrl, logLevel }) {
  const pool = new Piscina({
    filename: new URL('worker.js', import.meta.url).href,
    workerData: { databaseUrl, logLevel },
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: IDLE_MS,
    // Otherwise an idle thread blocks before its database connection has finished closing.
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MEGABYTES },
  });

  return async (task, input) => {
    if (pool.queueSize >= MOST_WAITING) throw tooManyRequests(RETRY_SECONDS);
    const signal = AbortSignal.timeout(LONGEST_TASK_MS);
    const { result, problem } = await pool.run({ task, input }, { signal }).catch((error) => {
      if (signal.aborted) throw takesTooLong();
      throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? unpacksTooLarge() : error;
    });
    if (problem) throw new Problem(problem.status, problem.code, problem.message, problem.details);
    return result;
  };
}
