import { conflict, notFound } from '@lukluk/domain/api/problem';
import sql from 'sql-template-tag';
import { insertion } from '../../plumbing/db/fragments.js';
import { oldestFirst, toPageById } from '../../plumbing/db/paging.js';
import { queueMail } from '../../plumbing/mail/mailQueue.js';
import { lockUser } from '../accounts/users.js';
import { lockBusiness, lockBusinessAs } from '../businesses/access.js';
import { findBusiness } from '../businesses/businesses.js';
import { invitationMail } from './invitationMail.js';
import { findMember, requireAuthorityOver } from './members.js';

/** In the reader's language if they have an account, and otherwise in the inviter's. */
async function queueInvitationMail(tx, { inviter, shop, inviteEmail, role, publicUrl }) {
  const reader = await tx.row(sql`select language from users where email = ${inviteEmail}`);
  const mail = invitationMail((reader ?? inviter).language, {
    to: inviteEmail,
    inviter: inviter.name || inviter.email,
    shop: shop.name,
    role,
    link: `${publicUrl}/business`,
  });
  await queueMail(tx, mail);
}

export async function invite({ tx, user, membership, body }, publicUrl) {
  requireAuthorityOver(await lockBusinessAs(tx, membership, 'manageStaff'), body.role);
  const shop = await findBusiness(tx, membership);
  const invitation = await tx.row(sql`
      insert into memberships ${insertion({ ...body, businessId: shop.id })}
      on conflict do nothing returning id`);
  if (!invitation) {
    throw conflict('already_member', 'That address is already a member, or has been invited.');
  }
  await queueInvitationMail(tx, { ...body, inviter: user, shop, publicUrl });
  return findMember(tx, shop.id, invitation.id);
}

export async function listInvitations(db, email, page) {
  const rows = await db.rows(sql`
    select m.id, m.role, json_build_object(
      'id', b.id::text, 'name', b.name, 'logoUrl', b.logo_url, 'themeColor', b.theme_color
    ) as shop
    from memberships m join businesses b on b.id = m.business_id
    where m.invite_email = ${email} and m.user_id is null and m.enabled
    ${oldestFirst('m.id', page)}`);
  return toPageById(rows, page);
}

/** Accepting twice is harmless, so a lost reply can be retried. */
export const acceptInvitation = (db, user, membershipId) =>
  db.transaction(async (tx) => {
    const addressedToUser = sql`id = ${membershipId} and invite_email = ${user.email} and enabled`;
    await lockUser(tx, user.id);
    const invitation = await tx.row(
      sql`select business_id from memberships where ${addressedToUser}`,
    );
    if (invitation) await lockBusiness(tx, invitation.businessId);
    const accepted = await tx.row(
      sql`update memberships set user_id = ${user.id} where ${addressedToUser} returning business_id`,
    );
    if (!accepted) throw notFound('invitation');
    return findMember(tx, accepted.businessId, membershipId);
  });

export async function declineInvitation(db, email, membershipId) {
  const declined = await db.row(sql`
    delete from memberships
    where id = ${membershipId} and invite_email = ${email} and user_id is null returning id`);
  if (!declined) throw notFound('invitation');
}
