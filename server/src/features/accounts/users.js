import { normalizePhone } from '@lukluk/domain/accounts/phone';
import { conflict, invalidField, signInRequired } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { assignments } from '../../plumbing/db/fragments.js';

/** Of `users u`. */
export const USER_COLUMNS = sql`
  u.id, u.email, u.name, u.phone, u.phone_confirmed, u.pending_phone, u.language, u.created_at,
  u.password_hash is not null as has_password`;

/** Holds the account until the transaction ends. It may have been deleted since the call began. */
export async function lockUser(tx, userId) {
  const user = await tx.row(
    sql`select ${USER_COLUMNS} from users u where id = ${userId} for no key update`,
  );
  if (!user) throw signInRequired();
  return user;
}

export function requireEmail({ email }) {
  if (!email) throw conflict('email_required', 'Add an e-mail address to your account first.');
}

export const updateUser = (tx, userId, fields) =>
  tx.row(
    sql`update users u set ${assignments(fields)} where id = ${userId} returning ${USER_COLUMNS}`,
  );

/** A mistyped number must not shut an account that has no other way in, so there it only waits. */
function phoneChanges(user, phone) {
  if (phone === undefined) return { phone: user.phone };
  if (phone === user.phone) return { phone, pendingPhone: null };
  if (user.email) return { phone, phoneConfirmed: false, pendingPhone: null };
  if (!phone) throw invalidField('phone', 'required', 'is the only way into this account');
  return { phone: user.phone, pendingPhone: phone };
}

export const updateProfile = (db, userId, changes) =>
  db.transaction(async (tx) => {
    const user = await lockUser(tx, userId);
    const phone = normalizePhone(changes.phone);
    return updateUser(tx, userId, { ...changes, ...phoneChanges(user, phone) });
  });
