import { compareNames, readNames } from '../names/compareNames.js';

const LEAST_SCORE = 0.5;
// Every row is tried against every other, on the shopper's phone.
const MOST_ROWS_TRIED = 300;

/** Whether two rows could be one: no request has a line in both. */
export const canPair = (a, b) =>
  a.cells.every(({ line }, column) => !line || !b.cells[column].line);

const mayPair = (a, b) =>
  canPair(a, b) &&
  !a.unlikeLineIds.some((lineId) => b.lineIds.includes(lineId)) &&
  !b.unlikeLineIds.some((lineId) => a.lineIds.includes(lineId));

/**
 * Near matches among the rows of `compareOffers`, to offer as "Same item?": `{ row, other, fit }`,
 * the likeliest first, and each row at most once.
 */
export function suggestPairs(rows) {
  const partial = rows
    .filter((row) => !row.dropped && row.cells.some(({ line }) => !line))
    .slice(0, MOST_ROWS_TRIED)
    .map((row) => ({ row, names: readNames(row) }));

  const near = partial.flatMap(({ row, names }, index) =>
    partial
      .slice(index + 1)
      .filter((other) => mayPair(row, other.row))
      .map((other) => ({ row, other: other.row, ...compareNames(names, other.names) }))
      .filter(({ score, fit }) => score >= LEAST_SCORE && fit !== 'other_size'),
  );

  const taken = new Set();
  return near
    .sort((a, b) => b.score - a.score)
    .filter(({ row, other }) => !taken.has(row) && !taken.has(other) && taken.add(row).add(other));
}
