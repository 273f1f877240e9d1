// An edit names rows by their lines, so it means the same when repeated or sent from a stale screen.
import { badRequest, conflict } from '../api/problem.js';
import { arrangeRows, keepLines, newRow, requestIdsByLine } from './arrangement.js';

function rowOf(rows, lineId) {
  const row = rows.find(({ lineIds }) => lineIds.includes(lineId));
  if (!row) throw badRequest('unknown_line', 'That line is not in this comparison.');
  return row;
}

const changeRow = (rows, row, changes) =>
  rows.map((other) => (other === row ? { ...row, ...changes } : other));

const union = (...lists) => [...new Set(lists.flat())];

function pair(rows, { lineId, otherLineId }, requests) {
  const [row, other] = [rowOf(rows, lineId), rowOf(rows, otherLineId)];
  if (row === other) return rows;
  const requestIdOf = requestIdsByLine(requests);
  const lineIds = [...row.lineIds, ...other.lineIds];
  if (new Set(lineIds.map((id) => requestIdOf.get(id))).size < lineIds.length) {
    throw conflict('same_request', 'Two lines of one request cannot be the same item.');
  }
  return changeRow(rows, row, {
    lineIds,
    sameAmountLineIds: union(row.sameAmountLineIds, other.sameAmountLineIds),
    unlikeLineIds: union(row.unlikeLineIds, other.unlikeLineIds),
    dropped: row.dropped && other.dropped,
  }).filter((kept) => kept !== other);
}

function unpair(rows, { lineId }) {
  const row = rowOf(rows, lineId);
  const rest = keepLines(row, (id) => id !== lineId);
  const alone = { ...newRow([lineId]), unlikeLineIds: rest.lineIds, dropped: row.dropped };
  return rest.lineIds.length > 0 ? [...changeRow(rows, row, rest), alone] : rows;
}

/** The answer "no" to "Same item?", which is then not asked again. */
function keepApart(rows, { lineId, otherLineId }) {
  const row = rowOf(rows, lineId);
  const unlikeLineIds = union(row.unlikeLineIds, rowOf(rows, otherLineId).lineIds);
  return changeRow(rows, row, { unlikeLineIds });
}

function setDropped(rows, { lineId, dropped }) {
  const changed = changeRow(rows, rowOf(rows, lineId), { dropped });
  if (changed.every((row) => row.dropped)) {
    throw conflict('last_row', 'A comparison needs at least one item.');
  }
  return changed;
}

function setSameAmount(rows, { lineId, sameAmount }) {
  const row = rowOf(rows, lineId);
  const others = row.sameAmountLineIds.filter((id) => id !== lineId);
  return changeRow(rows, row, { sameAmountLineIds: sameAmount ? [...others, lineId] : others });
}

const EDITS = { pair, unpair, keepApart, setDropped, setSameAmount };

/** The comparison's rows after `edits`, each a `rowEdit`. */
export function editRows({ requests, rows }, edits) {
  const apply = (before, edit) => EDITS[edit.type](before, edit, requests);
  return arrangeRows({ requests, rows: edits.reduce(apply, arrangeRows({ requests, rows })) });
}

/**
 * The rows with the lines of newly sent requests put where the shopper meant them. `sent` holds
 * `{ request, matches }`, with a match for each line; `itemLineIds` has, for each item, a line that
 * stands for it in the comparison already, if one does.
 */
export function addMatchedLines(comparison, sent, itemLineIds) {
  const rows = arrangeRows(comparison);
  const itemRows = itemLineIds.map((lineId) => (lineId ? rowOf(rows, lineId) : newRow([])));
  if (new Set(itemRows).size < itemRows.length) {
    throw conflict('same_request', 'Two of those items are one row of the comparison.');
  }
  for (const { request, matches } of sent) {
    matches.forEach(({ item, sameAmount }, position) => {
      const lineId = request.lines[position].id;
      itemRows[item].lineIds.push(lineId);
      if (sameAmount) itemRows[item].sameAmountLineIds.push(lineId);
    });
  }
  return union(rows, itemRows);
}

const repeats = (request, earlier) =>
  request.businessId === earlier.businessId &&
  request.lines.length === earlier.lines.length &&
  request.lines.every(({ productId, name, qty }, position) => {
    const before = earlier.lines[position];
    return (
      qty === before.qty && (productId ? productId === before.productId : name === before.name)
    );
  });

/** The rows for other `requests`. One that repeats a request taken out inherits its places. */
export function rowsAfterSwap(comparison, requests) {
  const missingFrom = (list) => (request) => !list.some(({ id }) => id === request.id);
  const removed = comparison.requests.filter(missingFrom(requests));
  const heirs = new Map();
  for (const added of requests.filter(missingFrom(comparison.requests))) {
    const earlier = removed.find((request) => repeats(added, request));
    earlier?.lines.forEach(({ id }, position) => heirs.set(id, added.lines[position].id));
  }
  const inherit = (lineIds) => lineIds.map((lineId) => heirs.get(lineId) ?? lineId);
  return comparison.rows.map((row) => ({
    ...row,
    lineIds: inherit(row.lineIds),
    sameAmountLineIds: inherit(row.sameAmountLineIds),
    unlikeLineIds: inherit(row.unlikeLineIds),
  }));
}
