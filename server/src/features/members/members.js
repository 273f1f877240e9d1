import { accessDenied, notFound } from '@lukluk/domain/api/problem';
import { rolesManagedBy } from '@lukluk/domain/businesses/roles';
import sql from 'sql-template-tag';
import { oldestFirst, toPageById } from '../../plumbing/db/paging.js';
import { versionedChanges } from '../../plumbing/db/versions.js';
import { lockBusinessAs } from '../businesses/access.js';
import { endUnbackedInvitations, isUnexpired } from './invitationEnds.js';
import { announceNewOwner } from './newOwners.js';
import { keepAnOwner } from './owners.js';

const membersOf = (businessId, now) => sql`
  select m.id, m.business_id, m.user_id, u.name, m.invite_email, m.role, m.enabled, m.status,
    m.expires_at, m.version
  from memberships m left join users u on u.id = m.user_id
  where m.business_id = ${businessId} and ${isUnexpired(now)}`;

export async function listMembers(db, businessId, page, now) {
  const rows = await db.rows(sql`${membersOf(businessId, now)} ${oldestFirst('m.id', page)}`);
  return toPageById(rows, page);
}

export async function findMember(db, { businessId, membershipId }, now) {
  const member = await db.row(sql`${membersOf(businessId, now)} and m.id = ${membershipId}`);
  if (!member) throw notFound('member');
  return member;
}

export function requireAuthorityOver(manager, role) {
  if (!rolesManagedBy(manager.role).includes(role)) throw accessDenied();
}

/** Call it with the shop locked, after a member has been changed or removed. */
export async function settleMembers(tx, businessId) {
  await keepAnOwner(tx, businessId);
  await endUnbackedInvitations(tx, businessId);
}

export const updateMember = ({ db, settings }, { user, membership, params, body, now }) =>
  db.transaction(async (tx) => {
    const manager = await lockBusinessAs(tx, membership, 'manageStaff');
    const member = await findMember(tx, params, now);
    const { role = member.role } = body;
    requireAuthorityOver(manager, member.role);
    requireAuthorityOver(manager, role);
    // Whoever gives an invitation another role has made it anew.
    const senderIds = member.status === 'invited' && role !== member.role ? [user.id] : undefined;
    const changes = versionedChanges(member, { ...body, senderIds });
    await tx.rows(sql`update memberships set ${changes} where id = ${member.id}`);

    const changed = await findMember(tx, params, now);
    await settleMembers(tx, member.businessId);
    await announceNewOwner(tx, { before: member, after: changed }, settings);
    return changed;
  });

async function endMembership(tx, { id, businessId }) {
  await tx.rows(sql`delete from memberships where id = ${id}`);
  await settleMembers(tx, businessId);
}

export const removeMember = (db, { membership, params, now }) =>
  db.transaction(async (tx) => {
    const manager = await lockBusinessAs(tx, membership, 'manageStaff');
    const member = await findMember(tx, params, now);
    requireAuthorityOver(manager, member.role);
    await endMembership(tx, member);
  });

export const leaveBusiness = (db, membership) =>
  db.transaction(async (tx) =>
    endMembership(tx, await lockBusinessAs(tx, membership, 'viewBusiness')),
  );

/** A member is listed under their present address. Their shops' invitations to it are dropped. */
export async function readdressMemberships(tx, userId, email) {
  await tx.rows(sql`
    delete from memberships where invite_email = ${email} and user_id is null
      and business_id in (select business_id from memberships where user_id = ${userId})`);
  await tx.rows(sql`update memberships set invite_email = ${email} where user_id = ${userId}`);
}
