import { accessDenied, notFound } from '@lukluk/domain/api/problem';
import { rolesManagedBy } from '@lukluk/domain/businesses/roles';
import sql from 'sql-template-tag';
import { oldestFirst, toPageById } from '../../plumbing/db/paging.js';
import { versionedChanges } from '../../plumbing/db/versions.js';
import { lockBusinessAs } from '../businesses/access.js';
import { keepAnOwner } from './owners.js';

const membersOf = (businessId) => sql`
  select m.id, m.business_id, m.user_id, u.name, m.invite_email, m.role, m.enabled, m.status,
    m.version
  from memberships m left join users u on u.id = m.user_id
  where m.business_id = ${businessId}`;

export async function listMembers(db, businessId, page) {
  const rows = await db.rows(sql`${membersOf(businessId)} ${oldestFirst('m.id', page)}`);
  return toPageById(rows, page);
}

export async function findMember(db, businessId, membershipId) {
  const member = await db.row(sql`${membersOf(businessId)} and m.id = ${membershipId}`);
  if (!member) throw notFound('member');
  return member;
}

export function requireAuthorityOver(manager, role) {
  if (!rolesManagedBy(manager.role).includes(role)) throw accessDenied();
}

export const updateMember = (db, caller, membershipId, changes) =>
  db.transaction(async (tx) => {
    const manager = await lockBusinessAs(tx, caller, 'manageStaff');
    const member = await findMember(tx, caller.businessId, membershipId);
    requireAuthorityOver(manager, member.role);
    if (changes.role) requireAuthorityOver(manager, changes.role);
    await tx.rows(
      sql`update memberships set ${versionedChanges(member, changes)} where id = ${membershipId}`,
    );
    await keepAnOwner(tx, caller.businessId);
    return findMember(tx, caller.businessId, membershipId);
  });

export const removeMember = (db, caller, membershipId) =>
  db.transaction(async (tx) => {
    const manager = await lockBusinessAs(tx, caller, 'manageStaff');
    const member = await findMember(tx, caller.businessId, membershipId);
    requireAuthorityOver(manager, member.role);
    await tx.rows(sql`delete from memberships where id = ${membershipId}`);
    await keepAnOwner(tx, caller.businessId);
  });
