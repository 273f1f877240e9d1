import { markBulkWrite } from '../search/index/changeLog.js';

/** A transaction that may write thousands of products, and keeps no one else's search waiting. */
export const inBulkTransaction = ({ db, searchIndex }, work) =>
  searchIndex.absorb((bulkWriteId) =>
    db.transaction(async (tx) => {
      await markBulkWrite(tx, bulkWriteId);
      return work(tx);
    }),
  );
