import sql from 'sql-template-tag';
import { lockBusiness } from '../businesses/access.js';
import { settleMembers } from '../members/members.js';
import { closeRequestsOfShopper } from '../quotes/leaving.js';
import { markSessionsErased } from './sessions.js';
import { lockUser } from './users.js';

/** Nothing is deleted if a shop would be left without an owner. */
export const deleteAccount = ({ db, settings }, userId, now) =>
  db.transaction(async (tx) => {
    await lockUser(tx, userId);
    const memberships = await tx.rows(
      sql`select id, business_id from memberships where user_id = ${userId} order by business_id`,
    );
    for (const { id, businessId } of memberships) {
      await lockBusiness(tx, businessId);
      // The shop may have been deleted, and the membership with it, before the lock was free.
      const left = await tx.row(sql`delete from memberships where id = ${id} returning id`);
      if (left) await settleMembers(tx, businessId);
    }
    await closeRequestsOfShopper(tx, userId, { now, publicUrl: settings.publicUrl });
    await markSessionsErased(tx, userId);
    await tx.rows(sql`delete from users where id = ${userId}`);
  });
