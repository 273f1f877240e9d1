import { conflict } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';

/** Of a row of memberships. Someone who is only invited owns nothing yet. */
export const IS_ENABLED_OWNER = sql`role = 'owner' and enabled and user_id is not null`;

/**
 * The last-owner rule. Call it with the shop locked, after a change to its members: it undoes the
 * transaction if no enabled owner is left, and passes `ownerId` on if that owner has gone.
 */
export async function keepAnOwner(tx, businessId) {
  const { name, ownerId, heirId } = await tx.row(sql`
    select b.name, b.owner_id, (
      select user_id from memberships
      where business_id = b.id and ${IS_ENABLED_OWNER}
      order by user_id = b.owner_id desc, id limit 1
    ) as heir_id
    from businesses b where b.id = ${businessId}`);
  if (!heirId) {
    throw conflict('last_owner', `${name} must keep at least one owner.`, { shopName: name });
  }
  if (heirId !== ownerId) {
    await tx.rows(sql`update businesses set owner_id = ${heirId} where id = ${businessId}`);
  }
}
