// A server that dies without warning in the middle of its second batch.
import { createLogger } from '@lukluk/server/plumbing/logger';
import { startServer } from '@lukluk/server/server';
import { readSettings } from '@lukluk/server/settings';
import { wordListTranslator } from '../../../dev/standIns/wordList.js';

let batches = 0;

function translate(texts, direction) {
  if (++batches === 2) process.kill(process.pid, 'SIGKILL');
  return wordListTranslator.translate(texts, direction);
}

const { port } = await startServer({
  settings: readSettings(process.env),
  logger: createLogger('error'),
  translator: { ...wordListTranslator, translate },
});
process.send(port);
