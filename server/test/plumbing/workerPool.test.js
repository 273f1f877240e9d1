import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { tooLarge } from '@lukluk/domain/api/problem';
import { createWorkerPool } from '../../src/plumbing/workers/pool.js';

const workers = createWorkerPool({});
after(workers.stop);

const TASKS = `
  import { isMainThread } from 'node:worker_threads';
  export const tellThread = () => ({ isMainThread });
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

test('a job whose caller left while it waited is not started', async () => {
  const response = { destroyed: false };
  const first = workers.inTurn(WORK, callOf(), () => (response.destroyed = true));
  const second = workers.inTurn(WORK, callOf(response), assert.fail);
  await Promise.all([first, assert.rejects(second, { code: 'caller_left' })]);
});
