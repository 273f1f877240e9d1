import { notFound } from '@lukluk/domain/api/problem';
import { FITS, isCloseFit } from '@lukluk/domain/matching/fits';
import { packsOf } from '@lukluk/domain/names/packs';
import sortBy from 'lodash/sortBy.js';
import { wholeList } from '../../plumbing/db/paging.js';
import { productsAt } from '../search/productsAt.js';
import { matchItems } from './matchItems.js';

const MAX_SHOPS = 8;

const isAnotherPack = ({ differences }) =>
  differences.length > 0 && differences.every(({ kind }) => kind === 'pack');

const closestOf = ({ matches: [matches] }) =>
  matches.find(isCloseFit) ?? matches.find(isAnotherPack) ?? [];

/** Each other shop's best match for a product: the closest fits first, and of those the cheapest. */
export async function findElsewhere({ searchIndex }, productId, now) {
  const index = await searchIndex.current();
  const { productWithId } = productsAt(now, index);
  const product = productWithId(productId, {});
  if (!product) throw notFound('product');

  const shops = await matchItems(index, [product], { exceptShopIds: [product.businessId] });
  const items = shops.flatMap(closestOf).flatMap(({ id, fit, differences }) => {
    const other = productWithId(id, {});
    return other ? { ...other, fit, differences, packs: packsOf(differences) } : [];
  });
  return wholeList(
    sortBy(items, [({ fit }) => FITS.indexOf(fit), 'payableVt']).slice(0, MAX_SHOPS),
  );
}
