// A rough first cut by the search engine, from which the finer comparison of whole names chooses.
import uniqBy from 'lodash/uniqBy.js';
import { findMatches } from '../search/engine/findMatches.js';
import { Shortlist } from '../search/engine/shortlist.js';

const MOST_FROM_A_SHOP = 20;
const LEAST_SCORE = 0.1;
// Whatever shares only a colour and a brand with an item is most of a catalog, and never the item.
const LEAST_SHARE = 0.5;

function shortlistShops(index, name, ownShopId) {
  const { id, shelf, inStock } = index.products;
  const sight = ownShopId ? { shopId: ownShopId, withUnlisted: true } : {};
  const { full, near, scoreOf } = findMatches(index, name, sight, { alwaysGuess: true });
  const byShop = new Map();
  for (const slot of full.concat(near(LEAST_SHARE))) {
    const score = inStock[slot] || ownShopId ? scoreOf(slot) : 0;
    if (score < LEAST_SCORE) continue;
    const { shopId } = shelf[slot];
    let best = byShop.get(shopId);
    if (!best) byShop.set(shopId, (best = new Shortlist(MOST_FROM_A_SHOP)));
    if (best.hasRoomFor(-score, id[slot])) best.add({ key: -score, tieBreak: id[slot], slot });
  }
  return byShop;
}

/**
 * By shop id, the `slot` and `searchScore` of the listed products in stock most like an item. With
 * `ownShopId` they are that shop's alone, hidden and sold-out ones too.
 */
export function findCandidates(index, { nameEn, nameFr }, ownShopId) {
  const byShop = {};
  for (const name of new Set([nameEn, nameFr].filter(Boolean))) {
    for (const [shopId, { entries }] of shortlistShops(index, name, ownShopId)) {
      const found = entries.map(({ slot, key }) => ({ shopId, slot, searchScore: -key }));
      const all = found.concat(byShop[shopId] ?? []).sort((a, b) => b.searchScore - a.searchScore);
      byShop[shopId] = uniqBy(all, ({ slot }) => slot);
    }
  }
  return byShop;
}
