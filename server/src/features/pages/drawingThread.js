// A drawing takes as long as twenty API calls, so it has a thread of its own. That is no thread of
// the worker pool, since it must stay warm: a cold one would add half a second to a visit.
import { Piscina } from 'piscina';

const thread = new Piscina({
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: Infinity,
  // One page is drawn while others wait for their replies.
  concurrentTasksPerWorker: 20,
  // Behind more than these, a visitor is served sooner by the app alone.
  maxQueue: 20,
  atomics: 'disabled',
});

const isRefusal = (error) => error.status < 500;

/** Runs the `drawPage` of a `bundle`, and answers the calls that it makes meanwhile. */
export async function drawInThread(bundle, { path, viewer, now, call }) {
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
  const drawing = await thread
    .run({ path, viewer, now, port }, task)
    .finally(() => ownPort.close());
  if (failure) throw failure;
  return drawing;
}
