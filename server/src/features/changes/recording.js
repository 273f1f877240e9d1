// A feature says which of its writes are one change. Triggers then note what those writes did.
import sql from 'sql-template-tag';
import { insertion, jsonb } from '../../plumbing/db/fragments.js';
import { lockByName } from '../../plumbing/db/locks.js';
import { holdBusiness } from '../businesses/access.js';
import { isRecent, readChange } from './recentChanges.js';

/** Returns the id of a change that is still empty. `kind` and `details` are as in `changeShape`. */
export async function startChange(tx, { businessId, userId, kind, details = {}, now }) {
  await holdBusiness(tx, businessId);
  const change = {
    businessId,
    kind,
    details: jsonb(details),
    madeBy: sql`(select id from users where id = ${userId} for key share)`,
    madeAt: now,
    hiddenCategoryIds: sql`array(
      select id from categories where business_id = ${businessId} and not listed)`,
  };
  const { id } = await tx.row(sql`insert into catalog_changes ${insertion(change)} returning id`);
  return id;
}

/** The id of the user's change with these details, which is started unless one still stands. */
export async function resumeChange(tx, change) {
  const { businessId, userId, kind, details, now } = change;
  await lockByName(tx, 'changes', businessId);
  const standing = await tx.row(sql`
    select id from catalog_changes
    where business_id = ${businessId} and made_by = ${userId} and kind = ${kind}
      and details = ${jsonb(details)} and undone_at is null and ${isRecent(now)}
    for no key update`);
  return standing?.id ?? startChange(tx, change);
}

/** For a change that grows: false once it is undone. An undo waits for the caller's transaction. */
export const changeStands = async (tx, changeId) =>
  Boolean(
    await tx.row(sql`
      select from catalog_changes where id = ${changeId} and undone_at is null for no key update`),
  );

const recordAs = (tx, changeId) =>
  tx.rows(sql`select set_config('lukluk.change_id', ${changeId}, true)`);

/** Adds to a change all that `write()` does to the catalog in `tx`, and returns its result. */
export async function recordIn(tx, changeId, write) {
  await recordAs(tx, changeId);
  const result = await write();
  await recordAs(tx, '');
  await tx.rows(sql`
    update catalog_changes set (product_count, new_product_count) = (
      select count(distinct key[1]), count(*) filter (where table_name = 'products' and before is null)
      from changed_rows
      where change_id = ${changeId} and table_name in ('products', 'deal_products')
    ) where id = ${changeId}`);
  return result;
}

/** Starts a change, records `write()` as the whole of it, and returns it as the API sends it. */
export async function recordChange(tx, change, write) {
  const changeId = await startChange(tx, change);
  await recordIn(tx, changeId, write);
  return readChange(tx, changeId);
}
