// Phones offer to fill in a code when it is the only long number in its message.
import { badRequest } from '@lukluk/domain/api/problem';
import { composeMail } from '../../plumbing/mail/composeMail.js';
import { composeText } from '../../plumbing/sms/composeText.js';
import { requireTextable, takeTextForCode } from '../../plumbing/sms/textAllowance.js';
import { issueCode, redeemCode } from './codes.js';
import { TEXTS_PER_NUMBER, UNUSED_TEXTS_PER_IP } from './limits.js';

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
  return issueCode(services, claim, {
    limits: [[TEXTS_PER_NUMBER, phone]],
    async pay() {
      await rateLimits.spend(UNUSED_TEXTS_PER_IP, claim.ip);
      await takeTextForCode(services);
    },
    send: (facts) =>
      sms.send({
        to: phone,
        text: composeText(language, 'code', facts),
        validMinutes: facts.minutes,
      }),
  });
}

export async function redeemTextedCode(services, claim, code) {
  await redeemCode(services, claim, code);
  await services.rateLimits.giveBack(UNUSED_TEXTS_PER_IP, claim.ip);
}
