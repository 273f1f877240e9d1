import { notFound } from '@lukluk/domain/api/problem';
import { FITS, isCloseFit } from '@lukluk/domain/matching/fits';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { wholeList } from '../../plumbing/db/paging.js';
import { findListedProduct, findListedProducts } from '../catalog/products.js';
import { matchItems } from './matchItems.js';

const MAX_SHOPS = 8;

const isAnotherPack = ({ differences }) =>
  differences.length > 0 && differences.every(({ kind }) => kind === 'pack');

const closestOf = ({ matches: [matches] }) =>
  matches.find(isCloseFit) ?? matches.find(isAnotherPack) ?? [];

/** Each other shop's best match for a product: the closest fits first, and of those the cheapest. */
export async function findElsewhere(services, productId, now) {
  const { db } = services;
  const product = await findListedProduct(db, productId, now);
  if (!product) throw notFound('product');

  const shops = await matchItems(services, [product], { exceptShopIds: [product.businessId] });
  const matches = keyBy(shops.flatMap(closestOf), 'id');
  const offered = await findListedProducts(db, Object.keys(matches), now);
  const items = offered.map((other) => ({ ...matches[other.id], ...other }));
  return wholeList(
    sortBy(items, [({ fit }) => FITS.indexOf(fit), 'payableVt']).slice(0, MAX_SHOPS),
  );
}
