import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient } from '../../../dev/apiClient.js';
import { codeSentTo } from '../../../test/support/codes.js';
import { createUser } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { guest } = server;

const PASSWORD = 'kava at sunset';

const signIn = (email, password) => guest.post('/auth/password', { email, password });

async function userWithPassword(password = PASSWORD) {
  const client = await createUser(server);
  await client.put('/me/password', { password });
  return { ...client, email: client.user.email };
}

async function resetPassword(email, password) {
  await guest.post('/auth/code', { email });
  return guest.post('/auth/verify', { email, password, code: codeSentTo(server.mailer, email) });
}

test('a password signs in, however the keyboard encodes its accents', async () => {
  const { email, user } = await userWithPassword('été à Éfaté'.normalize('NFD'));
  const session = await signIn(email.toUpperCase(), 'été à Éfaté'.normalize('NFC'));
  assert.equal(session.user.id, user.id);
  assert.equal(session.user.hasPassword, true);
});

test('a wrong password, no password and no account all get the same refusal', async () => {
  const emails = [
    (await userWithPassword()).email,
    (await createUser(server)).user.email,
    'nobody@example.com',
  ];
  for (const email of emails) {
    await assert.rejects(signIn(email, 'not the one'), {
      status: 401,
      code: 'wrong_credentials',
      details: {},
    });
  }
});

test('a password needs eight characters', async () => {
  await assert.rejects(userWithPassword('seven77'), { status: 400 });
});

test('a password sent with a wrong code is not kept', async () => {
  const { email } = await userWithPassword();
  const attempt = { email, code: '123456', password: 'taken over' };
  await assert.rejects(guest.post('/auth/verify', attempt), { status: 400 });
  await assert.rejects(signIn(email, attempt.password), { status: 401 });
});

test('changing a password takes the current one, and ends the other sessions', async () => {
  const phone = await userWithPassword();
  const laptop = apiClient(server.url, (await signIn(phone.email, PASSWORD)).token);
  const change = { password: 'a new password' };

  await assert.rejects(phone.put('/me/password', change), { status: 400 });
  await assert.rejects(phone.put('/me/password', { ...change, currentPassword: 'no' }), {
    status: 400,
  });
  await phone.put('/me/password', { ...change, currentPassword: PASSWORD });

  assert.ok(await phone.get('/me'));
  await assert.rejects(laptop.get('/me'), { status: 401 });
  await assert.rejects(signIn(phone.email, PASSWORD), { status: 401 });
  assert.ok(await signIn(phone.email, change.password));
});

test('a code resets a forgotten password, and ends the other sessions', async () => {
  const lostPhone = await userWithPassword();
  const { token } = await resetPassword(lostPhone.email, 'a new password');

  await assert.rejects(lostPhone.get('/me'), { status: 401 });
  assert.ok(await apiClient(server.url, token).get('/me'));
  assert.ok(await signIn(lostPhone.email, 'a new password'));
});

test('ten wrong passwords stop further tries, until the owner resets it by code', async () => {
  const { email } = await userWithPassword();
  for (let tries = 0; tries < 10; tries++) {
    await assert.rejects(signIn(email, `guess ${tries}`), { status: 401 });
  }
  await assert.rejects(signIn(email, PASSWORD), { status: 429 });

  await resetPassword(email, 'a new password');
  assert.ok(await signIn(email, 'a new password'));
});
