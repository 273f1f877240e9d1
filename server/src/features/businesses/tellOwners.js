import { visibleLine } from '@lukluk/domain/text/visibleLine';
import sql from 'sql-template-tag';
import { sendNotice } from '../../plumbing/notices.js';
import { USER_COLUMNS } from '../accounts/users.js';
import { IS_ENABLED_OWNER } from '../members/owners.js';

/** Sends a notice to each of a shop's owners. Its facts gain the name of the `shop`. */
export async function tellOwners(tx, businessId, key, facts, cause) {
  const owners = await tx.rows(sql`
    select ${USER_COLUMNS}, (select name from businesses where id = ${businessId}) as shop
    from users u where u.id in (
      select user_id from memberships where business_id = ${businessId} and ${IS_ENABLED_OWNER})`);
  for (const owner of owners) {
    await sendNotice(tx, owner, key, { shop: visibleLine(owner.shop), ...facts }, cause);
  }
}
