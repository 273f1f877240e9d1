import { bundle, termFields } from '@lukluk/domain/deals/planner/inputs';
import { hasOffers } from '@lukluk/domain/deals/planner/terms';
import { amount } from '@lukluk/domain/validation/fields';
import { useChosenAsOf } from '../../../services/planner';
import { useTypedDeal } from './TypedDeal';

export const PAGE_LENGTH = 20;

const NEVER = '2999-12-31T00:00:00Z';

/** What is only half typed counts as nothing. */
const ifValid = (schema, typed) => schema.safeParse(typed).data ?? null;

export const percentOffIn = (input) => ifValid(termFields.percentOff, input.percentOff);

/** What the deal that is being typed gives one product. */
export const termsFor = ({ id }, input) => ({
  percentOff: percentOffIn(input),
  setPriceVt: ifValid(amount, input.prices[id]),
  bundle: ifValid(bundle, input.bundles[id]),
  whileStocksLast: input.whileStocksLast.includes(id),
});

/** A product as shoppers would get it: under the typed deal, and under any others that it is on. */
export function asOffered(product, { input, stored }) {
  const hasDiscount = percentOffIn(input) !== null || hasOffers(input);
  const typed = { ...termsFor(product, input), hasDiscount, endsAt: NEVER };
  return { ...product, deals: [typed, ...product.deals.filter(({ id }) => id !== stored?.id)] };
}

/** One page of the deal's products. Only these are fetched, of up to thousands. */
export function useChosenPage(page = 0) {
  const { business, input, seenAt } = useTypedDeal();
  const ids = input.productIds.slice(page * PAGE_LENGTH, (page + 1) * PAGE_LENGTH);
  const query = useChosenAsOf(business.id, seenAt, ids);
  const products = ids.flatMap((id) => query.data?.find((product) => product.id === id) ?? []);
  return { query, products };
}
