// From the lines of a shop's reply to those of its quotation. What a line leaves out stays as it was
// last quoted or, the first time, as it was requested.
import { invalidField } from '../api/problem.js';
import { lineAt, withBundles } from '../deals/prices.js';
import { bestBundleSaving, bundleSaving, lineAmount } from '../money/pricing.js';
import { isSameItem, itemOfLine, itemOfProduct, typedItem } from './items.js';
import { MAX_EXTRAS } from './limits.js';
import { mapDetails } from './lineDetails.js';

const refuse = ({ position }, field, ...fault) =>
  invalidField(`lines.${position}.${field}`, ...fault);

const firstOffer = ({ id, imageUrl, qty, unitPriceVt, ...line }) => ({
  id,
  ...itemOfLine(line),
  imageUrl,
  qty,
  unitPriceVt,
  available: true,
  instead: null,
  ...mapDetails(({ blank }) => blank),
});

/** An item that the line has not held before: one of the shop's at today's price, or a typed one. */
function offerAfresh(answer, { productId, name }, qty, { products, now }) {
  if (!productId) return firstOffer({ ...typedItem(name), qty, unitPriceVt: null });
  const product = products.find(({ id }) => id === productId);
  if (!product) {
    const field = answer.instead ? 'instead.productId' : 'productId';
    throw refuse(answer, field, 'unknown_product', "is not one of the shop's products");
  }
  return firstOffer({ ...itemOfProduct(product), ...lineAt(product, qty, now) });
}

/** An unavailable line that never had a price shows 0, which is no offer to give it away. */
export const lastPriceOf = ({ available, unitPriceVt }) =>
  available ? unitPriceVt : unitPriceVt || null;

const isPricedAs = (line, other) =>
  isSameItem(line, other) && line.unitPriceVt === other.unitPriceVt;

/**
 * What was requested has the multi-buy that the request kept, and any other `product` today's
 * `bundles`. Neither holds once the shop gives a price of its own.
 */
export function multiBuySaving(line, requested, product) {
  if (requested && isSameItem(line, requested))
    return isPricedAs(line, requested) ? bundleSaving(line, requested.bundle) : 0;
  const isAtTodaysPrice = product && line.unitPriceVt === (product.dealPriceVt ?? product.priceVt);
  return isAtTodaysPrice ? bestBundleSaving(line, product.bundles) : 0;
}

function savingOf(line, answer, start, { requested, products }) {
  if (answer.savingVt !== undefined) {
    const max = lineAmount({ qty: line.qty, unitPriceVt: line.unitPriceVt });
    if (answer.savingVt <= max) return answer.savingVt;
    throw refuse(answer, 'savingVt', 'too_big', "cannot be more than the line's amount", { max });
  }
  if ('savingVt' in start && isPricedAs(line, start) && line.qty === start.qty)
    return start.savingVt;
  const product = products.find(({ id }) => id === line.productId);
  return multiBuySaving(line, requested, product && withBundles(product));
}

/** `start`, with whatever the answer gives. To give a figure is to offer the line. */
function withFigures(start, answer, { products }, requested) {
  const givesFigure = answer.qty > 0 || answer.unitPriceVt !== undefined;
  const {
    available = start.available || givesFigure,
    qty = start.qty || (requested?.qty ?? 1),
    unitPriceVt = lastPriceOf(start),
  } = answer;
  if (available && unitPriceVt === null) {
    throw refuse(answer, 'unitPriceVt', 'required', 'is required');
  }

  const details = mapDetails((detail, name) => answer[name] ?? start[name]);
  const line = { ...start, ...details, available, qty, unitPriceVt: unitPriceVt ?? 0 };
  return { ...line, savingVt: savingOf(line, answer, start, { requested, products }) };
}

/** Which `item` answers a requested line, and whether it is offered instead. */
function choiceIn(answer, requested, last) {
  const { instead, productId } = answer;
  if (instead) {
    const isRequestedProduct = instead.productId && isSameItem(instead, requested);
    return { item: instead, isInstead: !isRequestedProduct };
  }
  if (instead === undefined && (!productId || productId === last.productId)) {
    return { item: last, isInstead: last.instead !== null };
  }
  if (productId && requested.productId && productId !== requested.productId) {
    throw refuse(answer, 'productId', 'invalid', 'is not the one requested: offer it as `instead`');
  }
  return { item: productId ? { productId } : requested, isInstead: false };
}

/** Another substitute, or another quantity of it, covers another amount: the shop must say which. */
function coversOf({ qty, available }, answer, start, { qty: max }) {
  const { covers = start.instead && qty === start.qty ? start.covers : 0 } = answer;
  if (available && covers === 0) {
    throw refuse(answer, 'covers', 'required', 'is needed for something offered instead');
  }
  if (covers > max) {
    throw refuse(answer, 'covers', 'too_big', 'cannot be more than was requested', { max });
  }
  return covers;
}

function answerLine(answer, requested, lastQuoted, catalog) {
  const earlier = [lastQuoted, firstOffer(requested)].filter(Boolean);
  const { item, isInstead } = choiceIn(answer, requested, earlier[0]);
  const start =
    earlier.find((line) => isSameItem(line, item)) ??
    offerAfresh(answer, item, requested.qty, catalog);
  const line = withFigures(start, answer, catalog, requested);
  return {
    ...line,
    id: requested.id,
    instead: isInstead ? { productId: line.productId, name: line.name } : null,
    extra: false,
    covers: isInstead ? coversOf(line, answer, start, requested) : line.qty,
  };
}

function extraLine(answer, lastQuoted, catalog) {
  const item = answer.productId || answer.name ? answer : lastQuoted;
  const start =
    lastQuoted && isSameItem(lastQuoted, item) ? lastQuoted : offerAfresh(answer, item, 1, catalog);
  return {
    ...withFigures(start, answer, catalog),
    id: lastQuoted?.id ?? null,
    extra: true,
    covers: 0,
  };
}

/** An extra is the same line as before if it has that line's id or, with none, its item. */
function extraLines(answers, lastExtras, catalog) {
  if (answers.length > MAX_EXTRAS) {
    throw invalidField('lines', 'too_many', 'has too many extras', { max: MAX_EXTRAS });
  }
  const unclaimed = lastExtras.filter((line) => !answers.some(({ id }) => id === line.id));
  function claimFor(answer) {
    const index = unclaimed.findIndex((line) => isSameItem(line, answer));
    return index < 0 ? undefined : unclaimed.splice(index, 1)[0];
  }
  return answers.map((answer) => {
    const lastQuoted = answer.id ? lastExtras.find(({ id }) => id === answer.id) : claimFor(answer);
    if (answer.id && !lastQuoted)
      throw refuse(answer, 'id', 'invalid', 'is not a line of this quotation');
    return extraLine(answer, lastQuoted, catalog);
  });
}

const byId = (lines) => new Map(lines.map((line) => [line.id, line]));

/**
 * A line for each of the request's, in its order, and then the extras. A new extra's id is null.
 * `catalog` is `{ products, now }`, with those of the shop's own products that the reply names.
 */
export function quoteLines({ lines: requested, quotation }, replyLines, catalog) {
  const answers = replyLines.map((line, position) => ({ ...line, position }));
  const withIds = answers.filter(({ id }) => id);
  const answerTo = byId(withIds);
  if (answerTo.size < withIds.length || requested.some(({ id }) => !answerTo.has(id))) {
    throw invalidField('lines', 'invalid', "must answer each of the request's lines once");
  }

  const lastLines = quotation?.lines ?? [];
  const [lastQuoted, asked] = [byId(lastLines), byId(requested)];
  const extraAnswers = answers.filter(({ id }) => !asked.has(id));
  const lastExtras = lastLines.filter(({ extra }) => extra);
  const answer = (line) =>
    answerLine(answerTo.get(line.id), line, lastQuoted.get(line.id), catalog);
  return [...requested.map(answer), ...extraLines(extraAnswers, lastExtras, catalog)];
}

export const productIdsIn = (replyLines) =>
  replyLines.flatMap(({ instead, productId }) => instead?.productId ?? productId ?? []);
