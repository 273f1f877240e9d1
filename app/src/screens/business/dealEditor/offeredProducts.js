import { termFields } from '@lukluk/domain/deals/planner/inputs';
import { amount } from '@lukluk/domain/validation/fields';
import { useOwnProducts } from '../../../services/inventory';

export const PAGE_LENGTH = 10;

const NEVER = '2999-12-31T00:00:00Z';

/** A percentage that is only half typed counts as none. */
export const percentOffIn = (input) =>
  termFields.percentOff.safeParse(input.percentOff).data ?? null;

/** One of the shop's products as shoppers would get it under the deal that is being typed. */
export function offeredProduct(product, shop, input) {
  const setPriceVt = amount.safeParse(input.prices[product.id]).data ?? null;
  return {
    ...product,
    shop,
    deals: [{ percentOff: percentOffIn(input), setPriceVt, endsAt: NEVER }],
  };
}

/** One page of the deal's products, as offered. Only these are fetched, of up to thousands. */
export function useOfferedProducts(business, input, page = 0) {
  const ids = input.productIds.slice(page * PAGE_LENGTH, (page + 1) * PAGE_LENGTH);
  const query = useOwnProducts(business.id, { ids: ids.join() }, { enabled: ids.length > 0 });
  const products = ids
    .flatMap((id) => query.data?.find((product) => product.id === id) ?? [])
    .map((product) => offeredProduct(product, business, input));
  return { query, products };
}
