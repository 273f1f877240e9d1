// Rows that may be one item under two names. Until the shopper says, buying both may be buying twice.
import { compareNames, readNames } from '../names/compareNames.js';
import { otherPacksFor } from './packs.js';

const LEAST_SCORE = 0.5;
// Another size halves a score.
const LEAST_SCORE_OF_OTHER_PACK = 0.35;
// Names are slow to read and to compare. Further rows get their turn as these are paired.
const MOST_ROWS_TRIED = 200;
const MOST_TRIES_A_ROW = 3;

/** Whether two rows could be one: no request has a line in both. */
export const canPair = (a, b) =>
  a.cells.every(({ line }, column) => !line || !b.cells[column].line);

const mayPair = (a, b) =>
  canPair(a, b) &&
  !a.unlikeLineIds.some((lineId) => b.lineIds.includes(lineId)) &&
  !b.unlikeLineIds.some((lineId) => a.lineIds.includes(lineId));

/** The rows that some request lacks, taken from each request in turn. */
function rowsToTry(rows) {
  const counts = [];
  return rows
    .filter((row) => !row.dropped && row.cells.some(({ line }) => !line))
    .map((row) => {
      const column = row.cells.findIndex(({ line }) => line?.id === row.id);
      counts[column] = (counts[column] ?? 0) + 1;
      return { row, turn: counts[column] };
    })
    .sort((a, b) => a.turn - b.turn)
    .slice(0, MOST_ROWS_TRIED)
    .map(({ row }) => row);
}

/** A row's `clues` are its sizes and what its words mean, which are quick to compare. */
function readRow(row) {
  const names = readNames(row);
  const clues = names.flatMap(({ terms, measures }) => [
    ...terms.flatMap(({ key, meanings }) => (meanings.length > 0 ? meanings : key)),
    ...measures.map(({ value }) => value),
  ]);
  return { row, names, clues: [...new Set(clues)] };
}

/** Each of the `read` rows with the few after it that share the most clues with it. */
function likeliestPairs(read) {
  const holders = new Map(read.flatMap(({ clues }) => clues.map((clue) => [clue, []])));
  read.forEach(({ clues }, at) => clues.forEach((clue) => holders.get(clue).push(at)));

  return read.flatMap((one, index) => {
    const shared = read.map(() => 0);
    for (const clue of one.clues) for (const at of holders.get(clue)) shared[at]++;
    const others = [...read.keys()]
      .filter((at) => at > index && mayPair(one.row, read[at].row))
      .sort((a, b) => shared[b] - shared[a] || read[a].clues.length - read[b].clues.length);
    return others.slice(0, MOST_TRIES_A_ROW).map((at) => [one, read[at]]);
  });
}

/** Another size is another item, unless it is only another pack of the same. */
const isNear = ({ row, other, fit, score }) =>
  fit === 'other_size'
    ? score >= LEAST_SCORE_OF_OTHER_PACK && otherPacksFor(row, other)
    : score >= LEAST_SCORE;

/**
 * Near matches among priced rows, to offer as "Same item?": `{ row, other, fit }`, the likeliest
 * first, and each row at most once.
 */
export function suggestPairs(rows) {
  const tried = rowsToTry(rows);
  const read = tried.filter((row) => tried.some((other) => mayPair(row, other))).map(readRow);
  const near = likeliestPairs(read)
    .map(([one, { row, names }]) => ({
      row: one.row,
      other: row,
      ...compareNames(one.names, names),
    }))
    .filter(isNear);

  const taken = new Set();
  return near
    .sort((a, b) => b.score - a.score)
    .filter(({ row, other }) => !taken.has(row) && !taken.has(other) && taken.add(row).add(other));
}
