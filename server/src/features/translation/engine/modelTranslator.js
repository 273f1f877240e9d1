import { fork } from 'node:child_process';
import { on } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { OPUS_MODELS, WEIGHT_FILES } from './models.js';

const IDLE_MS = 60_000;

// Only this signal ends a process that is stopped or stuck.
const end = (child) => child.kill('SIGKILL');

async function ask(child, question, { signal, onProgress }) {
  child.send(question);
  for await (const [{ translations, failure }] of on(child, 'message', {
    signal,
    close: ['exit'],
  })) {
    if (failure) throw new Error(failure);
    if (translations) return translations;
    onProgress?.();
  }
  throw new Error('The model’s process ended');
}

/**
 * A Translator on models in a folder. Each call under way has a process of its own, which keeps
 * models off the API's thread, can be ended alone, and gives its memory back when there is no work.
 */
export function createModelTranslator({ modelsDir, models = OPUS_MODELS }) {
  // The processes that have no work, in the order that they finished, each with its timer.
  const idle = new Map();

  function wake(child) {
    clearTimeout(idle.get(child));
    idle.delete(child);
    return child;
  }

  function takeProcess() {
    const rested = [...idle.keys()].findLast(({ connected }) => connected);
    return rested ? wake(rested) : fork(new URL('modelProcess.js', import.meta.url));
  }

  return {
    close: () => [...idle.keys()].map(wake).forEach(end),
    hasModel: (direction) =>
      WEIGHT_FILES.every((file) => existsSync(join(modelsDir, models[direction], file))),
    async translate(texts, direction, { wording, ...control } = {}) {
      const child = takeProcess();
      const question = { texts, wording, direction, modelsDir, model: models[direction] };
      try {
        const translations = await ask(child, question, control);
        idle.set(child, setTimeout(() => end(wake(child)), IDLE_MS).unref());
        return translations;
      } catch (error) {
        // The next try starts afresh.
        end(child);
        throw error;
      }
    },
  };
}
