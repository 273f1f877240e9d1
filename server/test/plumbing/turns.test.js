import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import times from 'lodash/times.js';
import { createTurns } from '../../src/plumbing/workers/turns.js';

/** Jobs that run until they are told to end. A job's name starts with its user's letter. */
function jobsIn(places) {
  const takeTurn = createTurns(places);
  const running = new Map();
  return {
    add: (name, options) =>
      takeTurn(
        { userId: name[0], ...options },
        () => new Promise((resolve) => running.set(name, resolve)),
      ),
    end(name, outcome) {
      running.get(name)(outcome);
      running.delete(name);
    },
    running: () => settled().then(() => [...running.keys()].sort()),
  };
}

test("one user's four jobs do not delay another's", async () => {
  const jobs = jobsIn(3);
  for (const name of ['a1', 'a2', 'a3', 'a4', 'b1']) jobs.add(name);
  assert.deepEqual(await jobs.running(), ['a1', 'b1']);
});

test("a user's next job goes behind those who waited", async () => {
  const jobs = jobsIn(2);
  for (const name of ['a1', 'a2', 'b1', 'c1']) jobs.add(name);
  await settled();
  jobs.end('a1');
  assert.deepEqual(await jobs.running(), ['b1', 'c1']);
  jobs.end('b1');
  assert.deepEqual(await jobs.running(), ['a2', 'c1']);
});

test('long jobs leave a place for short ones', async () => {
  const jobs = jobsIn(3);
  for (const name of ['a1', 'b1', 'c1']) jobs.add(name, { isLong: true });
  await settled();
  jobs.add('d1');
  assert.deepEqual(await jobs.running(), ['a1', 'b1', 'd1']);
});

test('too many jobs are refused for that user alone, and a failure gives its turn back', async () => {
  const jobs = jobsIn(3);
  const [first] = times(8, (index) => jobs.add(`a${index}`));
  await assert.rejects(jobs.add('a8'), { status: 429 });
  jobs.add('b0');
  await settled();
  jobs.end('a0', Promise.reject(new Error('spoilt')));
  await assert.rejects(first, /spoilt/);
  jobs.add('a9');
  assert.deepEqual(await jobs.running(), ['a1', 'b0']);
});
