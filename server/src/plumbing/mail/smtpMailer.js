import nodemailer from 'nodemailer';
import { explainFailure } from './refusals.js';

// Someone who waits for a code must hear of a failure before the app gives up, at 20 seconds.
const WITHIN_MS = 12_000;

/**
 * The mail interface, `send({ to, subject, text }, { withinMs })`, over SMTP. It throws
 * `MailRefused` where the refusal is final.
 */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const { password, searchParams } = new URL(smtpUrl);
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    // Otherwise the password goes in clear to a server that offers no STARTTLS.
    ...(password && !searchParams.has('requireTLS') && { requireTLS: true }),
  });
  return {
    async send({ to, subject, text }, { withinMs = WITHIN_MS } = {}) {
      const signal = AbortSignal.timeout(withinMs);
      try {
        await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text, signal });
      } catch (error) {
        throw explainFailure(error);
      }
    },
  };
}
