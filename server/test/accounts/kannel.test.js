import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { createKannelSender } from '../../src/plumbing/sms/kannelSender.js';

/** A sender, and the queries that reach a stand-in for Kannel's sendsms address. */
async function startGateway(t, status, answer) {
  const received = [];
  const gateway = createServer((request, response) => {
    received.push(Object.fromEntries(new URLSearchParams(request.url.split('?')[1])));
    response.writeHead(status, { connection: 'close' }).end(answer);
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  t.after(() => gateway.close());
  const kannelUrl = `http://127.0.0.1:${gateway.address().port}/cgi-bin/sendsms?username=u&password=p`;
  return { sender: createKannelSender({ kannelUrl }), received };
}

test('a message reaches the gateway with the operator’s login', async (t) => {
  const { sender, received } = await startGateway(t, 202, '0: Accepted for delivery');
  const message = { to: '+6785551234', text: 'Thé & café' };
  await sender.send(message);
  assert.deepEqual(received, [{ username: 'u', password: 'p', charset: 'UTF-8', ...message }]);
});

test('a refusal is an error that quotes neither the login nor the message', async (t) => {
  const { sender } = await startGateway(t, 403, 'Authorization failed for sendsms');
  await assert.rejects(sender.send({ to: '+6785551234', text: '123456' }), {
    message: 'Kannel refused a message with status 403.',
  });
});
