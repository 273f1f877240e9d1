import { badRequest, conflict } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { codeText } from './codeMessages.js';
import { issueCode, redeemCode, wrongCode } from './codes.js';
import { TEXTS_PER_IP, TEXTS_PER_NUMBER, TEXTS_PER_USER } from './limits.js';
import { lockUser, updateUser } from './users.js';

/** Refuses unless there is a gateway, and the number may have another message. */
export async function allowText({ sms, rateLimits }, { phone, ip }) {
  if (!sms) throw badRequest('sms_unavailable', 'This server does not send text messages.');
  await rateLimits.spend(TEXTS_PER_IP, ip);
  await rateLimits.spend(TEXTS_PER_NUMBER, phone);
}

// A code that confirms a number for one user must neither sign in nor confirm another number.
const subjectOf = ({ id, phone }) => `confirm ${phone} for ${id}`;

export async function sendConfirmationCode(services, { user, ip, now }) {
  const { phone, language } = user;
  if (!phone) throw conflict('no_phone', 'Add a phone number first.');
  await services.rateLimits.spend(TEXTS_PER_USER, user.id);
  await allowText(services, { phone, ip });
  return issueCode(services, { subject: subjectOf(user), ip, now }, (code) =>
    services.sms.send({ to: phone, text: codeText(language, code) }),
  );
}

/** Numbers change hands, so whoever confirmed one last is the one that it signs in. */
export async function confirmPhone(services, { user, body, ip, now }) {
  await redeemCode(services, { subject: subjectOf(user), ip, now }, body.code);
  return services.db.transaction(async (tx) => {
    await tx.rows(sql`select pg_advisory_xact_lock(hashtext(${user.phone}))`);
    const { phone } = await lockUser(tx, user.id);
    if (phone !== user.phone) throw wrongCode();
    await tx.rows(
      sql`update users set phone_confirmed = false where phone = ${phone} and phone_confirmed`,
    );
    return updateUser(tx, user.id, { phoneConfirmed: true });
  });
}
