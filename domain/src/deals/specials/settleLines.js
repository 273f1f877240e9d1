// Settles each line of a list of specials against the shop's products.
import { skuKey } from '../../catalog/skuKey.js';
import { priceReader } from '../../imports/numbers.js';
import { wordsOf } from '../../text/fold.js';
import { namesOf } from '../../text/languages.js';
import { isSteepCut, savesOn } from '../planner/terms.js';
import { priceOffer, readOffer } from './offers.js';

/**
 * @typedef {object} Outcome a `special`, or the `reason` why there is none
 * @property {object} [special]
 * @property {string} [reason]
 * @property {object[]} [choices] specials, one for each product that may be meant
 */

const MOST_CHOICES = 3;

const nameKey = (name) => wordsOf(name).join(' ');

/** Returns `productsCalled(label)`. A SKU goes before a name. */
function indexProducts(products) {
  const [bySku, byName] = [new Map(), new Map()];
  for (const product of products) {
    if (product.sku) bySku.set(skuKey(product.sku), [product]);
    for (const key of new Set(namesOf(product).map(nameKey))) {
      if (byName.has(key)) byName.get(key).push(product);
      else if (key) byName.set(key, [product]);
    }
  }
  return (label) => bySku.get(skuKey(label)) ?? byName.get(nameKey(label)) ?? [];
}

/** The products that all of the known labels name or, where they disagree, that any does. */
function productsOf({ labels }, productsCalled) {
  const whole = productsCalled(labels.join(' '));
  if (whole.length > 0) return whole;
  const named = labels.map(productsCalled).filter(({ length }) => length > 0);
  const any = [...new Set(named.flat())];
  const agreed = any.filter((product) => named.every((some) => some.includes(product)));
  return agreed.length > 0 ? agreed : any;
}

export const priceReaderFor = (lines) =>
  priceReader(
    lines
      .flatMap(({ readings }) => [...new Set(readings.map(({ offer }) => offer.price))])
      .filter((price) => typeof price === 'string'),
  );

/** A row with no headings may also hold the SKU and the regular price, but no other number. */
const hasSecondPrice = ({ labels, isGuessed }, { sku, priceVt }, readPrice) =>
  isGuessed &&
  labels
    .slice(1)
    .some((cell) => readOffer(cell) && cell !== sku && readPrice(cell).value !== priceVt);

/** @returns {Outcome} by the first of the readings that makes sense for this product */
function outcomeFor(product, { readings, whileStocksLast }, readPrice) {
  const { id: productId, priceVt: regularPriceVt, nameEn, nameFr, sku } = product;
  const offers = readings
    .filter(({ offer }) => offer.qty === readings[0].offer.qty)
    .map((reading) =>
      hasSecondPrice(reading, product, readPrice)
        ? { fault: 'two_prices' }
        : priceOffer(reading.offer, regularPriceVt, readPrice),
    );
  const { fault, ...offer } =
    offers.find((one) => savesOn(regularPriceVt, one) && !isSteepCut(regularPriceVt, one)) ??
    offers[0];
  if (fault) return { reason: fault };
  return { special: { productId, nameEn, nameFr, sku, regularPriceVt, whileStocksLast, ...offer } };
}

/** @returns {Outcome} */
export function settleAmong(products, line, { readPrice, isSure }) {
  if (isSure) return outcomeFor(products[0], line, readPrice);
  const choices = products
    .slice(0, MOST_CHOICES)
    .flatMap((product) => outcomeFor(product, line, readPrice).special ?? []);
  return { reason: choices.length > 0 ? 'which_product' : 'no_product', choices };
}

/**
 * @param {import('./readLines.js').Line[]} lines
 * @returns {Outcome[]} by SKUs whatever their case, and names whatever their accents and spacing too
 */
export function settleLines(lines, products) {
  const productsCalled = indexProducts(products);
  const readPrice = priceReaderFor(lines);
  return lines.map((line) => {
    if (line.readings.length === 0) return { reason: 'no_offer' };
    const found = line.readings.map((reading) => productsOf(reading, productsCalled));
    const named = found.find(({ length }) => length > 0) ?? [];
    const readings = line.readings.filter((_, at) => found[at][0] === named[0]);
    return settleAmong(named, { ...line, readings }, { readPrice, isSure: named.length === 1 });
  });
}

/** The `specials` of a list, and its `unread` lines. A product's second price is one of those. */
export function sortOutcomes(lines, outcomes) {
  const [specials, unread] = [new Map(), []];
  outcomes.forEach(({ special, reason = 'repeated', choices = [] }, at) => {
    const key = special && `${special.productId} ${special.qty > 1}`;
    const first = specials.get(key) ?? special;
    if (special && first.priceVt === special.priceVt && first.qty === special.qty)
      specials.set(key, first);
    else unread.push({ row: lines[at].row, text: lines[at].text, reason, choices });
  });
  return { specials: [...specials.values()], unread };
}
