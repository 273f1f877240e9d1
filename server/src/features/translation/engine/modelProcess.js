// The process in which models run. It answers one message at a time.
import { constants, setPriority } from 'node:os';
import memoize from 'lodash/memoize.js';
import { loadModel } from './loadModel.js';
import { shopTextTranslator } from './shopText.js';

setPriority(constants.priority.PRIORITY_LOW);

const translatorFor = memoize(
  async (choice) => shopTextTranslator(await loadModel(choice), choice.direction),
  ({ direction }) => direction,
);

// A failure ends the process, which frees its memory. The next try starts a fresh one.
process.on('message', async ({ texts, ...choice }) => {
  const translate = await translatorFor(choice);
  process.send(await translate(texts));
});
