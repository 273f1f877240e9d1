import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { codeSentTo } from '../../../test/support/codes.js';
import { UNUSED_TEXTS_PER_IP } from '../../src/features/accounts/limits.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer({ env: { TRUSTED_PROXIES: '1' } });
after(() => server.stop());

/** Someone at an IP address who tries to sign in as `email`. */
function visitor(email, ip, deviceKey) {
  const post = (path, body) =>
    server.guest.post(path, { email, deviceKey, ...body }, { 'x-forwarded-for': ip });
  const ask = () => post('/auth/code').then(() => codeSentTo(server.mailer, email));
  const enter = (code) => post('/auth/verify', { code });
  async function miss(times, code) {
    for (let tries = 0; tries < times; tries++) {
      await assert.rejects(enter(code === '000000' ? '111111' : '000000'), { status: 400 });
    }
  }
  async function missThreeCodes() {
    for (let round = 0; round < 3; round++) await miss(5, await ask());
  }
  return { ask, enter, miss, missThreeCodes };
}

test('guesses with no code to hit cost the owner nothing', async () => {
  const anyone = visitor('one@example.com', '192.0.2.1');
  await anyone.miss(40);
  const code = await anyone.ask();
  assert.equal(code.length, 6);
  assert.ok(await anyone.enter(code));
});

test('a stranger can neither use up nor replace the code of the owner’s device', async () => {
  const owner = visitor('two@example.com', '192.0.2.1', 'a secret');
  const stranger = visitor('two@example.com', '192.0.2.2');
  const code = await owner.ask();
  await assert.rejects(stranger.enter(code), { status: 400 });
  await stranger.missThreeCodes();
  assert.ok(await owner.enter(code));
});

test('after fifteen wrong codes from its own IP address, a client with no key gets in with six digits', async () => {
  const anyone = visitor('three@example.com', '192.0.2.1');
  await anyone.missThreeCodes();
  const code = await anyone.ask();
  assert.equal(code.length, 6);
  assert.ok(await anyone.enter(code));
});

test('one IP address gets 30 guesses at six digits, and leaves some for the others', async () => {
  const [stranger, owner] = [1, 2].map((host) => visitor('five@example.com', `192.0.2.${host}`));
  await stranger.missThreeCodes();
  await stranger.missThreeCodes();
  await assert.rejects(stranger.enter(await stranger.ask()), { status: 429 });
  assert.ok(await owner.enter(await owner.ask()));
});

test('many IP addresses together get 45 guesses at six digits, and still lock nobody out', async () => {
  const [owner, ...strangers] = [1, 2, 3, 4].map((host) =>
    visitor('four@example.com', `192.0.2.${host}`, `key ${host}`),
  );
  const hoarded = await owner.ask();
  for (const stranger of strangers) await stranger.missThreeCodes();
  await assert.rejects(owner.enter(hoarded), { status: 429 });

  const code = await owner.ask();
  assert.equal(code.length, 10);
  assert.ok(await owner.enter(code));
});

async function useUpCodes(email) {
  const [owner, stranger] = ['mine', 'theirs'].map((key) => visitor(email, '192.0.2.1', key));
  for (let asked = 0; asked < 10; asked++) await stranger.ask();
  return { owner, stranger };
}

test('a stranger who keeps asking for codes neither floods the owner nor keeps them out', async () => {
  const email = 'six@example.com';
  const { owner, stranger } = await useUpCodes(email);
  await stranger.miss(6, await stranger.ask());
  const code = await owner.ask();
  await stranger.ask();

  assert.equal(server.mailer.messages.filter(({ to }) => to === email).length, 11);
  assert.ok(await owner.enter(code));
  await assert.rejects(stranger.enter(code), { status: 400 });
});

test('strangers elsewhere who use up the codes do not keep out a client with no key', async () => {
  const email = 'eight@example.com';
  const [owner, ...strangers] = [1, 2, 3, 4].map((host) => visitor(email, `192.0.2.${host}`));
  for (const stranger of strangers) for (let asked = 0; asked < 10; asked++) await stranger.ask();
  await strangers[0].miss(5, codeSentTo(server.mailer, email));

  assert.ok(await owner.enter(await owner.ask()));
  assert.equal(server.mailer.messages.filter(({ to }) => to === email).length, 30);
});

test('a long code is sent afresh if it did not go out, or has run out', async (t) => {
  t.after(() => server.clock.runFrom(Date.now()));
  const { owner } = await useUpCodes('seven@example.com');
  t.mock.method(server.logger, 'error', () => {});
  t.mock.method(server.mailer, 'send', () => Promise.reject(new Error('down')), { times: 1 });
  await assert.rejects(owner.ask(), { status: 503 });
  const code = await owner.ask();
  assert.equal(code.length, 10);

  server.clock.stopAt(Date.now() + 31 * 60_000);
  await assert.rejects(owner.enter(code), { status: 400 });
  assert.ok(await owner.enter(await owner.ask()));
});

test('a number whose texts for the day are used up still signs in', async () => {
  const phone = '+6785550020';
  const ask = (deviceKey, host) =>
    server.guest.post('/auth/code', { phone, deviceKey }, { 'x-forwarded-for': `192.0.2.${host}` });
  for (let host = 1; host <= 22; host++) await ask('theirs', host);
  await ask('mine', 99);

  assert.equal(server.sms.messages.length, 21);
  const code = codeSentTo(server.sms, phone);
  assert.ok(await server.guest.post('/auth/verify', { phone, code, deviceKey: 'mine' }));
});

test('an IP address is held to account only for the texts that nobody entered', async () => {
  const [phone, ip] = ['+6785550021', '192.0.2.100'];
  const post = (path, body) =>
    server.guest.post(path, { phone, ...body }, { 'x-forwarded-for': ip });
  await server.rateLimits.spend(UNUSED_TEXTS_PER_IP, ip, UNUSED_TEXTS_PER_IP.times - 1);
  await post('/auth/code');
  await post('/auth/verify', { code: codeSentTo(server.sms, phone) });
  await post('/auth/code');
  await assert.rejects(post('/auth/code'), { status: 429 });
});
