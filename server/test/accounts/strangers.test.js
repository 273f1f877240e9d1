import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { codeSentTo } from '../../../test/support/codes.js';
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

test('behind the stranger’s own IP address, the owner gets in with a longer code', async () => {
  const anyone = visitor('three@example.com', '192.0.2.1');
  await anyone.missThreeCodes();
  const code = await anyone.ask();
  assert.equal(code.length, 10);
  assert.ok(await anyone.enter(code));
});

test('many IP addresses together get 30 guesses at six digits, and still lock nobody out', async () => {
  const [first, second, third] = [1, 2, 3].map((host) =>
    visitor('four@example.com', `192.0.2.${host}`, `key ${host}`),
  );
  const hoarded = await third.ask();
  await first.missThreeCodes();
  await second.missThreeCodes();
  await assert.rejects(third.enter(hoarded), { status: 429 });

  const code = await third.ask();
  assert.equal(code.length, 10);
  assert.ok(await third.enter(code));
});
