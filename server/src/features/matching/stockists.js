import { withBundles } from '@lukluk/domain/deals/prices';
import { countStocked } from '@lukluk/domain/matching/fits';
import { compareNames, readNames } from '@lukluk/domain/names/compareNames';
import { sideBySide } from '@lukluk/domain/names/unitPacks';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';
import unionBy from 'lodash/unionBy.js';
import { wholeList } from '../../plumbing/db/paging.js';
import { findListedShops } from '../catalog/shops.js';
import { productsAt } from '../search/productsAt.js';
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

function verdictOnOrigin(item, product) {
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
const priceMatches = ({ productWithId }, { shopId, matches }, items) =>
  items.map((item, at) =>
    unionBy(
      item.productIds.map((id) => ({ id })),
      matches[at],
      'id',
    ).flatMap((match) => {
      const product = productWithId(match.id, { shopId });
      if (!product || product.stock === 0) return [];
      return toMatch(
        withBundles(product),
        match.fit ? match : verdictOnOrigin(...sideBySide(item, product)),
      );
    }),
  );

export async function findStockists({ db, searchIndex }, list, now) {
  const index = await searchIndex.current();
  const ranked = rankShops(await matchItems(index, list.items, list), list);
  // One may have been hidden meanwhile.
  const shops = await findListedShops(db, map(ranked, 'shopId'), now);
  const [found, products] = [keyBy(ranked, 'shopId'), productsAt(now, index)];
  return wholeList(
    shops.map((shop) => ({ shop, matches: priceMatches(products, found[shop.id], list.items) })),
  );
}
