import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { OPUS_MODELS, WEIGHT_FILES } from './models.js';

const IDLE_MS = 60_000;

/**
 * The translator interface, on models in a folder. `translate(texts, direction)` gives a text, or
 * null, for each; it takes one call at a time. Models run in a process of their own, which keeps
 * them off the API's thread and gives their memory back when there is no work.
 */
export function createModelTranslator({ modelsDir, models = OPUS_MODELS }) {
  let worker;
  let idleTimer;

  function startWorker() {
    const child = fork(new URL('modelProcess.js', import.meta.url));
    const ended = new AbortController();
    child.once('exit', () => ended.abort());
    return { child, signal: ended.signal };
  }

  function close() {
    worker?.child.kill();
    worker = undefined;
  }

  return {
    close,
    hasModel: (direction) =>
      WEIGHT_FILES.every((file) => existsSync(join(modelsDir, models[direction], file))),
    async translate(texts, direction) {
      clearTimeout(idleTimer);
      if (!worker || worker.signal.aborted) worker = startWorker();
      const { child, signal } = worker;
      child.send({ texts, direction, modelsDir, model: models[direction] });
      const [translations] = await once(child, 'message', { signal });
      idleTimer = setTimeout(close, IDLE_MS).unref();
      return translations;
    },
  };
}
