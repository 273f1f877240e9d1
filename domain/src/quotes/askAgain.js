import { priceAt } from '../deals/prices.js';

/**
 * A request's lines at the prices of `now`. What is not among the listed `products` any more, or is
 * sold out, is asked for by name, so that no item is dropped in silence.
 */
export function linesToAskAgain(request, products, now) {
  const inStock = new Map(products.filter(({ stock }) => stock > 0).map((p) => [p.id, p]));
  return request.lines.map(({ productId, name, qty }) => {
    const product = inStock.get(productId);
    if (!product) return { name, qty };
    return { productId, qty, unitPriceVt: priceAt(product, product.shop, now).unitPriceVt };
  });
}
