import { accessDenied, conflict, notFound } from '@lukluk/domain/api/problem';
import { mayChange, UNDO_DAYS } from '@lukluk/domain/changes/kinds';
import sql from 'sql-template-tag';
import { assignments } from '../../plumbing/db/fragments.js';
import { lockCategories } from '../catalog/inventory/categories.js';
import { explainRefusal } from '../catalog/inventory/refusals.js';
import { lockGroups } from '../catalog/variants/groups.js';
import { countKept, isRecordOf, removeNewRows } from './changedRows.js';
import { isRecent, readChange } from './recentChanges.js';
import { restoreRows } from './restoreRows.js';
import { CATEGORIES, DEAL_LINKS, GROUPS, PRODUCTS, TABLES } from './tables.js';

/** A deal's version covers its products too. */
const outdateDeals = (tx, change) =>
  tx.rows(sql`
    update deals set version = version + 1
    where id in (select key[2] from changed_rows r where ${isRecordOf(change, DEAL_LINKS)})`);

async function revert(tx, change, now) {
  await lockCategories(tx, change.businessId);
  await lockGroups(tx, change.businessId);
  await outdateDeals(tx, change);
  // New products go first, to free their SKUs. What holds products goes once those have moved out.
  await removeNewRows(tx, change, DEAL_LINKS);
  await removeNewRows(tx, change, PRODUCTS);
  for (const table of TABLES) await restoreRows(tx, change, table, now);
  await removeNewRows(tx, change, GROUPS);
  // Each turn takes one level, from the lowest.
  while (await removeNewRows(tx, change, CATEGORIES));
}

async function countAllKept(tx, change) {
  const kept = { keptFieldCount: 0, keptProductCount: 0 };
  for (const table of TABLES) {
    const { fields, newRows } = await countKept(tx, change, table);
    kept.keptFieldCount += fields;
    if (table === PRODUCTS) kept.keptProductCount = newRows;
  }
  return kept;
}

export async function undoChange(tx, changeId, { businessId, userId, role }, now) {
  const change = await tx.row(sql`
    select *, ${isRecent(now)} as is_recent from catalog_changes
    where id = ${changeId} and business_id = ${businessId} for no key update`);
  if (!change) throw notFound('change');
  if (!mayChange(role, change.kind)) throw accessDenied();
  if (change.undoneAt) return readChange(tx, changeId);
  if (!change.isRecent) {
    const message = `A change can be undone for ${UNDO_DAYS} days.`;
    throw conflict('too_late_to_undo', message, { days: UNDO_DAYS });
  }

  await revert(tx, change, now).catch(explainRefusal);
  const outcome = { undoneBy: userId, undoneAt: now, ...(await countAllKept(tx, change)) };
  await tx.rows(sql`update catalog_changes set ${assignments(outcome)} where id = ${changeId}`);
  return readChange(tx, changeId);
}
