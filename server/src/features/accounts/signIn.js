// No reply from this file may differ by whether an address or a number has an account.
import { normalizePhone } from '@lukluk/domain/accounts/phone';
import { Problem } from '@lukluk/domain/api/problem';
import { LANGUAGES } from '@lukluk/domain/text/languages';
import sql from 'sql-template-tag';
import { mailCode, redeemTextedCode, textCode } from './codeMessages.js';
import { claimTo, redeemCode, wrongCode } from './codes.js';
import { signUpByEmail } from './emails.js';
import { checkPassword, storePassword } from './passwords.js';
import { ownsPhone, signUpByPhone } from './phones.js';
import { createSession } from './sessions.js';
import { USER_COLUMNS } from './users.js';

const wrongCredentials = () =>
  new Problem(401, 'wrong_credentials', 'The e-mail address or the password is wrong.');

const BY_EMAIL = { send: mailCode, redeem: redeemCode, signUp: signUpByEmail };
const BY_PHONE = { send: textCode, redeem: redeemTextedCode, signUp: signUpByPhone };

/** The address or number in a body, the `condition` that finds its account, and its way's steps. */
function wayIn({ email, phone: typed }) {
  if (email) return { ...BY_EMAIL, address: email, condition: sql`email = ${email}` };
  const phone = normalizePhone(typed);
  return { ...BY_PHONE, address: phone, condition: ownsPhone(phone) };
}

export async function sendSignInCode(services, call) {
  const { language } = call.body;
  const { address, condition, send } = wayIn(call.body);
  const reader = await services.db.row(sql`select language from users where ${condition}`);
  return send(services, claimTo(address, call), language ?? reader?.language ?? LANGUAGES[0]);
}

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
  const { code, password, language = LANGUAGES[0] } = call.body;
  const { address, condition, redeem, signUp } = wayIn(call.body);
  await redeem(services, claimTo(address, call), code);

  // Only a new account takes the device's language: a borrowed phone must not change e-mails.
  await db.transaction((tx) => signUp(tx, address, { language, now: call.now }));
  const session = await openSession(db, condition, call);
  if (!session) throw wrongCode();
  return password && session.user.email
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
