// What a shop may offer in a quotation: its own products, hidden and sold-out ones too.
import { withBundles } from '@lukluk/domain/deals/prices';
import { isCloseFit } from '@lukluk/domain/matching/fits';
import { wholeList } from '../../plumbing/db/paging.js';
import { productsAt } from '../search/productsAt.js';
import { pickResultPage } from '../search/resultPage.js';
import { matchInOwnShop } from './matchItems.js';

const MATCHES_PER_LINE = 3;
const MOST_FOUND = 8;

const isAnotherThing = ({ differences }) => differences.some(({ kind }) => kind === 'thing');

/** Beside a roofing sheet that fits, roof paint is noise. */
const worthShowing = (matches) =>
  matches
    .filter((match) => isCloseFit(match) || !isCloseFit(matches[0]) || !isAnotherThing(match))
    .slice(0, MATCHES_PER_LINE);

export async function matchNamedLines({ searchIndex }, { businessId: shopId, lines }, now) {
  const named = lines.filter(({ productId }) => !productId);
  const index = await searchIndex.current(shopId);
  const found = await matchInOwnShop(index, named, shopId);
  const { productWithId } = productsAt(now, index);
  function priced({ id, fit, differences }) {
    const product = productWithId(id, { shopId, withUnlisted: true });
    return product ? { ...withBundles(product), fit, differences } : [];
  }
  return wholeList(
    named.map(({ id }, at) => ({ lineId: id, matches: worthShowing(found[at]).flatMap(priced) })),
  );
}

/** Unlike the shop's list of products, it goes on to near matches: they are the substitutes. */
export async function findProductsToOffer({ searchIndex }, shopId, text, now) {
  if (!text) return wholeList([]);
  const index = await searchIndex.current(shopId);
  const { items } = pickResultPage(index, {
    text,
    sight: { shopId, withUnlisted: true },
    sort: 'relevance',
    nearFollowsFull: true,
    limit: MOST_FOUND,
  });
  return wholeList(items.map(productsAt(now, index).listItemOf).map(withBundles));
}
