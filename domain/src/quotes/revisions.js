const TERMS = ['deliveryFeeVt', 'validUntil', 'message', 'totalVt'];

const differences = (fields, before, after) =>
  fields
    .filter((field) => before[field] !== after[field])
    .map((field) => ({ field, before: before[field], after: after[field] }));

function lineChanges(before, after) {
  const fields = before.available && after.available ? ['qty', 'unitPriceVt'] : ['available'];
  return differences(fields, before, after).map((change) => ({ ...change, lineId: after.id }));
}

/** What differs between two revisions, as `{ field, before, after }`, with `lineId` for a line. */
export const quotationChanges = (before, after) => [
  ...after.lines.flatMap((line, index) => lineChanges(before.lines[index], line)),
  ...differences(TERMS, before, after),
];
