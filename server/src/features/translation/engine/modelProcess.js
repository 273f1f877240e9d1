// The process in which models run. It answers one message at a time.
import { constants, setPriority } from 'node:os';
import memoize from 'lodash/memoize.js';
import throttle from 'lodash/throttle.js';
import { loadModel } from './loadModel.js';
import { shopTextTranslator } from './shopText.js';

const SIGN_OF_LIFE_MS = 1000;

setPriority(constants.priority.PRIORITY_LOW);

const onToken = throttle(() => process.send({}), SIGN_OF_LIFE_MS, { trailing: false });

const translatorFor = memoize(
  async (choice) => shopTextTranslator(await loadModel({ ...choice, onToken }), choice.direction),
  ({ direction }) => direction,
);

process.on('message', async ({ texts, wording, ...choice }) => {
  try {
    const translate = await translatorFor(choice);
    process.send({ translations: await translate(texts, wording) });
  } catch (error) {
    process.send({ failure: String(error) });
  }
});
