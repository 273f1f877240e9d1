// Between a request, the reply form's fields and the quotation that they describe.
import { answeredLines, offeredExtras } from '@lukluk/domain/quotes/lines';
import { dateInDays, USUAL_VALIDITY_DAYS } from '@lukluk/domain/quotes/quotations';
import { isRefused } from '@lukluk/domain/quotes/states';
import { amount, percentage } from '@lukluk/domain/validation/fields';
import { lineInput, readLine, startingLine } from './lineValues';

/** A reply starts from the request, and a correction from the quotation that it replaces. */
export function startingValues(request, now) {
  const { quotation, shop } = request;
  const lastOffer = isRefused(request) ? null : quotation;
  return {
    lines: answeredLines(request).map((line) => startingLine(line.quoted, line)),
    extras: offeredExtras(request).map((line) => startingLine(line)),
    discountPercent: String(quotation?.discountPercent || ''),
    deliveryFeeVt: String((quotation ?? request).deliveryFeeVt),
    // Null stands for the shop's last choice, which may load after the typing has begun.
    allowsPart: lastOffer?.allowsPart ?? null,
    validUntil: quotation?.validUntil ?? dateInDays(USUAL_VALIDITY_DAYS, shop, now),
    message: lastOffer?.message ?? '',
  };
}

/** In the order in which they are shown and sent. */
export const allLines = ({ lines, extras }) => [...lines, ...extras];

const zeroIfBlank = (typed) => typed.trim() || 0;

export const toInput = (values) => ({
  lines: allLines(values).map(lineInput),
  discountPercent: zeroIfBlank(values.discountPercent),
  deliveryFeeVt: zeroIfBlank(values.deliveryFeeVt),
  allowsPart: values.allowsPart ?? undefined,
  validUntil: values.validUntil,
  message: values.message,
});

/** The quotation as far as it can be read while it is typed, for its running totals. */
export function readSoFar(values) {
  const offered = allLines(values).filter(({ available }) => available);
  const lines = offered.map(readLine).filter(Boolean);
  const fee = amount.safeParse(zeroIfBlank(values.deliveryFeeVt));
  const discount = percentage.safeParse(zeroIfBlank(values.discountPercent));
  return {
    lines,
    discountPercent: discount.data,
    deliveryFeeVt: offered.length > 0 ? fee.data : 0,
    isRefusal: offered.length === 0,
    isWhole: fee.success && discount.success && lines.length === offered.length,
  };
}
