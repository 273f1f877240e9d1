// Phones offer to fill in a code when it is the only long number in its message.
import { badRequest } from '@lukluk/domain/api/problem';
import { composeMail } from '../../plumbing/mail/composeMail.js';
import { composeText } from '../../plumbing/sms/composeText.js';
import { requireTextable, takeTextForCode } from '../../plumbing/sms/textAllowance.js';
import { issueCode } from './codes.js';
import { TEXTS_PER_IP, TEXTS_PER_NUMBER } from './limits.js';

export function mailCode(services, claim, language) {
  const key = claim.userId ? 'addressCode' : 'code';
  return issueCode(services, claim, {
    send: (facts) =>
      services.mailer.send({ to: claim.address, ...composeMail(language, key, facts) }),
  });
}

export async function textCode(services, claim, language) {
  const { sms, rateLimits, settings } = services;
  const phone = claim.address;
  if (!sms) throw badRequest('sms_unavailable', 'This server does not send text messages.');
  requireTextable(settings, phone);
  await rateLimits.spend(TEXTS_PER_IP, claim.ip);
  return issueCode(services, claim, {
    limits: [[TEXTS_PER_NUMBER, phone]],
    pay: () => takeTextForCode(services),
    send: (facts) =>
      sms.send({
        to: phone,
        text: composeText(language, 'code', facts),
        validMinutes: facts.minutes,
      }),
  });
}
