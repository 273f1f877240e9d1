import { withBundles } from '@lukluk/domain/deals/prices';
import { countStocked } from '@lukluk/domain/matching/fits';
import { compareNames, readNames } from '@lukluk/domain/names/compareNames';
import { sideBySide } from '@lukluk/domain/names/unitPacks';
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

function verdictOn(item, product) {
  const isNamedSo = ['nameEn', 'nameFr'].some((name) => item[name] && item[name] === product[name]);
  const verdict = isNamedSo ? { fit: 'sure' } : compareNames(readNames(item), readNames(product));
  return { fit: 'possible', differences: [], ...verdict };
}

const toMatch = (
  { id, nameEn, nameFr, unit, priceVt, dealPriceVt, bundles },
  { fit, differences },
) => ({
  productId: id,
  nameEn,
  nameFr,
  unit,
  unitPriceVt: dealPriceVt ?? priceVt,
  bundles,
  fit,
  differences,
});

/** Each item's matches at today's prices. The shop's products that an item came from lead them. */
async function priceMatches(db, { shopId, matches }, items, now) {
  const ids = [
    ...matches.flat().map(({ id }) => id),
    ...items.flatMap(({ productIds }) => productIds),
  ];
  const listed = await findListedProducts(db, ids, now);
  const products = keyBy(
    listed.filter(({ businessId, stock }) => businessId === shopId && stock !== 0),
    'id',
  );
  return items.map((item, at) => {
    const origins = item.productIds.flatMap((id) =>
      products[id] ? { id, ...verdictOn(...sideBySide(item, products[id])) } : [],
    );
    return unionBy(origins, matches[at], 'id').flatMap((match) =>
      products[match.id] ? toMatch(withBundles(products[match.id]), match) : [],
    );
  });
}

export async function findStockists(services, list, now) {
  const { db } = services;
  const ranked = rankShops(await matchItems(services, list.items, list), list);

  const stockists = [];
  for (const found of ranked) {
    // A product or a shop may have been hidden since the first query.
    const [shop, matches] = await Promise.all([
      findListedShop(db, found.shopId, now),
      priceMatches(db, found, list.items, now),
    ]);
    if (shop) stockists.push({ shop, matches });
  }
  return wholeList(stockists);
}
