import assert from 'node:assert/strict';
import { after, beforeEach, describe, it } from 'node:test';
import { eventually } from '../../../test/support/eventually.js';
import { startSilentServer } from '../../../test/support/silentServer.js';
import { startSmtpSink } from '../../../test/support/smtpSink.js';
import { startTestServer } from '../../../test/support/testServer.js';
import { createLogger } from '../../src/plumbing/logger.js';
import { deliver } from '../../src/plumbing/mail/deliver.js';
import { createSmtpMailer } from '../../src/plumbing/mail/smtpMailer.js';

const MESSAGE = { to: 'mere@example.com', subject: 'Hello', text: 'Halo' };

const mailerAt = (smtpUrl) => createSmtpMailer({ smtpUrl, mailFrom: 'hello@lukluk.test' });
const reply = (responseCode, text) => Object.assign(new Error(text), { responseCode });

describe('a mail server that says no', async () => {
  let toRecipient, toMessage;
  beforeEach(() => ([toRecipient, toMessage] = []));
  const sink = await startSmtpSink({
    onRcptTo: (address, session, done) => done(toRecipient),
    onData: (stream, session, done) => stream.resume().on('end', () => done(toMessage)),
  });
  const logger = createLogger('silent');
  const server = await startTestServer({ mailer: mailerAt(sink.url), logger });
  after(() => server.stop().then(sink.stop));
  const askCode = () => server.guest.post('/auth/code', { email: MESSAGE.to });

  for (const text of [
    '5.1.1 User unknown in relay recipient table',
    'No such user here',
    '<ports.authority@example.com>: no such user',
  ]) {
    it(`to an address (${text}) is not asked again, and sign-in blames the field`, async () => {
      toRecipient = reply(550, text);
      await assert.doesNotReject(deliver(server, MESSAGE));
      await assert.rejects(
        askCode(),
        ({ details }) => details.fields.email.code === 'undeliverable',
      );
    });
  }

  it('to a message is not asked again', async () => {
    toMessage = reply(554, '5.6.0 Message rejected');
    await assert.doesNotReject(deliver(server, MESSAGE));
    await assert.rejects(askCode(), { status: 503, code: 'code_not_sent' });
  });

  for (const refusal of [
    reply(550, '5.4.5 Daily user sending limit exceeded'),
    reply(550, 'The from address does not match a verified Sender Identity'),
    reply(554, 'Message rejected: Email address is not verified'),
  ]) {
    it(`to our account, after the message (${refusal.message}), loses no e-mail`, async () => {
      toMessage = refusal;
      await assert.rejects(deliver(server, MESSAGE), { responseCode: refusal.responseCode });
    });
  }

  for (const refusal of [
    reply(451, '4.7.1 Try again later'),
    reply(554, '5.7.1 Relay access denied'),
    reply(550, 'relay not permitted'),
  ]) {
    it(`for now, or to our set-up (${refusal.message}), loses no e-mail`, async () => {
      toRecipient = refusal;
      await assert.rejects(deliver(server, MESSAGE), { responseCode: refusal.responseCode });
      await assert.rejects(askCode(), { status: 503, code: 'code_not_sent' });
    });
  }
});

describe('a mail server that hangs', () => {
  it('before its greeting is given up', async (test) => {
    const mailer = mailerAt(`smtp://127.0.0.1:${await startSilentServer(test)}`);
    await assert.rejects(mailer.send(MESSAGE, { withinMs: 100 }), { code: 'EABORT' });
  });

  it('in mid-conversation is given up, and its connection closed', async (test) => {
    const onClose = test.mock.fn();
    // The time runs out at the recipient, however long a loaded machine takes to get there.
    const time = new AbortController();
    test.mock.method(AbortSignal, 'timeout', () => time.signal);
    const sink = await startSmtpSink({ onRcptTo: () => time.abort(), onClose });
    test.after(sink.stop);
    await assert.rejects(mailerAt(sink.url).send(MESSAGE), { code: 'EABORT' });
    await eventually(() => onClose.mock.callCount() === 1);
  });
});

it('a password goes without TLS only if the address says so', async (test) => {
  const onAuth = test.mock.fn((login, session, done) => done(null, { user: login.username }));
  const sink = await startSmtpSink({ disabledCommands: ['STARTTLS'], onAuth });
  test.after(sink.stop);
  const url = sink.url.replace('//', '//lukluk:secret@');

  await assert.rejects(mailerAt(url).send(MESSAGE), { code: 'ETLS' });
  assert.equal(onAuth.mock.callCount(), 0);
  await mailerAt(`${url}?requireTLS=false`).send(MESSAGE);
  assert.equal(sink.messages.length, 1);
});
