import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import uniq from 'lodash/uniq.js';
import pLimit from 'p-limit';
import { createCatalogIndex } from './catalogIndex.js';
import { followsOn, lookAtEverything, lookSince } from './changeLog.js';
import { readProducts, readSales, readShelves } from './rows.js';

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
    if (productIds) into.setProducts(productIds, await readProducts(db, productIds));
    else into.shelves.setShop(shopId, await readShelves(db, shopId), await readSales(db, shopId));
  }

  return async function catchUp(isNeeded = () => true) {
    const current = await lookForChanges();
    for (const batch of [...current.waiting].filter(isNeeded)) {
      batch.loading ??= inTurn(load, batch, current.index).catch((error) => {
        batch.loading = undefined;
        throw error;
      });
      await batch.loading;
      current.waiting.delete(batch);
    }
    return current.index;
  };
}
