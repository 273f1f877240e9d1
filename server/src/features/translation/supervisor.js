// Every call of the translator goes through here, so that one that hangs holds up only its own shop.
import { once } from 'node:events';
import { createTurns } from '../../plumbing/workers/turns.js';

/**
 * @typedef {object} Translator
 * @property {Function} hasModel `(direction)`
 * @property {Function} translate `(texts, direction, { wording, signal, onProgress })` gives a text,
 *   or null, for each. It calls `onProgress` as it works, and stops when `signal` aborts.
 */

// Two for batches, and one that is always free for samples.
const CALLS_AT_ONCE = 3;

// A batch of long descriptions takes many minutes, so silence is timed, and not the whole call.
export const LONGEST_SILENCE_MS = 60_000;

export class TranslatorHangs extends Error {
  message = 'The translator hangs';
}

async function unlessAborted(signal, work) {
  signal.throwIfAborted();
  return Promise.race([work(), once(signal, 'abort').then(() => signal.throwIfAborted())]);
}

/**
 * Gives `({ businessId, texts, direction, wording, signal, isBatch })`, which translates in the
 * shop's turn. It rejects once `signal` aborts or the translator falls silent, whatever that does.
 *
 * @param {Translator} translator
 */
export function supervise(translator) {
  const inTurn = createTurns(CALLS_AT_ONCE);

  function translate({ texts, direction, wording, signal: unwanted }) {
    const silence = new AbortController();
    const signal = AbortSignal.any([unwanted, silence.signal]);
    let timer;
    function onProgress() {
      clearTimeout(timer);
      timer = setTimeout(() => silence.abort(new TranslatorHangs()), LONGEST_SILENCE_MS);
    }
    onProgress();
    return unlessAborted(signal, () =>
      translator.translate(texts, direction, { wording, signal, onProgress }),
    ).finally(() => clearTimeout(timer));
  }

  return (call) =>
    unlessAborted(call.signal, () =>
      inTurn({ userId: call.businessId, isLong: call.isBatch }, () => translate(call)),
    );
}
