import { countStocked } from '@lukluk/domain/matching/fits';
import keyBy from 'lodash/keyBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import unionBy from 'lodash/unionBy.js';
import { wholeList } from '../../plumbing/db/paging.js';
import { findListedProducts } from '../catalog/products.js';
import { findListedShop } from '../catalog/shops.js';
import { matchItems } from './matchItems.js';

const MAX_STOCKISTS = 12;
const MATCHES_PER_ITEM = 3;

function rankShops(found, { items, includeShopIds }) {
  const shops = unionBy(
    found.filter(({ matches }) => matches.some(([best]) => best)),
    includeShopIds.map((shopId) => ({ shopId, matches: items.map(() => []) })),
    'shopId',
  ).map(({ shopId, matches }) => ({
    shopId,
    matches: matches.map((ofItem) => ofItem.slice(0, MATCHES_PER_ITEM)),
  }));
  const totalScore = ({ matches }) => sumBy(matches, ([best]) => best?.score ?? 0);
  return orderBy(shops, [countStocked, totalScore], ['desc', 'desc']).filter(
    ({ shopId }, place) => place < MAX_STOCKISTS || includeShopIds.includes(shopId),
  );
}

export async function findStockists(services, list, now) {
  const { db } = services;
  const ranked = rankShops(await matchItems(services, list.items, list), list);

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
