import { badRequest, invalidFields } from '../api/problem.js';
import { MAX_SUBTOTAL_VT } from '../money/amounts.js';
import { documentTotals } from '../money/vat.js';
import { shopDate } from '../time/shopTime.js';

/** A document's totals, refused where they would be too large to stay exact. */
export function exactTotals(document, vatSetup) {
  const totals = documentTotals(document, vatSetup);
  if (totals.subtotalVt > MAX_SUBTOTAL_VT) {
    throw badRequest('total_too_large', `The subtotal is over ${MAX_SUBTOTAL_VT} VT.`);
  }
  return totals;
}

const refuseField = (path, code, message) => invalidFields({ [path]: { code, message } });

function answerLines(requested, answers) {
  const positions = new Map(answers.map(({ id }, position) => [id, position]));
  if (answers.length !== requested.length || requested.some(({ id }) => !positions.has(id))) {
    throw refuseField('lines', 'invalid', "must answer each of the request's lines once");
  }
  return requested.map((line) => {
    const position = positions.get(line.id);
    const { qty = line.qty, available, ...answer } = answers[position];
    const unitPriceVt = answer.unitPriceVt ?? line.unitPriceVt;
    if (available && unitPriceVt === null) {
      throw refuseField(`lines.${position}.unitPriceVt`, 'required', 'is required');
    }
    return {
      id: line.id,
      productId: line.productId,
      qty,
      unitPriceVt: unitPriceVt ?? 0,
      available,
    };
  });
}

/** The next revision that a shop's reply makes, under the VAT set-up that the request kept. */
export function buildQuotation(request, reply, now) {
  const { deliveryFeeVt = request.deliveryFeeVt, validUntil, message } = reply;
  if (validUntil < shopDate(now, request.shop.timezone)) {
    throw refuseField('validUntil', 'date_in_past', 'cannot be in the past');
  }
  const lines = answerLines(request.lines, reply.lines);
  const { subtotalVt, vatVt, totalVt } = exactTotals({ lines, deliveryFeeVt }, request.shop);
  return {
    requestId: request.id,
    revision: (request.quotation?.revision ?? 0) + 1,
    lines,
    deliveryFeeVt,
    subtotalVt,
    vatVt,
    totalVt,
    validUntil,
    message,
    sentAt: now.toISOString(),
  };
}
