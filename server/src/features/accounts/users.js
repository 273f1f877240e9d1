import { normalizePhone } from '@lukluk/domain/accounts/phone';
import { signInRequired } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { assignments } from '../../plumbing/db/fragments.js';

/** Of `users u`. */
export const USER_COLUMNS = sql`
  u.id, u.email, u.name, u.phone, u.phone_confirmed, u.language, u.created_at,
  u.password_hash is not null as has_password`;

/** Holds the account until the transaction ends. It may have been deleted since the call began. */
export async function lockUser(tx, userId) {
  const user = await tx.row(
    sql`select ${USER_COLUMNS} from users u where id = ${userId} for no key update`,
  );
  if (!user) throw signInRequired();
  return user;
}

export const updateUser = (tx, userId, fields) =>
  tx.row(
    sql`update users u set ${assignments(fields)} where id = ${userId} returning ${USER_COLUMNS}`,
  );

export const updateProfile = (db, userId, changes) =>
  db.transaction(async (tx) => {
    const current = await lockUser(tx, userId);
    const phone = normalizePhone(changes.phone) ?? current.phone;
    const phoneConfirmed = current.phoneConfirmed && phone === current.phone;
    return updateUser(tx, userId, { ...changes, phone, phoneConfirmed });
  });
