// A drawing takes as long as twenty API calls, so it has a thread of its own. That is no thread of
// the worker pool, since it must stay warm: a cold one would add half a second to a visit.
import pTimeout, { TimeoutError } from 'p-timeout';
import { Piscina } from 'piscina';

export const LONGEST_DRAWING_MS = 15_000;

let sharedThread;

const startThread = (logger) =>
  new Piscina({
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: Infinity,
    // One page is drawn while others wait for their replies.
    concurrentTasksPerWorker: 20,
    // Behind more than these, a visitor is served sooner by the app alone.
    maxQueue: 20,
    atomics: 'disabled',
  }).on('error', (error) => logger.error({ err: error }, 'idle drawing thread failed'));

/** A thread that is stuck would hold up every later visitor, so the next of them gets a new one. */
async function runInTime(input, task, logger) {
  const thread = (sharedThread ??= startThread(logger));
  try {
    return await pTimeout(thread.run(input, task), { milliseconds: LONGEST_DRAWING_MS });
  } catch (error) {
    if (error instanceof TimeoutError && thread === sharedThread) {
      sharedThread = null;
      await thread.destroy();
    }
    throw error;
  }
}

const isRefusal = (error) => error.status < 500;

/** Runs the `drawPage` of a `bundle`, and answers the calls that it makes meanwhile. */
export async function drawInThread(bundle, { path, viewer, now, call }, logger) {
  const { port1: ownPort, port2: port } = new MessageChannel();
  let failure;
  ownPort.on('message', async ({ id, endpoint, options }) => {
    try {
      ownPort.postMessage({ id, reply: await call(endpoint, options) });
    } catch (error) {
      if (!isRefusal(error)) failure = error;
      ownPort.postMessage({ id });
    }
  });

  const task = { filename: bundle, name: 'drawPage', transferList: [port] };
  const drawing = await runInTime({ path, viewer, now, port }, task, logger).finally(() =>
    ownPort.close(),
  );
  if (failure) throw failure;
  return drawing;
}
