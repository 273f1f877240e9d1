import { conflict, notFound } from '@lukluk/domain/api/problem';
import { INVITATION_DAYS } from '@lukluk/domain/members/schemas';
import { visibleLine } from '@lukluk/domain/text/visibleLine';
import { daysAfter } from '@lukluk/domain/time/days';
import sql from 'sql-template-tag';
import { insertion } from '../../plumbing/db/fragments.js';
import { oldestFirst, toPageById } from '../../plumbing/db/paging.js';
import { sendNotice } from '../../plumbing/notices.js';
import { stringsIn } from '../../plumbing/strings.js';
import { lockUser } from '../accounts/users.js';
import { lockBusiness, lockBusinessAs } from '../businesses/access.js';
import { findBusiness } from '../businesses/businesses.js';
import { isUnexpired } from './invitationEnds.js';
import { findMember, requireAuthorityOver } from './members.js';
import { announceNewOwner } from './newOwners.js';

// An invitation past these is not mailed, and still shows under My shops.
const INVITATION_NOTICES = { name: 'invitations', fromOne: 10, fromAll: 30 };

/** In the reader's language if they have an account, and otherwise in the inviter's. */
async function tellInvitee(tx, { inviter, shop, inviteEmail: email, role, publicUrl }) {
  const account = await tx.row(sql`select language from users where email = ${email}`);
  const { language } = account ?? inviter;
  const facts = {
    inviter: visibleLine(inviter.name) || inviter.email,
    shop: visibleLine(shop.name),
    role: stringsIn(language, 'businesses')(`roles.${role}`),
    days: INVITATION_DAYS,
    link: `${publicUrl}/business`,
  };
  const cause = { sender: inviter.email, limit: INVITATION_NOTICES };
  await sendNotice(tx, { email, language }, 'invitation', facts, cause);
}

export async function invite({ tx, user, membership, body, now }, publicUrl) {
  requireAuthorityOver(await lockBusinessAs(tx, membership, 'manageStaff'), body.role);
  const shop = await findBusiness(tx, membership);
  const businessId = shop.id;
  await tx.rows(
    sql`delete from memberships m where business_id = ${businessId} and not ${isUnexpired(now)}`,
  );
  const expiresAt = daysAfter(now, INVITATION_DAYS);
  const invitation = await tx.row(sql`
    insert into memberships ${insertion({ ...body, businessId, senderIds: [user.id], expiresAt })}
    on conflict do nothing returning id as membership_id, business_id`);
  if (!invitation) {
    throw conflict('already_member', 'That address is already a member, or has been invited.');
  }
  await tellInvitee(tx, { ...body, inviter: user, shop, publicUrl });
  return findMember(tx, invitation, now);
}

export async function listInvitations(db, email, page, now) {
  const rows = await db.rows(sql`
    select m.id, m.role, json_build_object(
      'id', b.id::text, 'name', b.name, 'logoUrl', b.logo_url, 'themeColor', b.theme_color
    ) as shop
    from memberships m join businesses b on b.id = m.business_id
    where m.invite_email = ${email} and m.user_id is null and m.enabled and ${isUnexpired(now)}
    ${oldestFirst('m.id', page)}`);
  return toPageById(rows, page);
}

/** Accepting twice is harmless, so a lost reply can be retried. */
export const acceptInvitation = ({ db, settings }, { user, params: { membershipId }, now }) =>
  db.transaction(async (tx) => {
    const { email } = await lockUser(tx, user.id);
    const isOpenToUser = sql`
      id = ${membershipId} and invite_email = ${email} and enabled and ${isUnexpired(now)}`;
    const invitation = await tx.row(
      sql`select id as membership_id, business_id from memberships m where ${isOpenToUser}`,
    );
    if (!invitation) throw notFound('invitation');
    await lockBusiness(tx, invitation.businessId);
    const before = await findMember(tx, invitation, now);
    const accepted = await tx.row(sql`
      update memberships m set user_id = ${user.id}, sender_ids = null, expires_at = null
      where ${isOpenToUser} returning id`);
    if (!accepted) throw notFound('invitation');

    const after = await findMember(tx, invitation, now);
    await announceNewOwner(tx, { before, after }, settings);
    return after;
  });

export async function declineInvitation(db, email, membershipId) {
  const declined = await db.row(sql`
    delete from memberships
    where id = ${membershipId} and invite_email = ${email} and user_id is null returning id`);
  if (!declined) throw notFound('invitation');
}
