// Reads search_changes, which triggers write in the transaction of every change to a catalog.
import sql from 'sql-template-tag';

const KEPT_HOURS = 24;
// Far less than changes are kept, since one may be logged long before its transaction commits.
const LONGEST_PAUSE_MS = 3600 * 1000;

/**
 * @typedef {object} Look What had been committed at one moment.
 * @property {string} snapshot
 * @property {string} lookedAt
 * @property {string} databaseStartedAt
 * @property {?number} triggerId A restore writes its rows unlogged, and then makes the trigger anew.
 * @property {{ shopId: string, productIds: ?number[], bulkWriteId?: string }[]} changes
 */

const selectLook = (changes) => sql`
  select pg_current_snapshot()::text as snapshot, now() as looked_at,
    pg_postmaster_start_time()::text as database_started_at,
    (select oid from pg_trigger where tgrelid = 'products'::regclass and tgname = 'log_inserts')
      as trigger_id,
    (
      select coalesce(json_agg(changes), '[]')
      from (${changes}) changes ("shopId", "productIds", "bulkWriteId")
    ) as changes`;

/** A `Look` in which every shop and product has changed. */
export const lookAtEverything = (db) =>
  db.row(
    selectLook(sql`
      select id::text, null, null from businesses
      union all
      select business_id::text, array_agg(id order by id), null from products group by business_id`),
  );

/** A `Look` at the transactions that were under way during the last one, or began after it. */
export function lookSince(db, { snapshot }) {
  const seen = sql`(select ${snapshot}::pg_snapshot)`;
  // The upper bound leaves out rows that were restored from another database's backup.
  return db.row(
    selectLook(sql`
      select business_id::text, product_ids, bulk_write_id from search_changes
      where transaction_id = any (array(select pg_snapshot_xip(${seen})))
        or transaction_id between pg_snapshot_xmax(${seen}) and pg_snapshot_xmax(pg_current_snapshot())`),
    { prepared: true },
  );
}

/** False if changes may have been swept since the last look, or lost in a failover or a restore. */
export const followsOn = (last, look) =>
  look.databaseStartedAt === last.databaseStartedAt &&
  look.triggerId === last.triggerId &&
  Date.parse(look.lookedAt) - Date.parse(last.lookedAt) < LONGEST_PAUSE_MS;

/** Marks the transaction's changes as those of the search index's `absorb`. */
export const markBulkWrite = (tx, bulkWriteId) =>
  tx.rows(sql`select set_config('lukluk.bulk_write_id', ${bulkWriteId}, true)`);

export const deleteOldChanges = (db) =>
  db.rows(
    sql`delete from search_changes where logged_at < now() - make_interval(hours => ${KEPT_HOURS})`,
  );
