import sql from 'sql-template-tag';
import { IS_ENABLED_OWNER } from '../members/owners.js';
import { contactAddress } from '../operator/operators.js';
import { passesFor } from './lookAlikes.js';
import { tellOwners } from './tellOwners.js';

/** An owner of a verified shop may give its name to a branch. */
const readOthersVerifiedNames = (tx, { businessId, userId }) =>
  tx.rows(sql`
    select name from businesses
    where verified and id <> ${businessId} and id not in (
      select business_id from memberships where user_id = ${userId} and ${IS_ENABLED_OWNER})
    order by id`);

/**
 * Call once `member` has named a shop, with what it was `before` if this is a new name. A name that
 * passes for a verified shop's waits for the operator, and a verified mark stays with the old name.
 */
export async function checkName(tx, member, { name, before }, settings) {
  const isAlike = passesFor(name);
  const { businessId } = member;
  const isRespelt = Boolean(before) && isAlike(before.name);
  const wasAllowed = (other) => isRespelt && !before.resembles && passesFor(before.name)(other);
  const resembles =
    (await readOthersVerifiedNames(tx, member))
      .map((shop) => shop.name)
      .find((other) => isAlike(other) && !wasAllowed(other)) ?? null;
  const losesMark = before?.verified && !isRespelt;
  if (!losesMark && resembles === (before?.resembles ?? null)) return;

  await tx.rows(sql`
    update businesses set resembles = ${resembles}, verified = verified and ${!losesMark}
    where id = ${businessId}`);
  const facts = { resembles, contact: contactAddress(settings) };
  if (losesMark) await tellOwners(tx, businessId, 'operatorNotices:markLost', facts);
  if (resembles) await tellOwners(tx, businessId, 'operatorNotices:nameWaits', facts);
}
