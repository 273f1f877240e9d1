// An order is the lines of a quotation that its shopper accepted.
import { conflict, invalidField } from '../api/problem.js';
import { documentTotals } from '../money/pricing.js';
import { requireTrading, whereItStands } from './guards.js';

/** The marks that a shop puts on an order, each with the field of a request that holds its time. */
export const ORDER_MARKS = { ready: 'readyAt', handed_over: 'handedOverAt' };

export const ORDER_STAGES = ['to_prepare', ...Object.keys(ORDER_MARKS)];

/** One of ORDER_STAGES, or null for a request that has no order, or none whose stage is known. */
export function orderStage({ order, readyAt, handedOverAt, predatesMarks }) {
  if (handedOverAt) return 'handed_over';
  if (readyAt) return 'ready';
  return order && !predatesMarks ? 'to_prepare' : null;
}

export const availableLineIds = ({ lines }) =>
  lines.filter(({ available }) => available).map(({ id }) => id);

export const isTakenInPart = ({ order, quotation }) =>
  order !== null && order.lineIds.length < availableLineIds(quotation).length;

/** The quotation with only some of its lines. It keeps its discount and its whole delivery fee. */
export function partOf({ lines, discountPercent, deliveryFeeVt }, lineIds) {
  const taken = new Set(lineIds);
  return { lines: lines.filter(({ id }) => taken.has(id)), discountPercent, deliveryFeeVt };
}

/** What a request now stands at, for `documentTotals`: its order, its quotation or itself. */
export function currentDocument(request) {
  const { quotation, order } = request;
  return order ? partOf(quotation, order.lineIds) : (quotation ?? request);
}

/** The order that taking `lineIds` makes. Without them it has every available line. */
export function buildOrder(request, lineIds, now) {
  const { quotation, shop } = request;
  const offered = availableLineIds(quotation);
  if (lineIds?.some((id) => !offered.includes(id))) {
    throw invalidField('lineIds', 'invalid', 'must be available lines of the quotation');
  }
  const part = partOf(quotation, lineIds ?? offered);
  if (part.lines.length < offered.length && !quotation.allowsPart) {
    const current = whereItStands(request, now);
    throw conflict('part_not_allowed', 'This quotation can only be taken whole.', current);
  }
  return { lineIds: availableLineIds(part), totalVt: documentTotals(part, shop).totalVt };
}

/** An order takes marks until it is handed over. Ready may be skipped. */
export const isMarkable = ({ order, handedOverAt }) => Boolean(order) && !handedOverAt;

export function requireMarkable(request, now) {
  requireTrading(request, now);
  if (isMarkable(request)) return;
  const message = 'Only an order that is yet to be handed over can be marked.';
  throw conflict('wrong_state', message, whereItStands(request, now));
}
