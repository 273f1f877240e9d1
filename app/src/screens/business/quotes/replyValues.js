// Between a request, the reply form's fields and the quotation that they describe.
import { quotedLine } from '@lukluk/domain/quotes/inputs';
import { answeredLines } from '@lukluk/domain/quotes/lines';
import { dateInDays, USUAL_VALIDITY_DAYS } from '@lukluk/domain/quotes/quotations';
import { lastPriceOf } from '@lukluk/domain/quotes/quotedLines';
import { amount } from '@lukluk/domain/validation/fields';

function lineValues({ quoted, ...requested }) {
  const { id } = requested;
  const qty = quoted?.qty || requested.qty;
  const unitPriceVt = quoted ? lastPriceOf(quoted) : requested.unitPriceVt;
  const available = quoted?.available ?? true;
  return { id, qty: String(qty), unitPriceVt: String(unitPriceVt ?? ''), available };
}

/** A reply starts from the request, and a correction from the quotation that it replaces. */
export function startingValues(request, now) {
  const { quotation, shop } = request;
  return {
    lines: answeredLines(request).map(lineValues),
    deliveryFeeVt: String((quotation ?? request).deliveryFeeVt),
    validUntil: quotation?.validUntil ?? dateInDays(USUAL_VALIDITY_DAYS, shop, now),
    message: quotation?.message ?? '',
  };
}

// An unavailable line's fields are hidden, so what they hold must not stand in the way.
const lineInput = (line) => (line.available ? line : { id: line.id, available: false });

const feeInput = (typed) => typed.trim() || 0;

export const toInput = (values) => ({
  ...values,
  lines: values.lines.map(lineInput),
  deliveryFeeVt: feeInput(values.deliveryFeeVt),
});

// Formik keeps the objects of the lines that a key press did not touch.
const readLines = new WeakMap();

/** An available line's figures, or undefined while they cannot be read. */
export function readLine(line) {
  if (!readLines.has(line)) readLines.set(line, quotedLine.safeParse(line).data);
  return readLines.get(line);
}

/** The quotation as far as it can be read while it is typed, for its running totals. */
export function readSoFar(values) {
  const offered = values.lines.filter(({ available }) => available);
  const lines = offered.map(readLine).filter(Boolean);
  const fee = amount.safeParse(feeInput(values.deliveryFeeVt));
  return {
    lines,
    deliveryFeeVt: offered.length > 0 ? fee.data : 0,
    isWhole: fee.success && lines.length === offered.length,
  };
}
