import { badRequest, invalidField } from '../api/problem.js';
import { MAX_SUBTOTAL_VT } from '../money/amounts.js';
import { documentTotals } from '../money/pricing.js';
import { inShopTime, shopDate } from '../time/shopTime.js';
import { quoteLines } from './quotedLines.js';
import { cannotSupply } from './states.js';

export const USUAL_VALIDITY_DAYS = 7;

export const dateInDays = (days, { timezone }, now) =>
  inShopTime(now, timezone).plus({ days }).toISODate();

/** A document's totals, refused where they would be too large to stay exact. */
export function exactTotals(document, vatSetup) {
  const totals = documentTotals(document, vatSetup);
  if (totals.goodsVt + totals.deliveryFeeVt > MAX_SUBTOTAL_VT) {
    throw badRequest('total_too_large', `The subtotal is over ${MAX_SUBTOTAL_VT} VT.`);
  }
  return totals;
}

/** A correction keeps the terms that it leaves out. */
function termsOf({ quotation: last, deliveryFeeVt }, reply, isRefusal) {
  // What was written for an offer would mislead under a refusal, and the other way round.
  const lastOfKind = last && cannotSupply(last) === isRefusal ? last : null;
  const { refusalReason = lastOfKind?.refusalReason ?? null } = reply;
  return {
    discountPercent: reply.discountPercent ?? last?.discountPercent ?? 0,
    deliveryFeeVt: reply.deliveryFeeVt ?? last?.deliveryFeeVt ?? deliveryFeeVt,
    allowsPart: reply.allowsPart ?? last?.allowsPart ?? false,
    validUntil: reply.validUntil,
    message: reply.message ?? lastOfKind?.message ?? '',
    refusalReason,
  };
}

/**
 * The next revision that a reply makes, under the VAT set-up that the request kept. `business` is
 * the shop today, and `products` are those of its own that the reply names.
 */
export function buildQuotation(request, reply, { business, products, now }) {
  if (reply.validUntil < shopDate(now, request.shop.timezone)) {
    throw invalidField('validUntil', 'date_in_past', 'cannot be in the past');
  }
  const lines = quoteLines(request, reply.lines, { products, now });
  const document = { lines, ...termsOf(request, reply, cannotSupply({ lines })) };
  const { discountVt, subtotalVt, vatVt, totalVt } = exactTotals(document, request.shop);
  return {
    requestId: request.id,
    revision: (request.quotation?.revision ?? 0) + 1,
    ...document,
    discountVt,
    subtotalVt,
    vatVt,
    totalVt,
    taxNumber: business.taxNumber,
    paymentDetails: business.paymentDetails,
    terms: business.terms,
    sentAt: now.toISOString(),
  };
}

/** The reply that a parsed `refusal` stands for. The shop can correct it until its last day. */
export const refusalReply = ({ lines, quotation, shop }, { reason, ...refusal }, now) => ({
  ...refusal,
  lines: lines.map(({ id }) => ({ id, available: false })),
  refusalReason: reason,
  validUntil: quotation?.validUntil ?? dateInDays(USUAL_VALIDITY_DAYS, shop, now),
});
