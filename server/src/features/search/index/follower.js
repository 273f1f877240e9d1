import { setImmediate as letOthersRun } from 'node:timers/promises';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import pLimit from 'p-limit';
import { createCatalogIndex } from './catalogIndex.js';
import { followsOn, lookAtEverything, lookSince } from './changeLog.js';
import { readProducts, readShopEntry } from './rows.js';

// Other requests are answered between two batches.
const PRODUCTS_AT_ONCE = 400;

/** What to read again, each thing once: a shop's shelves, or some of its products. */
function toBatches(changes) {
  const { shops = [], ...products } = groupBy(changes, ({ shopId, productIds, bulkWriteId }) =>
    productIds ? `${shopId} ${bulkWriteId}` : 'shops',
  );
  return [
    ...uniq(shops.map(({ shopId }) => shopId)).map((shopId) => ({ shopId })),
    ...Object.values(products).flatMap((alike) =>
      chunk(uniq(alike.flatMap(({ productIds }) => productIds)), PRODUCTS_AT_ONCE).map(
        (productIds) => ({ ...alike[0], productIds }),
      ),
    ),
  ];
}

/** Each caller gets a run of `work` that starts after its call. Those who wait together share one. */
function sharingRuns(work) {
  const inTurn = pLimit(1);
  let next;
  return () =>
    (next ??= inTurn(() => {
      next = undefined;
      return work();
    }));
}

/**
 * Returns `catchUp(isNeeded)`. It resolves to an index that holds every change committed before the
 * call, but for the batches that `isNeeded` leaves for later.
 */
export function followCatalogs(db) {
  // One at a time, so that an older reading of a row never replaces a newer one.
  const inTurn = pLimit(1);
  let last, index, waiting;

  const lookForChanges = sharingRuns(async () => {
    let look = last && (await lookSince(db, last));
    if (!look || !followsOn(last, look)) {
      look = await lookAtEverything(db);
      [index, waiting] = [createCatalogIndex(), new Set()];
    }
    for (const batch of toBatches(look.changes)) waiting.add(batch);
    last = look;
    return { index, waiting };
  });

  async function load({ shopId, productIds }, into) {
    const rows = await inTurn(() =>
      productIds ? readProducts(db, productIds) : readShopEntry(db, shopId),
    );
    await letOthersRun();
    if (productIds) into.setProducts(productIds, rows);
    else into.shelves.setShop(shopId, rows);
    into.version = Symbol();
  }

  async function loadEach(batches, current) {
    for (const batch of batches) {
      batch.loading ??= load(batch, current.index).catch((error) => {
        batch.loading = undefined;
        throw error;
      });
      await batch.loading;
      current.waiting.delete(batch);
    }
  }

  return async function catchUp(isNeeded = () => true) {
    const current = await lookForChanges();
    const needed = [...current.waiting].filter(isNeeded).values();
    // Two draw on the one list, so that PostgreSQL reads a batch while the one before is indexed.
    await Promise.all([loadEach(needed, current), loadEach(needed, current)]);
    return current.index;
  };
}
