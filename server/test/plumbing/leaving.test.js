import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, it } from 'node:test';
import { endpoint } from '@lukluk/domain/api/endpoint';
import express from 'express';
import { z } from 'zod/v3';
import { eventually } from '../../../test/support/eventually.js';
import { WaitEnded } from '../../src/plumbing/db/failures.js';
import { replyWithError } from '../../src/plumbing/http/errors.js';
import { route, serve } from '../../src/plumbing/http/route.js';
import { receiveFile } from '../../src/plumbing/http/uploads.js';
import { createLogger } from '../../src/plumbing/logger.js';

const posting = (options) => endpoint('POST /', { access: 'user', creates: false, ...options });
const services = { clock: { now: () => new Date() }, db: { onBehalfOf: (caller, work) => work() } };

/** Sends `body`, and hangs up while the session is looked up. Gives the errors that were logged. */
async function sendAndLeave(test, served, body) {
  const leaving = new AbortController();
  const errors = [];
  let response;
  async function findUser() {
    leaving.abort();
    await once(response, 'close');
    return { id: '1' };
  }
  const server = express()
    .use(serve(served, { findUser }, services))
    .use(replyWithError(createLogger('error', { write: (line) => errors.push(line) })))
    .listen(0, '127.0.0.1')
    .prependListener('request', (request, reply) => (response = reply));
  test.after(() => server.close().closeAllConnections());
  await once(server, 'listening');

  const sent = { method: 'POST', headers: { authorization: 'Bearer token' }, body };
  const url = `http://127.0.0.1:${server.address().port}`;
  await assert.rejects(fetch(url, { ...sent, signal: leaving.signal }));
  await eventually(() => response.writableEnded);
  return errors;
}

describe('a caller who leaves', () => {
  it('is not taken to have sent an empty body', async (test) => {
    const decline = test.mock.fn();
    const declining = posting({ body: z.object({ revision: z.number().optional() }) });
    assert.deepEqual(await sendAndLeave(test, route(declining, decline), '{"revision":1}'), []);
    assert.equal(decline.mock.callCount(), 0);
  });

  it('leaves no upload waiting for its bytes', async (test) => {
    const form = new FormData();
    form.set('file', new Blob(['sku,price']));
    const uploading = route(posting(), (call) => receiveFile(call, 1));
    assert.deepEqual(await sendAndLeave(test, uploading, form), []);
  });

  it('logs no error for the wait that this ends, but hides no other', async (test) => {
    const failingWith = (error) => route(posting(), () => Promise.reject(error));
    assert.deepEqual(await sendAndLeave(test, failingWith(new WaitEnded(new Error('left')))), []);
    assert.equal((await sendAndLeave(test, failingWith(new Error('a bug')))).length, 1);
  });
});
