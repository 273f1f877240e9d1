/** The mail server will never take this message, so trying again is no use. */
export class MailRefused extends Error {
  constructor(cause) {
    super(`The mail server refused a message: ${cause.message}`, { cause });
  }
}

/** The reason is the recipient's address. */
export class AddressRefused extends MailRefused {}

// RFC 3463: no such mailbox or domain, bad syntax, moved, takes no mail, disabled.
const BAD_ADDRESS = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1'];

// Servers also wait for the recipient, or the whole message, before they refuse our login, our
// sender, to relay, or to send more today.
const OUR_SET_UP = /^530|relay|auth|sender|send ?as|not verified|sending (limit|quota)/i;
const QUOTED_ADDRESS = /\S+@\S+/g;

const blamesSetUp = (response) => OUR_SET_UP.test(response.replace(QUOTED_ADDRESS, ''));

function blamesAddress(response) {
  const [, status] = /^\d{3}[ -](5\.\d+\.\d+)/.exec(response) ?? [];
  return status ? BAD_ADDRESS.includes(status) : !blamesSetUp(response);
}

/** Reads one of Nodemailer's errors. What the operator can mend stays a failure, to be retried. */
export function explainFailure(error) {
  const { code, command, response, responseCode = 0 } = error;
  if (responseCode < 500) return error;
  if (command === 'RCPT TO' && blamesAddress(response)) return new AddressRefused(error);
  return code === 'EMESSAGE' && !blamesSetUp(response) ? new MailRefused(error) : error;
}
