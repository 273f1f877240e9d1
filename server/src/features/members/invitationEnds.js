// An invitation ends when it expires, or when its sender could no longer make it.
import { rolesManagedBy } from '@lukluk/domain/businesses/roles';
import sql from 'sql-template-tag';

/** Of `memberships m`. Those who have joined never expire. */
export const isUnexpired = (now) => sql`(m.expires_at <= ${now}) is not true`;

export const deleteExpiredInvitations = (db, now) =>
  db.rows(sql`delete from memberships m where not ${isUnexpired(now)}`);

export async function endUnbackedInvitations(tx, businessId) {
  const senders = await tx.rows(sql`
    select m.id, m.role, sender.role as sender_role
    from memberships m cross join unnest(m.sender_ids) as sender_id
    left join memberships sender
      on (sender.business_id, sender.user_id) = (m.business_id, sender_id) and sender.enabled
    where m.business_id = ${businessId} and m.user_id is null`);
  const ids = senders
    .filter(({ role, senderRole }) => !rolesManagedBy(senderRole).includes(role))
    .map(({ id }) => id);
  await tx.rows(sql`delete from memberships where id = any(${ids})`);
}

export const endInvitationsFrom = (tx, userId) =>
  tx.rows(sql`delete from memberships where user_id is null and ${userId} = any(sender_ids)`);
