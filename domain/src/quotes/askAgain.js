import { lineToSend } from './lines.js';

/**
 * A request's lines at the prices of `now`. What is not among the listed `products` any more, or is
 * sold out, is asked for by name, so that no item is dropped in silence.
 */
export function linesToAskAgain(request, products, now) {
  const inStock = new Map(products.filter(({ stock }) => stock !== 0).map((p) => [p.id, p]));
  return request.lines.map(({ productId, name, qty }) => {
    const product = inStock.get(productId);
    return product ? lineToSend(product, qty, now) : { name, qty };
  });
}
