import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setImmediate as settle } from 'node:timers/promises';
import { LONGEST_SILENCE_MS, supervise } from '@lukluk/server/features/translation/supervisor';

/** Calls of the translator wait in `calls`, until the test gives them an `answer`. */
function supervised(test) {
  test.mock.timers.enable({ apis: ['setTimeout'] });
  const calls = [];
  const inTurn = supervise({
    translate: (texts, direction, control) =>
      new Promise((answer) => calls.push({ ...control, answer })),
  });
  const { signal } = new AbortController();
  return {
    calls,
    translate: (businessId, isBatch = true) => inTurn({ businessId, isBatch, signal }),
  };
}

describe('a translator that hangs', () => {
  it('is given up, and its place goes to the next shop', async (test) => {
    const { calls, translate } = supervised(test);
    const [first, second, third] = [translate('1'), translate('2'), translate('3')];
    await settle();
    test.mock.timers.tick(LONGEST_SILENCE_MS);
    await Promise.all([assert.rejects(first, /hangs/), assert.rejects(second, /hangs/)]);
    assert.ok(calls[0].signal.aborted);
    await settle();
    calls[2].answer(['Riz']);
    assert.deepEqual(await third, ['Riz']);
  });

  it('leaves a place for samples', async (test) => {
    const { calls, translate } = supervised(test);
    for (const shop of ['1', '2', '3']) translate(shop);
    await settle();
    const samples = translate('4', false);
    await settle();
    calls[2].answer(['Riz']);
    assert.deepEqual(await samples, ['Riz']);
  });

  it('is told from one that is slow', async (test) => {
    const { calls, translate } = supervised(test);
    const slow = translate('1');
    await settle();
    for (let turn = 0; turn < 10; turn++) {
      test.mock.timers.tick(LONGEST_SILENCE_MS - 1);
      calls[0].onProgress();
    }
    await settle();
    calls[0].answer(['Riz']);
    assert.deepEqual(await slow, ['Riz']);
  });
});
