import { formatPhone } from '@lukluk/domain/accounts/contact';
import { normalizePhone } from '@lukluk/domain/accounts/phone';
import { conflict, notFound } from '@lukluk/domain/api/problem';
import { daysBefore } from '@lukluk/domain/time/days';
import sql from 'sql-template-tag';
import { holdsText } from '../../plumbing/db/holdsText.js';
import { newestFirst, toPageById } from '../../plumbing/db/paging.js';
import { sendNotice } from '../../plumbing/notices.js';
import { requireTextable } from '../../plumbing/sms/textAllowance.js';
import { giveAccountBack, ownsPhone } from '../accounts/phones.js';
import { USER_COLUMNS } from '../accounts/users.js';
import { endInvitationsFrom } from '../members/invitationEnds.js';
import { logAct, noticeFacts } from './acts.js';
import { SHOP_NAME_JSON } from './fragments.js';
import { isOperator } from './operators.js';

const SELECT_USERS = sql`
  select ${USER_COLUMNS}, u.suspended, to_json(array(
    select ${SHOP_NAME_JSON} from memberships m join businesses b on b.id = m.business_id
    where m.user_id = u.id order by b.id
  )) as shops
  from users u`;

export async function findUsers(db, { q, ...page }) {
  const users = await db.rows(sql`
    ${SELECT_USERS} where ${holdsText(['u.name', 'u.email', 'u.phone'], q)}
    ${newestFirst('u.id', page)}`);
  return toPageById(users, page);
}

/** A suspended user is signed out everywhere, and `createSession` refuses them. */
export async function decideOnUser(acting, { userId, suspended }) {
  const { tx, settings } = acting;
  const user = await tx.row(sql`${SELECT_USERS} where u.id = ${userId} for no key update`);
  if (!user) throw notFound('user');
  if (user.suspended === suspended) return user;
  if (suspended && isOperator(settings, user)) {
    throw conflict('is_operator', 'An operator cannot be suspended.');
  }

  await tx.rows(sql`update users set suspended = ${suspended} where id = ${userId}`);
  await tx.rows(sql`delete from sessions where user_id = ${userId}`);
  await endInvitationsFrom(tx, userId);
  const kind = suspended ? 'suspendUser' : 'reinstateUser';
  await logAct(acting, kind, { subject: user.email ?? user.phone });
  await sendNotice(tx, user, `operatorNotices:${kind}`, noticeFacts(acting));
  return { ...user, suspended };
}

/** Has `phone` sign in to the account, for someone whose number has lapsed or changed. */
export async function restoreAccount(acting, { userId, phone: typed }) {
  const { tx, settings, now } = acting;
  const phone = normalizePhone(typed);
  requireTextable(settings, phone);
  const alreadyBack = await tx.row(sql`
    ${SELECT_USERS} where u.id = ${userId} and ${ownsPhone(phone)}
      and last_used_at > ${daysBefore(now, 1)}`);
  if (alreadyBack) return alreadyBack;
  const user = await giveAccountBack(tx, { userId, phone }, now);
  if (!user) throw notFound('user');

  await logAct(acting, 'restoreAccount', { subject: `${user.email ?? user.name} ${phone}` });
  const facts = { ...noticeFacts(acting), phone: formatPhone(phone), link: settings.publicUrl };
  await sendNotice(tx, user, 'operatorNotices:restoreAccount', facts);
  return tx.row(sql`${SELECT_USERS} where u.id = ${userId}`);
}
