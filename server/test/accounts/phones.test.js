import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { codeSentTo } from '../../../test/support/codes.js';
import { createUser } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { guest, sms } = server;

async function confirmedUser(phone, fields) {
  const client = await createUser(server, { phone, ...fields });
  await client.post('/me/phone/code');
  await client.post('/me/phone/confirm', { code: codeSentTo(sms, phone) });
  return client;
}

async function signInBySms(typed, stored = typed) {
  await guest.post('/auth/code', { phone: typed });
  return guest.post('/auth/verify', { phone: typed, code: codeSentTo(sms, stored) });
}

test('a confirmed number signs in by a text in its owner’s language', async () => {
  const { user } = await confirmedUser('+6787710001', { language: 'fr' });
  const session = await signInBySms('771 0001', '+6787710001');
  assert.equal(session.user.id, user.id);
  assert.match(sms.messages.at(-1).text, /^Votre code Lukluk est \d{6}\./);
});

test('an unconfirmed or unknown number gets the same reply, and starts an account of its own', async () => {
  await confirmedUser('+6787710002');
  const { user } = await createUser(server, { phone: '+6787710003' });
  const reply = await guest.post('/auth/code', { phone: '+6787710002' });

  for (const phone of ['+6787710003', '+6787710004']) {
    assert.deepEqual(await guest.post('/auth/code', { phone }), reply);
    const session = await signInBySms(phone);
    assert.notEqual(session.user.id, user.id);
    assert.deepEqual(session.user, { ...session.user, email: null, phone, phoneConfirmed: true });
  }
});

test('a code that cannot be texted is reported, so that nobody waits for it', async (t) => {
  t.mock.method(sms, 'send', () => Promise.reject(new Error('Kannel is down')));
  t.mock.method(server.logger, 'error', () => {});
  await assert.rejects(guest.post('/auth/code', { phone: '7710005' }), { code: 'code_not_sent' });
});

test('changing the number clears its confirmation, and retyping it does not', async () => {
  const client = await confirmedUser('+6787710006');
  assert.equal((await client.patch('/me', { phone: '771-0006' })).phoneConfirmed, true);

  await guest.post('/auth/code', { phone: '+6787710006' });
  assert.equal((await client.patch('/me', { phone: '7710007' })).phoneConfirmed, false);
  const lateSignIn = { phone: '+6787710006', code: codeSentTo(sms, '+6787710006') };
  assert.notEqual((await guest.post('/auth/verify', lateSignIn)).user.id, client.user.id);
});

test('a code sent to one number cannot confirm another', async () => {
  const client = await createUser(server, { phone: '+6787710008' });
  await client.post('/me/phone/code');
  await client.patch('/me', { phone: '+6787710009' });
  const code = codeSentTo(sms, '+6787710008');
  await assert.rejects(client.post('/me/phone/confirm', { code }), { status: 400 });
});

test('a number signs in whoever confirmed it last', async () => {
  const former = await confirmedUser('+6787710010');
  const present = await confirmedUser('+6787710010');
  assert.equal((await signInBySms('+6787710010')).user.id, present.user.id);
  assert.equal((await former.get('/me')).phoneConfirmed, false);
});

test('SMS is offered only where there is a gateway', async (t) => {
  const plain = await startTestServer({ sms: undefined });
  t.after(() => plain.stop());

  assert.deepEqual(await guest.get('/auth/methods'), { sms: true });
  assert.deepEqual(await plain.guest.get('/auth/methods'), { sms: false });
  await assert.rejects(plain.guest.post('/auth/code', { phone: '7710011' }), {
    status: 400,
    code: 'sms_unavailable',
  });
});
