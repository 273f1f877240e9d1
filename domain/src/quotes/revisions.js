import { isSameItem } from './items.js';
import { DETAIL_NAMES } from './lineDetails.js';

const LINE_FIELDS = ['qty', 'unitPriceVt', 'savingVt', ...DETAIL_NAMES];

const TERMS = [
  'discountPercent',
  'deliveryFeeVt',
  'allowsPart',
  'validUntil',
  'message',
  'refusalReason',
  'taxNumber',
  'paymentDetails',
  'terms',
  'totalVt',
];

const ABSENT = { available: false };

const differences = (fields, before, after) =>
  fields
    .filter((field) => before[field] !== after[field])
    .map((field) => ({ field, before: before[field], after: after[field] }));

function lineChanges(before = ABSENT, after = ABSENT) {
  if (!before.available || !after.available) return differences(['available'], before, after);
  const isSameOffer = isSameItem(before, after) && !before.instead === !after.instead;
  return [
    ...(isSameOffer ? [] : [{ field: 'item', before, after }]),
    ...differences(after.instead ? [...LINE_FIELDS, 'covers'] : LINE_FIELDS, before, after),
  ];
}

/**
 * What differs between two revisions, as `{ field, before, after }`, with `lineId` for a line. An
 * extra that comes or goes changes its 'available'. For 'item', before and after are whole lines.
 */
export function quotationChanges(before, after) {
  const [earlier, later] = [before, after].map(
    ({ lines }) => new Map(lines.map((line) => [line.id, line])),
  );
  const ofLine = (lineId, line) =>
    lineChanges(earlier.get(lineId), line).map((change) => ({ ...change, lineId }));
  return [
    ...after.lines.flatMap((line) => ofLine(line.id, line)),
    ...before.lines.filter(({ id }) => !later.has(id)).flatMap(({ id }) => ofLine(id)),
    ...differences(TERMS, before, after),
  ];
}

/** Whether a quotation that is not stored yet, so that its new extras have no ids, says nothing new. */
export function repeats(built, stored) {
  const lines = built.lines.map((line, position) => ({
    ...line,
    id: line.id ?? stored.lines[position]?.id,
  }));
  return quotationChanges(stored, { ...built, lines }).length === 0;
}
