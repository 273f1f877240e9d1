// A cart is one group for each shop: the draft of a request. It holds its own copy of the shop and
// of each product, so that it can be read offline whatever else the device has forgotten.
import { photoOf } from '../catalog/arrangement.js';
import { priceAt } from '../deals/prices.js';
import { MAX_QUANTITY } from '../quotes/limits.js';
import { payableFees, vatSetupOf } from './terms.js';

/**
 * What only its author should see. `attempt` is a sending whose outcome is not known yet,
 * and `wasHeldUp` says that signing in interrupted one.
 */
export const NO_PRIVATE_DETAILS = {
  deliveryAddress: '',
  note: '',
  organisation: '',
  orderNumber: '',
  attempt: null,
  wasHeldUp: false,
};

export const emptyGroup = (shop) => ({
  shop,
  lines: [],
  deliveryMethod: null,
  feesSnapshot: payableFees(shop),
  ...NO_PRIVATE_DETAILS,
});

function copyOf(product) {
  const { id, nameEn, nameFr, stock, unit = null, priceVt, deals, shop } = product;
  const imageUrls = [photoOf(product)].filter(Boolean);
  return { id, nameEn, nameFr, stock, unit, imageUrls, priceVt, deals, shop };
}

export const findLine = (group, productId) =>
  group.lines.find((line) => line.productId === productId);

/** Puts a line in the place of its product's, or at the end. */
export function withLine(group, line) {
  const earlier = findLine(group, line.productId);
  const lines = earlier
    ? group.lines.map((other) => (other === earlier ? line : other))
    : [...group.lines, line];
  return { ...group, lines };
}

export const withoutLine = (group, productId) => ({
  ...group,
  lines: group.lines.filter((line) => line.productId !== productId),
});

/** Adds to the product's line, and notes the price that the shopper is looking at. */
export function withProduct(group, product, qty, now) {
  const { unitPriceVt, dealPriceVt, multiBuy } = priceAt(product, product.shop, now);
  return withLine(
    { ...group, shop: { ...group.shop, ...product.shop } },
    {
      productId: product.id,
      qty: Math.min(MAX_QUANTITY, qty + (findLine(group, product.id)?.qty ?? 0)),
      priceVtSnapshot: unitPriceVt,
      vatSnapshot: vatSetupOf(product.shop),
      multiBuySnapshot: multiBuy,
      wasOnDeal: dealPriceVt !== null,
      product: copyOf(product),
      listed: true,
    },
  );
}

/** Takes in the shop as it is today. The fees that the shopper first saw are remembered. */
export const withShop = (group, shop) => ({
  ...group,
  shop,
  feesSnapshot: group.feesSnapshot ?? payableFees(shop),
});

/** Whoever chooses a delivery method is looking at today's fees. */
export const withDetails = (group, details) => ({
  ...group,
  ...details,
  ...(details.deliveryMethod && { feesSnapshot: payableFees(group.shop) }),
});

/** Takes in a Map of what is known of products, by id: any of their fields, or that one `isGone`. */
export function withProductFacts(group, factsById) {
  let { shop } = group;
  const lines = group.lines.map((line) => {
    const facts = factsById.get(line.productId);
    if (!facts) return line;
    if (facts.isGone) return { ...line, listed: false };
    shop = { ...shop, ...facts.shop };
    return { ...line, product: copyOf({ ...line.product, ...facts }), listed: true };
  });
  return { ...group, shop, lines };
}

/** What is left once a request is confirmed: only what was added while it was on its way. */
export function withoutSent(group, sentLines) {
  const sent = new Map(sentLines.map(({ productId, qty }) => [productId, qty]));
  const lines = group.lines
    .map((line) => ({ ...line, qty: line.qty - (sent.get(line.productId) ?? 0) }))
    .filter(({ qty }) => qty > 0);
  return { ...group, lines, note: '', orderNumber: '', attempt: null, wasHeldUp: false };
}
