import { setImmediate as letOthersRun } from 'node:timers/promises';
import { compareNames, readNames } from '@lukluk/domain/names/compareNames';
import difference from 'lodash/difference.js';
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';
import pLimit from 'p-limit';
import sql from 'sql-template-tag';
import { isModelCode, piecesOf, spellingsOf } from '../search/index/spellings.js';
import { findCandidates } from './candidates.js';
import { compareLettering } from './lettering.js';

/**
 * @typedef {object} Match A product that may be the wanted item, with its names.
 * @property {string} id
 * @property {string} businessId
 * @property {string} fit
 * @property {object[]} differences
 * @property {number} score
 */

// Comparing two names costs as much as searching a thousand, so only the likeliest are compared.
const SHOPS_COMPARED = 16;
const NAMES_COMPARED = 48;
const WEIGHTS = { search: 0.4, lettering: 0.5, verdict: 0.1 };
// With this score a product is possible though few words agree. A model code says more than words.
const LEAST_WITHOUT_VERDICT = { withCode: 0.2, plain: 0.4 };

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

/** @returns {Match[]} the best first */
function judge(item, products) {
  const wanted = readNames(item);
  const hasCode = wanted.some(({ text }) => piecesOf(text).flatMap(spellingsOf).some(isModelCode));
  const least = LEAST_WITHOUT_VERDICT[hasCode ? 'withCode' : 'plain'];
  const lettering = compareLettering(item, products);
  const matches = products.flatMap((product, at) => {
    const verdict = compareNames(wanted, readNames(product));
    const score =
      WEIGHTS.search * product.searchScore +
      WEIGHTS.lettering * lettering[at] +
      WEIGHTS.verdict * (verdict?.score ?? 0);
    if (!verdict && score < least) return [];
    return { ...product, fit: 'possible', differences: [], ...verdict, score };
  });
  return orderBy(matches, [({ fit }) => fit === 'sure', 'score'], ['desc', 'desc']);
}

async function judgeEach(db, items, candidates) {
  const rows = await db.rows(sql`
    select id, business_id, name_en, name_fr from products
    where id = any (${candidates.flat().map(({ id }) => id)})`);
  const products = keyBy(rows, 'id');
  const withNames = ({ id, searchScore }) => (products[id] ? { ...products[id], searchScore } : []);
  return mapInTurns(items, (item, at) => judge(item, candidates[at].flatMap(withNames)));
}

/**
 * The shops likeliest to sell the items, each as its `shopId` and its `matches` for each item.
 *
 * @param {{ exceptShopIds: string[], includeShopIds?: string[] }} shops
 */
export async function matchItems({ db, searchIndex }, items, shops) {
  const index = await searchIndex.current();
  const found = await mapInTurns(items, (item) => findCandidates(index, item));
  const shopIds = likeliestShops(found, shops);
  const candidates = found.map((byShop) => shareOut(byShop, shopIds));
  const matches = await judgeEach(db, items, candidates);
  return shopIds.map((shopId) => ({
    shopId,
    matches: matches.map((ofItem) => ofItem.filter(({ businessId }) => businessId === shopId)),
  }));
}

/** For each item, its Matches among all of one shop's products. For that shop's members. */
export async function matchInOwnShop({ db, searchIndex }, items, shopId) {
  const index = await searchIndex.current(shopId);
  const candidates = await mapInTurns(
    items,
    (item) => findCandidates(index, item, shopId)[shopId] ?? [],
  );
  return judgeEach(db, items, candidates);
}
