// Phones offer to fill in a code when it is the only long number in its message.
import { CODE_MINUTES as minutes } from '@lukluk/domain/accounts/schemas';
import { composeMail } from '../../plumbing/mail/composeMail.js';
import { stringsIn } from '../../plumbing/strings.js';

export const codeMail = (language, code) => composeMail(language, 'code', { code, minutes });

export const codeText = (language, code) =>
  stringsIn(language, 'messages')('code.sms', { code, minutes });
