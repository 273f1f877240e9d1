// What the shops have of a list. Only the items that are new to it are ever looked up.
import { offeredDelivery } from '../businesses/delivery.js';
import { FITS, isCloseFit, isOfSize, isOtherThing } from '../matching/fits.js';
import { withVat } from '../money/vat.js';
import { onceForEach } from '../names/remember.js';
import { fold } from '../text/fold.js';
import { hasRoomFor } from './askedSoFar.js';
import { planLine } from './askPlans.js';

/**
 * @typedef {object} Findings
 * @property {Object<string, object>} shops by id
 * @property {Object<string, Object<string, object[]>>} matches by an item's key, and then by shop
 */

const SHOPS_SUGGESTED = 3;
const NO_MATCHES = [];

/** @type {Findings} */
export const NO_FINDINGS = { shops: {}, matches: {} };

export const toLookUp = ({ nameEn, nameFr, unit, productIds }) => ({
  nameEn,
  nameFr,
  unit,
  productIds,
});

export const keyOfItem = onceForEach((item) => Object.values(toLookUp(item)).join('\n'));

/** An item's matches by shop, or undefined until it has been looked up. */
export const foundFor = (findings, item) => findings.matches[keyOfItem(item)];

export const itemsToLookUp = (findings, items, shopIds) =>
  items.filter((item) => {
    const found = foundFor(findings, item);
    return !found || shopIds.some((shopId) => !found[shopId]);
  });

/** Roofing screws share a word with roof paint, but nobody should be asked whether they will do. */
const worthOffering = (matches, { productIds }) =>
  matches.filter(
    ({ productId, differences }) =>
      productIds.includes(productId) || !differences.some(isOtherThing),
  );

/** Takes in the reply of `findStockists` for `items`, which was to include `shopIds`. */
export function withStockists(findings, { items, shopIds }, stockists) {
  const [shops, matches] = [{ ...findings.shops }, { ...findings.matches }];
  for (const { shop } of stockists) shops[shop.id] = shop;
  items.forEach((item, at) => {
    matches[keyOfItem(item)] = {
      ...Object.fromEntries(shopIds.map((shopId) => [shopId, NO_MATCHES])),
      ...foundFor(findings, item),
      ...Object.fromEntries(
        stockists.map((stockist) => [stockist.shop.id, worthOffering(stockist.matches[at], item)]),
      ),
    };
  });
  return { shops, matches };
}

export const takesRequests = (shop) => offeredDelivery(shop).length > 0;

const promiseOf = ({ listedCount, similarCount }) => listedCount + similarCount / 4;

/** Those with at least half as much as the best. */
function worthAsking(stockists) {
  const least = Math.max(...stockists.map(promiseOf)) / 2;
  return stockists.filter((stockist) => least > 0 && promiseOf(stockist) >= least);
}

/** Those worth asking in `town`, by default the best shop's, and then the rest, each best first. */
function nearestFirst(stockists, town) {
  const ranked = [...stockists].sort((a, b) => promiseOf(b) - promiseOf(a));
  const near = worthAsking(ranked).filter(
    ({ shop }) => fold(shop.town) === fold(town || ranked[0].shop.town),
  );
  return [...new Set([...near, ...ranked])];
}

/** The shops that can be asked, in the order to ask them, each with a planned line for every item. */
export function stockistsOf(findings, items, town) {
  const found = items.map((item) => foundFor(findings, item));
  function toStockist(shop) {
    const lines = items.map((item, at) =>
      planLine(item, found[at]?.[shop.id] ?? NO_MATCHES, item.picks[shop.id]),
    );
    const listedCount = lines.filter(
      ({ match, matches }) => match || isCloseFit(matches[0]),
    ).length;
    const similarCount = lines.filter(({ matches }) => matches.length > 0).length - listedCount;
    return { shop, lines, listedCount, similarCount };
  }
  return nearestFirst(Object.values(findings.shops).filter(takesRequests).map(toStockist), town);
}

function suggestedIds(stockists, { firstIds, exceptIds }, asked) {
  const passedOver = [...firstIds, ...exceptIds, ...asked.requests.map(({ shop }) => shop.id)];
  const others = worthAsking(stockists).filter(({ shop }) => !passedOver.includes(shop.id));
  return [...firstIds, ...others.slice(0, SHOPS_SUGGESTED).map(({ shop }) => shop.id)];
}

/** The stockists that are ticked, can be asked, and fit in one comparison. */
export function tickedAmong(stockists, { tickedIds, suggests }, asked) {
  const ticked = [];
  for (const id of tickedIds ?? suggestedIds(stockists, suggests, asked)) {
    const isAskable =
      stockists.some(({ shop }) => shop.id === id) &&
      !asked.open.some(({ shop }) => shop.id === id);
    if (isAskable && hasRoomFor(asked, [...ticked, id])) ticked.push(id);
  }
  return stockists.filter(({ shop }) => ticked.includes(shop.id));
}

/** The same thing in another size is nearer than another thing that names no size. */
const distanceOf = (match) =>
  FITS.indexOf(match.fit) +
  (isCloseFit(match) || match.differences.every(isOfSize) ? 0 : FITS.length);

/**
 * What all the shops have of one item: how many have it and `fromVt`, or else the `nearest` product
 * and how many have that. With a `shopCount` of 0 it is in no catalog.
 */
export function availabilityOf(item, found, shops) {
  const offers = Object.entries(found)
    .filter(([, matches]) => matches.length > 0)
    .map(([shopId, matches]) => ({
      shop: shops[shopId],
      ...planLine(item, matches, item.picks[shopId]),
    }));
  const matched = offers.filter(({ match }) => match);
  if (matched.length > 0 || offers.length === 0) {
    const prices = matched.flatMap(({ match, shop }) =>
      match.unitPriceVt === null ? [] : withVat(match.unitPriceVt, shop),
    );
    return { shopCount: matched.length, fromVt: prices.length > 0 ? Math.min(...prices) : null };
  }
  const bests = offers.map(({ matches }) => matches[0]);
  const countOf = ({ nameEn, nameFr }) =>
    bests.filter((best) => best.nameEn === nameEn && (nameEn || best.nameFr === nameFr)).length;
  const [nearest] = [...bests].sort(
    (a, b) => distanceOf(a) - distanceOf(b) || countOf(b) - countOf(a),
  );
  return { shopCount: countOf(nearest), nearest };
}
