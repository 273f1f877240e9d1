// The stand-in's answers are those of Kannel 1.4.5.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { startSilentServer } from '../../../test/support/silentServer.js';
import { createKannelSender } from '../../src/plumbing/sms/kannelSender.js';

const MESSAGE = { to: '+6785551234', text: 'Thé & café, 2+1' };

const senderTo = (port) =>
  createKannelSender({
    kannelUrl: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=u&password=p&from=+67822345`,
  });

/** A sender, and the queries that reach a stand-in for Kannel's sendsms address. */
async function startGateway(t, status = 202, answer = '0: Accepted for delivery') {
  const received = [];
  const gateway = createServer((request, response) => {
    received.push(Object.fromEntries(new URLSearchParams(request.url.split('?')[1])));
    response.writeHead(status, { connection: 'close' }).end(answer);
  }).listen(0, '127.0.0.1');
  await once(gateway, 'listening');
  t.after(() => gateway.close());
  return { sender: senderTo(gateway.address().port), received, gateway };
}

test('a message reaches the gateway with the login, its validity and every plus sign', async (t) => {
  const { sender, received } = await startGateway(t);
  await sender.send({ ...MESSAGE, validMinutes: 10 });
  const login = { username: 'u', password: 'p', from: '+67822345' };
  assert.deepEqual(received, [{ ...login, charset: 'UTF-8', validity: '10', ...MESSAGE }]);
});

test('letters that GSM lacks go as UCS-2', async (t) => {
  const { sender, received } = await startGateway(t);
  await sender.send({ ...MESSAGE, text: 'Votre commande est prête' });
  assert.equal(received[0].coding, '2');
});

test('a refusal gives the gateway’s reason, and neither the login nor the message', async (t) => {
  const { sender } = await startGateway(t, 400, 'Sender missing and no global set, rejected');
  await assert.rejects(sender.send(MESSAGE), {
    message: 'Kannel refused a message: 400 Sender missing and no global set, rejected',
  });
});

test('a gateway that hangs up is a failure', async (t) => {
  const { sender, gateway } = await startGateway(t);
  gateway.prependListener('request', ({ socket }) => socket.destroy());
  await assert.rejects(sender.send(MESSAGE), /Kannel cannot be reached/);
});

test('a gateway that hangs is given up', async (t) => {
  const sender = senderTo(await startSilentServer(t));
  await assert.rejects(sender.send(MESSAGE, { withinMs: 100 }), /reached: TimeoutError/);
});
