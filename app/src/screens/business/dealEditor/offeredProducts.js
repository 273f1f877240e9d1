import { bundle, termFields } from '@lukluk/domain/deals/planner/inputs';
import { hasOffers } from '@lukluk/domain/deals/planner/terms';
import { amount } from '@lukluk/domain/validation/fields';
import { useChosenAsOf } from '../../../services/planner';
import { useTypedDeal } from './TypedDeal';

export const PAGE_LENGTH = 20;

const NEVER = '2999-12-31T00:00:00Z';

/** What is only half typed counts as nothing. */
const ifValid = (schema, typed) => schema.safeParse(typed).data ?? null;

export const percentOffIn = (typed) => ifValid(termFields.percentOff, typed.percentOff);

/**
 * @typedef {object} Entry what the form holds for one product. Its row is drawn from these alone, so
 *   that a key redraws no other row.
 * @property {boolean} setsPrices
 * @property {?string} percentOff
 * @property {string} [price]
 * @property {{ qty: string, priceVt: string }} [bundle]
 * @property {boolean} whileStocksLast
 */

/** @returns {Entry} */
export function entryFor({ id }, { discount, percentOff, prices, bundles, whileStocksLast }) {
  const setsPrices = discount === 'prices';
  return {
    setsPrices,
    percentOff: discount === 'percent' ? percentOff : null,
    ...(setsPrices && { price: prices[id], bundle: bundles[id] }),
    whileStocksLast: whileStocksLast.includes(id),
  };
}

/** An Entry as one of its product's `deals`. */
export const dealOf = (entry) => ({
  percentOff: percentOffIn(entry),
  setPriceVt: ifValid(amount, entry.price),
  bundle: ifValid(bundle, entry.bundle),
  whileStocksLast: entry.whileStocksLast,
  hasDiscount: true,
  endsAt: NEVER,
});

/** A product as shoppers would get it: under the typed deal, and under any others that it is on. */
export function asOffered(product, { input, stored }) {
  const hasDiscount = percentOffIn(input) !== null || hasOffers(input);
  const typed = { ...dealOf(entryFor(product, input)), hasDiscount };
  return { ...product, deals: [typed, ...product.deals.filter(({ id }) => id !== stored?.id)] };
}

/** One page of the products with these ids. Only it is fetched, of up to thousands. */
export function usePageOf(ids, page = 0) {
  const { business, seenAt } = useTypedDeal();
  const pageIds = ids.slice(page * PAGE_LENGTH, (page + 1) * PAGE_LENGTH);
  const query = useChosenAsOf(business.id, seenAt, pageIds);
  const products = pageIds.flatMap((id) => query.data?.find((product) => product.id === id) ?? []);
  return { query, pageIds, products };
}
