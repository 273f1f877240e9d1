import { UNDO_DAYS } from '@lukluk/domain/changes/kinds';
import { daysBefore } from '@lukluk/domain/time/days';
import sql from 'sql-template-tag';
import { newestFirst, toPageById } from '../../plumbing/db/paging.js';

export const isRecent = (now) => sql`made_at > ${daysBefore(now, UNDO_DAYS)}`;

const SELECT_CHANGES = sql`
  select c.id, kind, details, maker.name as made_by, made_at, product_count, new_product_count,
    undoer.name as undone_by, undone_at, kept_field_count, kept_product_count
  from catalog_changes c
  left join users maker on maker.id = made_by
  left join users undoer on undoer.id = undone_by`;

export const readChange = (db, changeId) => db.row(sql`${SELECT_CHANGES} where c.id = ${changeId}`);

/** Those that changed nothing are left out. */
export async function readRecentChanges(db, businessId, page, now) {
  const changes = await db.rows(sql`
    ${SELECT_CHANGES}
    cross join lateral (select from changed_rows where change_id = c.id order by table_name limit 1) one
    where business_id = ${businessId} and ${isRecent(now)} ${newestFirst('c.id', page)}`);
  return toPageById(changes, page);
}

export const deleteExpiredChanges = (db, now) =>
  db.rows(sql`delete from catalog_changes where not ${isRecent(now)}`);
