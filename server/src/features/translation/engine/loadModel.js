import { availableParallelism } from 'node:os';
import { BaseStreamer, env, pipeline } from '@huggingface/transformers';
import chunk from 'lodash/chunk.js';
import clamp from 'lodash/clamp.js';
import lowerFirst from 'lodash/lowerFirst.js';
import sortBy from 'lodash/sortBy.js';
import upperFirst from 'lodash/upperFirst.js';

const PHRASES_AT_ONCE = 16;
// One core is left to the API. Models this small gain little from more than four.
const THREADS = clamp(availableParallelism() - 1, 1, 4);

class TokenWatcher extends BaseStreamer {
  constructor(onToken) {
    super();
    this.put = onToken;
  }

  end() {}
}

/** Loads a model from the folder, and returns a function that translates a list of phrases. */
export async function loadModel({ modelsDir, model, onToken, download = false }) {
  Object.assign(env, {
    localModelPath: modelsDir,
    cacheDir: modelsDir,
    allowRemoteModels: download,
  });
  const run = await pipeline('translation', model, {
    dtype: 'q8',
    session_options: { intraOpNumThreads: THREADS, interOpNumThreads: 1 },
  });
  const streamer = new TokenWatcher(onToken);

  return async (phrases) => {
    const translations = new Map();
    // A group runs as long as its longest phrase, so phrases of a like length go together.
    for (const group of chunk(sortBy(phrases, 'length'), PHRASES_AT_ONCE)) {
      // A token for each character is more than any translation needs: only a loop reaches it.
      const options = { max_new_tokens: group.at(-1).length + 12, num_beams: 1, streamer };
      // Models learned from sentences, and take a phrase without its capital for a fragment.
      const outputs = await run(group.map(upperFirst), options);
      group.forEach((phrase, index) => {
        const text = outputs[index].translation_text;
        translations.set(phrase, phrase === upperFirst(phrase) ? text : lowerFirst(text));
      });
    }
    return phrases.map((phrase) => translations.get(phrase));
  };
}
