// One line of the reply form: how it starts, how an edit changes it, and what is sent for it.
import { quantity, quotedLine } from '@lukluk/domain/quotes/inputs';
import { isSameItem, itemOfLine } from '@lukluk/domain/quotes/items';
import { DETAIL_NAMES, detailNamesFor, mapDetails } from '@lukluk/domain/quotes/lineDetails';
import { lastPriceOf, multiBuySaving } from '@lukluk/domain/quotes/quotedLines';
import { isSubstitute, proposeCovers, proposeQty } from '@lukluk/domain/quotes/desk/substitutes';
import { amount } from '@lukluk/domain/validation/fields';
import memoize from 'lodash/memoize';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import { z } from 'zod/v3';

/**
 * @typedef {object} LineValues Figures are text, as typed. An optional field is there only while it
 *   says something, so a plain line has the same shape as in a draft of 1.0.0.
 * @property {string} [id] the requested line's. An extra has none.
 * @property {string} qty
 * @property {string} unitPriceVt
 * @property {boolean} available
 * @property {{ productId, name, nameEn, nameFr, sku, unit }} [item] unless it is the requested one
 * @property {object} [product] the item's stock and prices when it was chosen, which a draft keeps
 * @property {string} [covers] for an item that is offered instead
 * @property {number} [savingVt]
 * @property {string} [note] and so on, for each of LINE_DETAILS
 */

const asText = (number) => String(number ?? '');

const OPTIONAL = ['item', 'product', 'savingVt', ...DETAIL_NAMES];

const withoutBlanks = (line) =>
  omitBy(line, (value, field) => (OPTIONAL.includes(field) ? !value : value === undefined));

export const isInstead = ({ covers }) => covers !== undefined;

export const isUnpriced = ({ available, unitPriceVt }) => available && !unitPriceVt.trim();

const asRequested = ({ id, qty, unitPriceVt, savingVt }) =>
  withoutBlanks({
    id,
    qty: asText(qty),
    unitPriceVt: asText(unitPriceVt),
    available: true,
    savingVt,
  });

/** A line as last quoted, also if it was then unavailable. An extra has no `requested` line. */
export function startingLine(quoted, requested) {
  if (!quoted) return asRequested(requested);
  const isAsAsked = requested && !quoted.instead && isSameItem(quoted, requested);
  return withoutBlanks({
    ...(requested && { id: requested.id }),
    qty: asText(quoted.qty || requested.qty),
    unitPriceVt: asText(lastPriceOf(quoted)),
    available: quoted.available,
    item: !isAsAsked && itemOfLine(quoted),
    covers: quoted.instead ? asText(quoted.covers) : undefined,
    savingVt: quoted.savingVt,
    ...mapDetails((detail, name) => quoted[name] && asText(quoted[name])),
  });
}

const figuresOf = ({ qty, unitPriceVt }) => ({
  qty: quantity.safeParse(qty).data,
  unitPriceVt: amount.safeParse(unitPriceVt).data,
});

const areReadable = ({ qty, unitPriceVt }) => qty !== undefined && unitPriceVt !== undefined;

/** Formik keeps the objects of the lines that a key press did not touch, and so they cost nothing. */
const oncePerLine = (work) => Object.assign(memoize(work), { cache: new WeakMap() });

/** A line's figures, or undefined while they cannot be read. */
export const readLine = oncePerLine((line) => {
  const figures = { ...figuresOf(line), savingVt: line.savingVt };
  return areReadable(figures) ? figures : undefined;
});

/** Those of its details that can be read, as a quoted line has them. */
export const readDetails = (line) => ({
  available: line.available,
  ...mapDetails(({ schema }, name) => line[name] && schema.safeParse(line[name]).data),
});

/** Applies `changes` to a line of `product`. The saving, and what a substitute covers, follow the figures. */
export function editLine(before, requested, changes, product) {
  const line = { ...before, ...changes };
  const figures = figuresOf(line);
  if ('qty' in changes || 'unitPriceVt' in changes) {
    const offer = { ...(line.item ?? requested), ...figures };
    line.savingVt =
      changes.savingVt ?? (areReadable(figures) && multiBuySaving(offer, requested, product));
  }
  if ('qty' in changes && isInstead(line) && figures.qty) {
    line.covers = asText(proposeCovers(line.item, figures.qty, requested) ?? line.covers);
  }
  return withoutBlanks(line);
}

const chosenFrom = (offer) => ({
  item: itemOfLine(offer),
  product: offer.product && pick(offer.product, 'stock', 'priceVt', 'dealPriceVt', 'bundles'),
  unitPriceVt: asText(offer.unitPriceVt),
});

/** Answers a requested line with `offer`: an item, with its `unitPriceVt` if it has one. */
export function offerOnLine(before, requested, offer) {
  const line = { ...asRequested(requested), ...pick(before, DETAIL_NAMES) };
  if (isSameItem(offer, requested)) return withoutBlanks(line);
  const isOther = isSubstitute(offer, requested);
  const changes = {
    ...chosenFrom(offer),
    covers: isOther ? '' : undefined,
    qty: asText(isOther ? proposeQty(offer, requested) : requested.qty),
  };
  return editLine(line, requested, changes, offer.product);
}

export const extraLine = (offer) =>
  withoutBlanks({ qty: '1', available: true, ...chosenFrom(offer) });

/** Nothing is left to the server's defaults, so that what is sent is what was on the screen. */
export const lineInput = oncePerLine((line) => {
  const { id, item, available, qty, unitPriceVt, covers, savingVt = 0 } = line;
  const details = mapDetails(({ blank }, name) => line[name]?.trim() || blank);
  // An unavailable line's figures are hidden, so what they hold must not stand in the way.
  if (!available) return { id, available, ...pick(details, detailNamesFor(line)) };
  const named = item && (item.productId ? { productId: item.productId } : { name: item.name });
  return {
    id,
    ...(isInstead(line) ? { instead: named, covers } : { instead: null, ...named }),
    available,
    qty,
    unitPriceVt,
    savingVt,
    ...details,
  };
});

const parseLine = oncePerLine((input) => quotedLine.safeParse(input));

/** `quotedLine`, for what `lineInput` gives. The whole reply is checked at each key press. */
export const lineSchema = z.unknown().transform((input, context) => {
  const { data, error } = parseLine(input);
  error?.issues.forEach((issue) => context.addIssue(issue));
  return data;
});
