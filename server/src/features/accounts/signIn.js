// No reply from this file may differ by whether an address or a number has an account.
import { normalizePhone } from '@lukluk/domain/accounts/phone';
import { Problem } from '@lukluk/domain/api/problem';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import sql from 'sql-template-tag';
import { codeMail, codeText } from './codeMessages.js';
import { issueCode, redeemCode, wrongCode } from './codes.js';
import { checkPassword, storePassword } from './passwords.js';
import { allowText } from './phones.js';
import { createSession } from './sessions.js';
import { USER_COLUMNS } from './users.js';

const wrongCredentials = () =>
  new Problem(401, 'wrong_credentials', 'The e-mail address or the password is wrong.');

const ownsPhone = (phone) => sql`phone = ${phone} and phone_confirmed`;

async function mailCode(services, { body: { email, language }, ip, now }) {
  const reader = await services.db.row(sql`select language from users where email = ${email}`);
  return issueCode(services, { subject: email, ip, now }, (code) =>
    services.mailer.send({
      to: email,
      ...codeMail(language ?? reader?.language ?? LANGUAGES[0], code),
    }),
  );
}

async function textCode(services, { body, ip, now }) {
  const { db, sms, logger } = services;
  const phone = normalizePhone(body.phone);
  await allowText(services, { phone, ip });
  const reader = await db.row(sql`select language from users where ${ownsPhone(phone)}`);
  return issueCode(services, { subject: phone, ip, now }, (code) => {
    if (!reader) return;
    // Not awaited: the gateway's delay or failure would show that the number has an account.
    sms
      .send({ to: phone, text: codeText(body.language ?? reader.language, code) })
      .catch((err) => logger.error({ err }, 'code not sent'));
  });
}

export const sendSignInCode = (services, call) =>
  call.body.email ? mailCode(services, call) : textCode(services, call);

/** Signs in the user whom `condition` finds, if any. The lock keeps it true until that is done. */
const openSession = (db, condition, { now }) =>
  db.transaction(async (tx) => {
    const user = await tx.row(
      sql`select ${USER_COLUMNS} from users u where ${condition} for no key update`,
    );
    return user && { user, token: await createSession(tx, user.id, now) };
  });

export async function signInWithCode(services, call) {
  const { db } = services;
  const { email, code, password, language = LANGUAGES[0] } = call.body;
  const phone = normalizePhone(call.body.phone);
  await redeemCode(services, { ...call, subject: email ?? phone }, code);

  if (email) {
    // Only a new account takes the device's language: a borrowed phone must not change e-mails.
    await db.rows(sql`
      insert into users (email, language) values (${email}, ${language}) on conflict do nothing`);
  }
  const session = await openSession(db, email ? sql`email = ${email}` : ownsPhone(phone), call);
  if (!session) throw wrongCode();
  return password
    ? { ...session, user: await storePassword(services, session, password) }
    : session;
}

export async function signInWithPassword(services, call) {
  const account = await checkPassword(services, { ...call.body, ip: call.ip });
  if (!account) throw wrongCredentials();
  // The password may have been changed while it was being checked.
  const stillHasIt = sql`id = ${account.id} and password_hash = ${account.passwordHash}`;
  const session = await openSession(services.db, stillHasIt, call);
  if (!session) throw wrongCredentials();
  return session;
}
