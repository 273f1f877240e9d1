import { accessDenied } from '@lukluk/domain/api/problem';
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
