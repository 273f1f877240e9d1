import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { tooLarge } from '@lukluk/domain/api/problem';
import { createWorkerPool } from '../../src/plumbing/workers/pool.js';

const logged = [];
const workers = createWorkerPool({}, { error: ({ err }) => logged.push(err.message) });
after(workers.stop);

const TASKS = `
  import { isMainThread } from 'node:worker_threads';
  export const tellThread = () => ({ isMainThread });
  export const failLater = () => { new BroadcastChannel('fail').onmessage = () => window.oops; };
  export const spin = () => { for (;;); };`;

const WORK = {
  module: `data:text/javascript,${encodeURIComponent(TASKS)}`,
  seconds: 60,
  tooSlow: () => tooLarge('too_slow', 'Too slow.'),
};

const callOf = (response = {}) => ({ user: { id: '1' }, response });

test('a task that never ends is stopped, and the next still gets a thread', async () => {
  const spinning = workers.inTurn({ ...WORK, seconds: 0.3 }, callOf(), (run) => run('spin'));
  const next = workers.inTurn(WORK, callOf(), (run) => run('tellThread'));
  await assert.rejects(spinning, { code: 'too_slow' });
  assert.deepEqual(await next, { isMainThread: false });
});

test('a thread that fails between tasks is logged and replaced', async ({ signal }) => {
  await workers.inTurn(WORK, callOf(), (run) => run('failLater'));
  new BroadcastChannel('fail').unref().postMessage('now');
  while (logged.length === 0) await pause(10, null, { signal });
  assert.deepEqual(logged, ['window is not defined']);
  assert.ok(await workers.inTurn(WORK, callOf(), (run) => run('tellThread')));
});

test('a job whose caller left while it waited is not started', async () => {
  const response = { destroyed: false };
  const first = workers.inTurn(WORK, callOf(), () => (response.destroyed = true));
  const second = workers.inTurn(WORK, callOf(response), assert.fail);
  await Promise.all([first, assert.rejects(second, { code: 'caller_left' })]);
});
