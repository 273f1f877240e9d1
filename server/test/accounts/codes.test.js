import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { apiClient } from '../../../dev/apiClient.js';
import { codeSentTo } from '../../../test/support/codes.js';
import { createUser } from '../../../test/support/factories.js';
import { startTestServer } from '../../../test/support/testServer.js';

const server = await startTestServer();
after(() => server.stop());
const { guest, mailer, clock } = server;

const MINUTE_MS = 60_000;
const isWrongCode = ({ details }) => details.fields?.code.code === 'wrong_code';

const newAddress = () => `${randomUUID()}@example.com`;
const otherThan = (code) => (code === '000000' ? '111111' : '000000');
const verify = (email, code) => guest.post('/auth/verify', { email, code });

async function askCode(email, fields) {
  await guest.post('/auth/code', { email, ...fields });
  return codeSentTo(mailer, email.trim().toLowerCase());
}

async function guessWrong(email, code, times) {
  for (let tries = 0; tries < times; tries++) {
    await assert.rejects(verify(email, otherThan(code)), isWrongCode);
  }
}

test('a code creates one account, whatever the case and outer spaces of the address', async () => {
  const typed = ' First.Last@Example.com ';
  const first = await verify(typed, await askCode(typed));
  const second = await verify('first.last@example.com', await askCode('FIRST.LAST@example.com'));

  assert.equal(second.user.id, first.user.id);
  assert.equal(
    (await apiClient(server.url, first.token).get('/me')).email,
    'first.last@example.com',
  );
});

test('a code may be typed with a space in it', async () => {
  const email = newAddress();
  const code = await askCode(email);
  assert.ok(await verify(email, `${code.slice(0, 3)} ${code.slice(3)}`));
});

test('a code works once, even when several calls race with it', async () => {
  const email = newAddress();
  const code = await askCode(email);
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => verify(email, code)));
  assert.equal(outcomes.filter(({ status }) => status === 'fulfilled').length, 1);
});

test('a code works only for its own address', async () => {
  await assert.rejects(verify(newAddress(), await askCode(newAddress())), isWrongCode);
});

test('a code lasts ten minutes', async (t) => {
  t.after(() => clock.runFrom(Date.now()));
  const [early, late] = [newAddress(), newAddress()];
  const sentAt = Date.now();
  clock.stopAt(sentAt);
  const codes = [await askCode(early), await askCode(late)];

  clock.stopAt(sentAt + 10 * MINUTE_MS - 1);
  assert.ok(await verify(early, codes[0]));
  clock.stopAt(sentAt + 10 * MINUTE_MS);
  await assert.rejects(verify(late, codes[1]), isWrongCode);
});

test('a code allows five tries', async () => {
  const email = newAddress();
  const code = await askCode(email);
  await guessWrong(email, code, 4);
  assert.ok(await verify(email, code));

  const next = await askCode(email);
  await guessWrong(email, next, 5);
  await assert.rejects(verify(email, next), isWrongCode);
});

test('an address gets ten unused codes an hour, and its neighbours are not held up', async () => {
  const email = newAddress();
  for (let asked = 0; asked < 10; asked++) await askCode(email);
  await assert.rejects(askCode(email), { status: 429 });
  assert.ok(await askCode(newAddress()));
});

test('someone who uses each code can sign in again and again', async () => {
  const email = newAddress();
  for (let visits = 0; visits < 16; visits++) assert.ok(await verify(email, await askCode(email)));
});

test('the reply is the same with or without an account', async () => {
  const { user } = await createUser(server);
  assert.deepEqual(
    await guest.post('/auth/code', { email: user.email }),
    await guest.post('/auth/code', { email: newAddress() }),
  );
});

test('neither a code nor a token is stored in clear', async () => {
  const email = newAddress();
  const code = await askCode(email);
  const { codeHash } = await server.db.row(
    sql`select * from one_time_codes where subject = ${email}`,
  );
  assert.match(codeHash, /^\$argon2id\$/);

  const { token, user } = await verify(email, code);
  const { tokenHash } = await server.db.row(sql`select * from sessions where user_id = ${user.id}`);
  assert.ok(!['utf8', 'base64url'].some((encoding) => tokenHash.toString(encoding) === token));
});

test('the mail is in the language asked for, or else in the one that the account has', async () => {
  const email = newAddress();
  const code = await askCode(email, { language: 'fr' });
  assert.match(mailer.messages.at(-1).subject, /^Votre code/);
  assert.deepEqual(mailer.messages.at(-1).text.match(/\d{3,}/g), [code]);

  await guest.post('/auth/verify', { email, code, language: 'fr' });
  await askCode(email);
  assert.match(mailer.messages.at(-1).subject, /^Votre code/);
});

test('signing in on a device in another language leaves the language of e-mails', async () => {
  const email = newAddress();
  const password = 'kava at sunset';
  await guest.post('/auth/verify', { email, code: await askCode(email), password, language: 'fr' });

  const code = await askCode(email);
  const byCode = await guest.post('/auth/verify', { email, code, language: 'en' });
  assert.equal(byCode.user.language, 'fr');
  const byPassword = await guest.post('/auth/password', { email, password, language: 'en' });
  assert.equal(byPassword.user.language, 'fr');
});

test('a code that cannot be mailed is reported, so that nobody waits for it', async (t) => {
  t.mock.method(mailer, 'send', () => Promise.reject(new Error('SMTP is down')));
  t.mock.method(server.logger, 'error', () => {});
  await assert.rejects(askCode(newAddress()), { status: 503, code: 'code_not_sent' });
});

test('signing out ends that session and no other', async () => {
  const phone = await createUser(server);
  const { email } = phone.user;
  const laptop = apiClient(server.url, (await verify(email, await askCode(email))).token);

  await phone.post('/auth/sign-out');
  await assert.rejects(phone.get('/me'), { status: 401 });
  assert.ok(await laptop.get('/me'));
});

test('a session ends after 90 days', async (t) => {
  t.after(() => clock.runFrom(Date.now()));
  const client = await createUser(server);
  clock.stopAt(Date.now() + 91 * 24 * 60 * MINUTE_MS);
  await assert.rejects(client.get('/me'), { status: 401 });
});
