import { byAge } from '@lukluk/domain/comparisons/arrangement';
import { countStocked } from '@lukluk/domain/matching/fits';
import { likeness, readNames } from '@lukluk/domain/matching/likeness';
import chunk from 'lodash/chunk.js';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';
import { wholeList } from '../../plumbing/db/paging.js';
import { findListedProducts } from '../catalog/products.js';
import { findListedShop } from '../catalog/shops.js';
import { findCandidates } from './candidates.js';

const MAX_STOCKISTS = 12;
const MATCHES_PER_ITEM = 3;
// A long list must leave most of the pool's connections to others.
const ITEMS_AT_ONCE = 4;

/** An item's matches by shop id, each shop's best first. */
async function matchItem(db, item, exceptShopIds) {
  const wanted = readNames(item);
  const candidates = await findCandidates(db, wanted, exceptShopIds);
  const matches = candidates
    .map((product) => ({ ...product, ...likeness(wanted, readNames(product)) }))
    .filter(({ fit }) => fit)
    .sort((a, b) => b.score - a.score || byAge(a.id, b.id));
  return groupBy(matches, 'businessId');
}

function rankShops(matchesByItem, includeShopIds) {
  const shops = union(includeShopIds, ...matchesByItem.map(Object.keys)).map((shopId) => ({
    shopId,
    matches: matchesByItem.map((byShop) => byShop[shopId]?.slice(0, MATCHES_PER_ITEM) ?? []),
  }));
  const totalScore = ({ matches }) => sumBy(matches, ([best]) => best?.score ?? 0);
  return orderBy(shops, [countStocked, totalScore], ['desc', 'desc']).filter(
    ({ shopId }, place) => place < MAX_STOCKISTS || includeShopIds.includes(shopId),
  );
}

export async function findStockists(db, { items, exceptShopIds, includeShopIds }, now) {
  const matchesByItem = [];
  for (const some of chunk(items, ITEMS_AT_ONCE)) {
    const matched = await Promise.all(some.map((item) => matchItem(db, item, exceptShopIds)));
    matchesByItem.push(...matched);
  }
  const ranked = rankShops(matchesByItem, includeShopIds);

  const stockists = [];
  for (const { shopId, matches } of ranked) {
    const productIds = matches.flat().map(({ id }) => id);
    const [shop, products] = await Promise.all([
      findListedShop(db, shopId, now),
      findListedProducts(db, productIds, now).then((listed) => keyBy(listed, 'id')),
    ]);
    // A product or a shop may have been hidden since the first query.
    const priced = ({ id, ...match }) => {
      if (!products[id]) return [];
      const { dealPriceVt, priceVt } = products[id];
      return { ...match, productId: id, unitPriceVt: dealPriceVt ?? priceVt };
    };
    if (shop) stockists.push({ shop, matches: matches.map((ofItem) => ofItem.flatMap(priced)) });
  }
  return wholeList(stockists);
}
