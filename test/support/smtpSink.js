import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * A real SMTP server on loopback that keeps what it receives, as `{ to, from, subject, text,
 * headers }`. `to` lists the envelope's recipients. After `stop`, `start` takes the same port again.
 * `options` go to smtp-server.
 */
export async function startSmtpSink(options) {
  const messages = [];
  let smtp;
  let port = 0;

  function onData(stream, { envelope }, done) {
    const to = envelope.rcptTo.map(({ address }) => address);
    simpleParser(stream).then(({ from, subject, text, headers }) => {
      messages.push({ to, from: from.value[0].address, subject, text, headers });
      done();
    }, done);
  }

  async function start() {
    smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData,
      ...options,
    });
    // A sender that is cut off mid-message is the sender's concern, and must not end this process.
    smtp.on('error', () => {});
    await once(smtp.listen(port, '127.0.0.1'), 'listening');
    ({ port } = smtp.server.address());
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    start,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
