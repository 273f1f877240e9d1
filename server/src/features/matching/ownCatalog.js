// What a shop may offer in a quotation: its own products, hidden and sold-out ones too.
import { withBundles } from '@lukluk/domain/deals/prices';
import { isCloseFit } from '@lukluk/domain/matching/fits';
import keyBy from 'lodash/keyBy.js';
import { wholeList } from '../../plumbing/db/paging.js';
import { findShopProducts } from '../catalog/products.js';
import { findMatches } from '../search/engine/findMatches.js';
import { Shortlist } from '../search/engine/shortlist.js';
import { matchInOwnShop } from './matchItems.js';

const MATCHES_PER_LINE = 3;
const MOST_FOUND = 8;

/** Returns a function that adds to a match today's price and stock, or drops it if it is deleted. */
async function readPrices(db, shopId, matches, now) {
  const ids = matches.map(({ id }) => id);
  const products = keyBy(await findShopProducts(db, shopId, ids, now), 'id');
  return (match) => (products[match.id] ? { ...match, ...withBundles(products[match.id]) } : []);
}

const isAnotherThing = ({ differences }) => differences.some(({ kind }) => kind === 'thing');

/** Beside a roofing sheet that fits, roof paint is noise. */
const worthShowing = (matches) =>
  matches
    .filter((match) => isCloseFit(match) || !isCloseFit(matches[0]) || !isAnotherThing(match))
    .slice(0, MATCHES_PER_LINE);

export async function matchNamedLines(services, { businessId, lines }, now) {
  const named = lines.filter(({ productId }) => !productId);
  const found = await matchInOwnShop(services, named, businessId);
  const best = found.map(worthShowing);
  const priced = await readPrices(services.db, businessId, best.flat(), now);
  return wholeList(named.map(({ id }, at) => ({ lineId: id, matches: best[at].flatMap(priced) })));
}

function searchOwnShop(index, shopId, text) {
  const { full, near, scoreOf } = findMatches(index, text, { shopId, withUnlisted: true });
  function bestOf(slots, match) {
    const best = new Shortlist(MOST_FOUND);
    for (const slot of slots) {
      const [key, tieBreak] = [-scoreOf(slot), index.products.id[slot]];
      if (best.hasRoomFor(key, tieBreak)) best.add({ key, tieBreak });
    }
    return best.entries.map(({ tieBreak: id }) => ({ id, match }));
  }
  const others = full.length < MOST_FOUND ? near() : [];
  return [...bestOf(full, 'full'), ...bestOf(others, 'near')].slice(0, MOST_FOUND);
}

/** Unlike the shop's list of products, it goes on to near matches: they are the substitutes. */
export async function findProductsToOffer({ db, searchIndex }, shopId, text, now) {
  const found = text ? searchOwnShop(await searchIndex.current(shopId), shopId, text) : [];
  return wholeList(found.flatMap(await readPrices(db, shopId, found, now)));
}
