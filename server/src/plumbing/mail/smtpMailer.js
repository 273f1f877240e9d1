import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

/** The mail interface, `send({ to, subject, text })`, over SMTP. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 3 * TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text });
    },
  };
}
