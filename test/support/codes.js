import { apiClient } from '../../dev/apiClient.js';

/** The code in the latest message that an outbox or an SMTP sink holds for an address or a number. */
export const codeSentTo = (outbox, address) =>
  outbox.messages
    .filter(({ to }) => [to].flat().includes(address))
    .map(({ text }) => /\b(\d{6}|\d{10})\b/.exec(text)?.[0])
    .findLast(Boolean);

/** A client that has signed in, or up, with the code sent to `{ email }` or `{ phone }`. */
export async function signInAt({ url, guest, mailer, sms }, { email, phone, ...fields }) {
  await guest.post('/auth/code', { email, phone, ...fields });
  const code = email ? codeSentTo(mailer, email) : codeSentTo(sms, phone);
  const session = await guest.post('/auth/verify', { email, phone, code, ...fields });
  return { ...session, ...apiClient(url, session.token) };
}
