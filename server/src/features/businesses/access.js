import { accessDenied, notFound } from '@lukluk/domain/api/problem';
import { can } from '@lukluk/domain/businesses/roles';
import sql from 'sql-template-tag';

/** The user's membership, read afresh each time so that a disabled member is out at once. */
export async function requirePermission(db, { userId, businessId, permission }) {
  const membership = await db.row(
    sql`
      select id, business_id, user_id, role from memberships
      where user_id = ${userId} and business_id = ${businessId} and enabled`,
    { prepared: true },
  );
  if (!can(membership?.role, permission)) throw accessDenied();
  return membership;
}

/** Makes changes to one shop's settings and members take turns, until the transaction ends. */
export const lockBusiness = (tx, businessId) =>
  tx.rows(sql`select from businesses where id = ${businessId} for no key update`);

/** Holds off the shop's deletion until the transaction ends, and nothing else. */
export async function holdBusiness(tx, businessId) {
  const held = await tx.row(
    sql`select from businesses where id = ${businessId} and deleted_at is null for key share`,
  );
  if (!held) throw notFound('shop');
}

/** Locks the shop, then checks the caller again: they may have lost their role while they waited. */
export async function lockBusinessAs(tx, { userId, businessId }, permission) {
  await lockBusiness(tx, businessId);
  return requirePermission(tx, { userId, businessId, permission });
}
