// What a deal covers, and what it takes off.

/**
 * @typedef {object} Terms A percentage, or offers: `prices` and `bundles`, by product id.
 * @property {string[]} productIds
 * @property {string[]} categoryIds
 * @property {boolean} wholeShop
 * @property {?number} percentOff
 * @property {Object<string, number>} prices
 * @property {Object<string, { qty: number, priceVt: number }>} bundles
 * @property {string[]} whileStocksLast some of `productIds`
 */

export const MAX_PERCENT_OFF = 90;

const NO_SALE = { categoryIds: [], wholeShop: false };
const NO_OFFERS = { prices: {}, bundles: {} };

/** @type {Terms} */
export const NO_TERMS = {
  ...NO_SALE,
  ...NO_OFFERS,
  productIds: [],
  percentOff: null,
  whileStocksLast: [],
};

/** A sale is a percentage over categories or the whole shop, whatever products they hold. */
export const isSale = ({ wholeShop, categoryIds }) => Boolean(wholeShop || categoryIds?.length);

/** `path` has the ids of a product's category and of those above it. */
export const saleCovers = ({ wholeShop, categoryIds }, path) =>
  wholeShop || Boolean(path?.some((id) => categoryIds.includes(id)));

const offeredIds = ({ prices, bundles }) => Object.keys({ ...prices, ...bundles });

export const hasOffers = (terms) => offeredIds(terms).length > 0;

/** What the edit leaves no place for. */
const displacedBy = (changes) => ({
  ...(changes.percentOff && NO_OFFERS),
  ...(changes.productIds?.length > 0 && NO_SALE),
  ...(hasOffers(changes) && { ...NO_SALE, percentOff: null }),
  ...(isSale(changes) && { ...NO_SALE, productIds: [] }),
});

/**
 * One kind of discount replaces the other, and so do products and a sale. Giving a product an offer
 * links it, and unlinking one drops its offer.
 *
 * @returns {Terms}
 */
export function termsAfter(current, changes) {
  const kept = { ...current, ...displacedBy(changes) };
  const after = (name) => (changes[name] === undefined ? kept[name] : changes[name]);
  const linked = new Set([...after('productIds'), ...offeredIds(changes)]);
  const ofLinked = (offers) =>
    Object.fromEntries(Object.entries(offers ?? {}).filter(([id]) => linked.has(id)));
  return {
    productIds: [...linked],
    categoryIds: after('wholeShop') ? [] : [...new Set(after('categoryIds'))],
    wholeShop: after('wholeShop'),
    percentOff: after('percentOff'),
    prices: ofLinked(after('prices')),
    bundles: ofLinked(after('bundles')),
    whileStocksLast: after('whileStocksLast').filter((id) => linked.has(id)),
  };
}

/** Whether `priceVt` for `qty` is less than they cost at the regular price. */
export const savesOn = (regularVt, { qty = 1, priceVt }) =>
  regularVt !== null && priceVt < qty * regularVt;

/** Whether it takes off more than a percentage may, as a slip of the finger would. */
export const isSteepCut = (regularVt, { qty = 1, priceVt }) =>
  regularVt !== null && 100 * priceVt < (100 - MAX_PERCENT_OFF) * qty * regularVt;

/** A product's set price and bundle, each as `{ qty, priceVt }`. */
export const offersOf = ({ prices, bundles }, productId) =>
  [{ qty: 1, priceVt: prices?.[productId] }, bundles?.[productId]].filter(
    (offer) => offer?.priceVt !== undefined,
  );

/** The `steepCuts` and `flaggedIds` among a deal's `products`, each of which says if it is `listed`. */
export function doubtsAbout(terms, products) {
  const setsPrices = hasOffers(terms);
  const isLowered = ({ id, priceVt }) =>
    offersOf(terms, id).some((offer) => savesOn(priceVt, offer));
  const isFlagged = (product) =>
    !product.listed || product.stock === 0 || (setsPrices && !isLowered(product));
  return {
    flaggedIds: products.filter(isFlagged).map(({ id }) => id),
    steepCuts: products.flatMap(({ id, nameEn, nameFr, priceVt }) =>
      offersOf(terms, id)
        .filter((offer) => isSteepCut(priceVt, offer))
        .map((offer) => ({ productId: id, nameEn, nameFr, regularPriceVt: priceVt, ...offer })),
    ),
  };
}
