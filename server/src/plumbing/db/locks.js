import sql from 'sql-template-tag';

/**
 * Locks what has no row to lock, until the transaction ends. `ownerId` is the shop's or user's, where
 * each has a lock of its own by that name.
 */
export const lockByName = (tx, name, ownerId = 0) =>
  tx.rows(sql`select pg_advisory_xact_lock(hashtextextended(${name}, ${ownerId}))`);
