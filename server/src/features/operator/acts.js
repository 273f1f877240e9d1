import { OPERATOR_RECORD_DAYS } from '@lukluk/domain/operator/limits';
import { daysBefore } from '@lukluk/domain/time/days';
import sql from 'sql-template-tag';
import { insertion } from '../../plumbing/db/fragments.js';
import { holdsText } from '../../plumbing/db/holdsText.js';
import { newestFirst, toPageById } from '../../plumbing/db/paging.js';
import { tellOwners } from '../businesses/tellOwners.js';
import { contactAddress } from './operators.js';

/**
 * @typedef {object} Acting what every act of the operator has
 * @property {object} tx
 * @property {object} settings
 * @property {{ email: string }} operator
 * @property {string} reason
 * @property {Date} now
 */

/** `subject` names what was acted on, where that is not the `shop` itself. */
export function logAct({ tx, operator, reason, now }, kind, { shop, subject }) {
  const act = { kind, shopId: shop?.id, shopName: shop?.name, subject, reason };
  return tx.rows(sql`
    insert into operator_acts ${insertion({ ...act, operatorEmail: operator.email, createdAt: now })}`);
}

export const noticeFacts = ({ settings, reason }) => ({
  reason: reason && `“${reason}”`,
  contact: contactAddress(settings),
});

export const tellOwnersOf = (acting, kind, { shop, subject }) =>
  tellOwners(acting.tx, shop.id, `operatorNotices:${kind}`, {
    ...noticeFacts(acting),
    subject,
    link: `${acting.settings.publicUrl}/business/${shop.id}`,
  });

export async function logAndTell(acting, kind, about) {
  await logAct(acting, kind, about);
  await tellOwnersOf(acting, kind, about);
}

export async function listActs(db, { q, ...page }) {
  const acts = await db.rows(sql`
    select * from operator_acts
    where ${holdsText(['shop_name', 'subject', 'reason', 'operator_email'], q)} ${newestFirst('id', page)}`);
  return toPageById(acts, page);
}

export async function deleteOldRecords(db, now) {
  const longAgo = daysBefore(now, OPERATOR_RECORD_DAYS);
  await db.rows(sql`delete from operator_acts where created_at < ${longAgo}`);
  await db.rows(sql`delete from reports where closed_at < ${longAgo}`);
}
