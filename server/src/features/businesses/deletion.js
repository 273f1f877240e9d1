// A deleted shop keeps its catalog for a while, but not its members or requests. With no owner it
// is not listed, and with no member nobody can open it, so no other query needs to know of it.
import { RESTORE_SHOP_DAYS } from '@lukluk/domain/operator/limits';
import { daysBefore } from '@lukluk/domain/time/days';
import sql from 'sql-template-tag';
import { keepAnOwner } from '../members/owners.js';
import { contactAddress } from '../operator/operators.js';
import { closeRequestsOfShop } from '../quotes/leaving.js';
import { asMember } from '../quotes/participants.js';
import { lockBusinessAs } from './access.js';
import { tellOwners } from './tellOwners.js';

export const deleteBusiness = ({ db, settings }, { user, membership, now }) =>
  db.transaction(async (tx) => {
    await lockBusinessAs(tx, membership, 'deleteBusiness');
    const { businessId } = membership;
    const author = asMember(user);
    await closeRequestsOfShop(tx, { businessId, author }, { now, publicUrl: settings.publicUrl });
    await tellOwners(tx, businessId, 'operatorNotices:shopDeleted', {
      author: author.name,
      days: RESTORE_SHOP_DAYS,
      contact: contactAddress(settings),
    });
    await tx.rows(sql`
      with gone as (delete from memberships where business_id = ${businessId} returning *)
      insert into former_members
      select business_id, user_id, role, enabled from gone where user_id is not null`);
    await tx.rows(sql`
      with gone as (
        update quote_requests set business_id = null where business_id = ${businessId} returning id)
      insert into former_requests select ${businessId}, id from gone`);
    await tx.rows(sql`delete from translation_jobs where business_id = ${businessId}`);
    await tx.rows(sql`
      update businesses set owner_id = null, deleted_at = ${now}, deleted_by = ${user.id}
      where id = ${businessId}`);
  });

/** Of a shop `b`. */
export const isPastRestoring = (now) =>
  sql`(b.deleted_at <= ${daysBefore(now, RESTORE_SHOP_DAYS)}) is true`;

/** Gives a deleted shop back those of its members who still have an account. */
export const recallMembers = (tx, businessId) =>
  tx.rows(sql`
    with back as (delete from former_members where business_id = ${businessId} returning *)
    insert into memberships (business_id, user_id, invite_email, role, enabled)
    select business_id, user_id, u.email, role, enabled from back join users u on u.id = user_id`);

/** Opens a deleted shop again, once it has an owner. The requests that were closed stay so. */
export async function reopenBusiness(tx, businessId) {
  await keepAnOwner(tx, businessId);
  await tx.rows(sql`
    with back as (delete from former_requests where business_id = ${businessId} returning request_id)
    update quote_requests set business_id = ${businessId} where id in (table back)`);
  await tx.rows(
    sql`update businesses set deleted_at = null, deleted_by = null where id = ${businessId}`,
  );
}

/** Their slugs are retired, since their posters are still about. Their requests keep a suspension. */
export const eraseDeletedShops = (db, now) =>
  db.rows(sql`
    with erased as (delete from businesses b where ${isPastRestoring(now)} returning *),
    marked as (
      update quote_requests set shop = shop || '{"suspended": true}' where id in (
        select request_id from former_requests join erased on erased.id = business_id where suspended))
    insert into retired_slugs select slug from erased on conflict do nothing`);
