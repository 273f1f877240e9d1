import { conflict } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { lockByName } from '../../plumbing/db/locks.js';
import { sendNotice } from '../../plumbing/notices.js';
import { readdressMemberships } from '../members/members.js';
import { contactAddress } from '../operator/operators.js';
import { mailCode } from './codeMessages.js';
import { claimTo, redeemCode } from './codes.js';
import { EMAIL_CODES_PER_USER } from './limits.js';
import { lockUser, updateUser } from './users.js';

/** Makes an account for an address that was just proved, unless it has one already. */
export async function signUpByEmail(tx, email, { language }) {
  await lockByName(tx, email);
  await tx.rows(sql`
    insert into users (email, language) values (${email}, ${language}) on conflict do nothing`);
}

export async function sendEmailCode(services, call) {
  const { user, body } = call;
  await services.rateLimits.spendAsSender(EMAIL_CODES_PER_USER, user);
  return mailCode(services, claimTo(body.email, call), user.language);
}

/** Only someone who has proved the address learns that it has an account. */
export async function confirmEmail(services, call) {
  const { email, code } = call.body;
  await redeemCode(services, claimTo(email, call), code);
  return services.db.transaction(async (tx) => {
    await lockByName(tx, email);
    const user = await lockUser(tx, call.user.id);
    if (user.email === email) return user;
    if (await tx.row(sql`select from users where email = ${email}`)) {
      throw conflict('email_in_use', 'That address belongs to another account.');
    }
    await readdressMemberships(tx, user.id, email);
    const contact = contactAddress(services.settings);
    await sendNotice(tx, user, 'addressChanged', { email, contact });
    return updateUser(tx, user.id, { email });
  });
}
