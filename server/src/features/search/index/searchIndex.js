import { randomUUID } from 'node:crypto';
import { setImmediate as letOthersRun, setTimeout as pause } from 'node:timers/promises';
import { followCatalogs } from './follower.js';

const UPKEEP_MS = 5000;
const SPARE_SLOTS = 50_000;

const isShelves = ({ productIds }) => !productIds;

/** Each reworded or deleted product leaves a slot and its postings behind. */
const isMostlyWaste = (index) => index.products.id.length > 2 * index.countProducts() + SPARE_SLOTS;

/** This server's index of all catalogs. It starts to load at once. */
export function startSearchIndex({ db, logger }) {
  const unansweredWrites = new Set();
  const stopping = new AbortController();
  let catchUp = followCatalogs(db);
  let lastRead;

  function noteFailure(error) {
    if (!stopping.signal.aborted) logger.warn({ reason: error.message }, 'search index is behind');
  }

  async function tidy() {
    if (!isMostlyWaste(await catchUp())) return;
    const catchUpAfresh = followCatalogs(db);
    await catchUpAfresh();
    catchUp = catchUpAfresh;
  }

  // No search relies on this. It only does their reading before they come.
  async function keepUp({ signal }) {
    while (!signal.aborted) {
      await tidy().catch(noteFailure);
      await pause(UPKEEP_MS, null, { signal }).catch(noteFailure);
    }
  }
  keepUp(stopping);

  /** The index, with every change so far. Given a shop, it waits for no other's products. */
  const current = (shopId) =>
    catchUp(
      (batch) =>
        isShelves(batch) ||
        ((!shopId || batch.shopId === shopId) && !unansweredWrites.has(batch.bulkWriteId)),
    );

  return {
    current,

    /**
     * What `read` makes of the current index. There is seldom a change, so it runs while PostgreSQL
     * is asked for them, and again if there was one.
     */
    async readCurrent(shopId, read) {
      const readAhead = () => lastRead && { version: lastRead.version, result: read(lastRead) };
      const [index, ahead] = await Promise.all([current(shopId), letOthersRun().then(readAhead)]);
      lastRead = index;
      return ahead?.version === index.version ? ahead.result : read(index);
    },

    /** The index, for a caller that needs only the names of shops and categories. */
    currentShelves: () => catchUp(isShelves),

    /**
     * Runs `write(bulkWriteId)`, whose transaction passes that id to `markBulkWrite`. The writer
     * then waits while its many products are indexed, and no one else's search does.
     */
    async absorb(write) {
      const bulkWriteId = randomUUID();
      unansweredWrites.add(bulkWriteId);
      try {
        const result = await write(bulkWriteId);
        // Shelves too, so that no product is ever indexed before its shop.
        const isNeeded = (batch) => isShelves(batch) || batch.bulkWriteId === bulkWriteId;
        await catchUp(isNeeded).catch(noteFailure);
        return result;
      } finally {
        unansweredWrites.delete(bulkWriteId);
      }
    },

    stop: () => stopping.abort(),
  };
}
