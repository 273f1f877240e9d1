// An offer is an item that a line can take, with the `unitPriceVt` that it starts at, or null.
import { itemOfProduct, typedItem } from '@lukluk/domain/quotes/items';

export const offerOfProduct = (product) => ({
  ...itemOfProduct(product),
  unitPriceVt: product.dealPriceVt ?? product.priceVt,
  product,
});

export const typedOffer = (name) => ({ ...typedItem(name), unitPriceVt: null });
