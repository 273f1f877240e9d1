import { tooLarge } from '@lukluk/domain/api/problem';
import { keepDownload } from './downloads.js';

export const DOCUMENTS_PER_USER = { name: 'documents', times: 120, perSeconds: 3600 };
const LONGEST_SECONDS = 90;

const refusal = () => tooLarge('document_too_large', 'This document is too large to draw.');

/**
 * @typedef {object} Drawing
 * @property {string} module the address of the module that draws, in the worker pool
 * @property {string} task its export, which takes `input`
 * @property {Function} read `(call)`: the file's `name`, and `input`, which is plain data
 */

/** Gives `{ name, bytes }`. Reading waits its turn too, since it can be heavy. */
export function drawInTurn(workers, { module, task, read }, call) {
  const work = { module, seconds: LONGEST_SECONDS, tooSlow: refusal, tooLarge: refusal };
  return workers.inTurn(work, call, async (run) => {
    const { name, input } = await read(call);
    return { name, bytes: Buffer.from(await run(task, input)) };
  });
}

/** The handler of a `documentEndpoint`, from a Drawing. */
export const documentHandler =
  ({ db, rateLimits, workers }, drawing) =>
  async (call) => {
    const { user, query, response } = call;
    await rateLimits.spend(DOCUMENTS_PER_USER, user.id);
    const file = await drawInTurn(workers, drawing, call);
    if (query.as === 'address') response.json(await keepDownload(db, file, call));
    else response.attachment(file.name).send(file.bytes);
  };
