import { setImmediate as letOthersRun } from 'node:timers/promises';
import difference from 'lodash/difference.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';
import pLimit from 'p-limit';
import { findCandidates } from './candidates.js';
import { judge } from './judge.js';

// Comparing two names costs as much as searching a thousand, so only the likeliest are compared.
const SHOPS_COMPARED = 16;
const NAMES_COMPARED = 36;

// Lists take turns item by item, so that however many come, other requests are answered between.
const turns = pLimit(1);

async function mapInTurns(items, work) {
  const results = [];
  for (const [at, item] of items.entries())
    results.push(await turns(() => letOthersRun().then(() => work(item, at))));
  return results;
}

function likeliestShops(candidatesByItem, { exceptShopIds, includeShopIds = [] }) {
  const shopIds = difference(union(...candidatesByItem.map(Object.keys)), exceptShopIds);
  // Squared, so that a few close matches count for more than many faint ones.
  const promise = (id) =>
    sumBy(candidatesByItem, (byShop) => (byShop[id]?.[0].searchScore ?? 0) ** 2);
  return orderBy(shopIds, promise, 'desc').filter(
    (id, place) => place < SHOPS_COMPARED || includeShopIds.includes(id),
  );
}

function shareOut(candidatesByShop, shopIds) {
  const lists = shopIds.map((id) => candidatesByShop[id]).filter(Boolean);
  const each = Math.ceil(NAMES_COMPARED / Math.min(lists.length, SHOPS_COMPARED));
  return lists.flatMap((candidates) => candidates.slice(0, each));
}

const withNames =
  ({ products }) =>
  ({ shopId, slot, searchScore }) => ({
    id: String(products.id[slot]),
    businessId: shopId,
    nameEn: products.nameEn[slot],
    nameFr: products.nameFr[slot],
    unit: products.unit[slot],
    searchScore,
  });

/**
 * The shops likeliest to sell the items, each as its `shopId` and its `matches` for each item.
 *
 * @param {{ exceptShopIds: string[], includeShopIds?: string[] }} shops
 */
export async function matchItems(index, items, shops) {
  const found = await mapInTurns(items, (item) => findCandidates(index, item));
  const shopIds = likeliestShops(found, shops);
  const matches = await mapInTurns(items, (item, at) =>
    judge(item, shareOut(found[at], shopIds).map(withNames(index))),
  );
  return shopIds.map((shopId) => ({
    shopId,
    matches: matches.map((ofItem) => ofItem.filter(({ businessId }) => businessId === shopId)),
  }));
}

/** For each item, its Matches among all of one shop's products. For that shop's members. */
export const matchInOwnShop = (index, items, shopId) =>
  mapInTurns(items, (item) =>
    judge(item, (findCandidates(index, item, shopId)[shopId] ?? []).map(withNames(index))),
  );
