// An edit names rows by their lines, so it means the same when repeated or sent from a stale screen.
import { badRequest, conflict } from '../api/problem.js';
import { onceForEach } from '../names/remember.js';
import { haveSameLines } from '../quotes/items.js';
import { arrangeRows, keepLines, newRow, replaceLines, requestIdsByLine } from './arrangement.js';
import { keptFirst, otherPacksFor } from './packs.js';
import { wantedIn } from './pricedRows.js';

function rowOf(rows, lineId) {
  const row = rows.find(({ lineIds }) => lineIds.includes(lineId));
  if (!row) throw badRequest('unknown_line', 'That line is not in this comparison.');
  return row;
}

const changeRow = (rows, row, changes) =>
  rows.map((other) => (other === row ? { ...row, ...changes } : other));

const union = (...lists) => [...new Set(lists.flat())];

const linesByIdIn = onceForEach(
  (requests) => new Map(requests.flatMap(({ lines }) => lines.map((line) => [line.id, line]))),
);

const linesOf = (row, requests) => row.lineIds.map((lineId) => linesByIdIn(requests).get(lineId));

/** The `{ lineId, qty }` of each line in another pack, for what two rows want once they are one. */
function packsOncePaired(kept, joining, requests) {
  const [first, second] = [kept, joining].map((row) => {
    const lines = linesOf(row, requests);
    return { row, lines, ...wantedIn(row, lines) };
  });
  const isSettled = kept.item || otherPacksFor(first, second);
  const wantedQty = Math.max(first.wantedQty, isSettled ? 0 : second.wantedQty);
  const wanted = { name: first.name, wantedQty };

  return [first, second].flatMap(({ row, lines, ...before }) => {
    // "The same amount" as the other lines of its row holds only while that amount does.
    const isUnchanged = before.wantedQty === wantedQty && !otherPacksFor(wanted, before);
    const settledIds = isUnchanged || lines.length === 1 ? row.sameAmountLineIds : [];
    return lines
      .filter(({ id }) => !settledIds.includes(id))
      .map((line) => ({ lineId: line.id, qty: otherPacksFor(wanted, line) }))
      .filter(({ qty }) => qty);
  });
}

function pair(rows, { lineId, otherLineId }, requests) {
  const [row, other] = keptFirst(rowOf(rows, lineId), rowOf(rows, otherLineId));
  if (row === other) return rows;
  const requestIdOf = requestIdsByLine(requests);
  const lineIds = [...row.lineIds, ...other.lineIds];
  if (new Set(lineIds.map((id) => requestIdOf.get(id))).size < lineIds.length) {
    throw conflict('same_request', 'Two lines of one request cannot be the same item.');
  }
  const paired = changeRow(rows, row, {
    lineIds,
    sameAmountLineIds: union(row.sameAmountLineIds, other.sameAmountLineIds),
    packsNeeded: { ...row.packsNeeded, ...other.packsNeeded },
    refusedNames: { ...row.refusedNames, ...other.refusedNames },
    unlikeLineIds: union(row.unlikeLineIds, other.unlikeLineIds),
    dropped: row.dropped && other.dropped,
  }).filter((kept) => kept !== other);
  return packsOncePaired(row, other, requests).reduce(setPacksNeeded, paired);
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

const withEntry = (byLineId, lineId, value) =>
  Object.fromEntries(Object.entries({ ...byLineId, [lineId]: value }).filter(([, kept]) => kept));

function setPacksNeeded(rows, { lineId, qty }) {
  const row = rowOf(rows, lineId);
  return changeRow(rows, row, {
    sameAmountLineIds: row.sameAmountLineIds.filter((id) => id !== lineId),
    packsNeeded: withEntry(row.packsNeeded, lineId, qty),
  });
}

/** A substitute is refused by its name, so the shop can still offer another. */
function setRefused(rows, { lineId, refused }, requests) {
  const row = rowOf(rows, lineId);
  const quoted = requests.flatMap(({ quotation }) => quotation?.lines ?? []);
  const name = quoted.find(({ id }) => id === lineId)?.instead?.name;
  if (refused && !name) throw conflict('no_substitute', 'That line offers no substitute.');
  const refusedNames = withEntry(row.refusedNames, lineId, refused && name);
  return changeRow(rows, row, { refusedNames });
}

const EDITS = { pair, unpair, keepApart, setDropped, setSameAmount, setPacksNeeded, setRefused };

/** The comparison's rows after `edits`, each a `rowEdit`. */
export function editRows({ requests, rows }, edits) {
  const apply = (before, edit) => EDITS[edit.type](before, edit, requests);
  return arrangeRows({ requests, rows: edits.reduce(apply, arrangeRows({ requests, rows })) });
}

/** So that 20 bags of 20 kg are never taken for 20 of 40 kg. */
function notePacks(row, lines, added) {
  const wanted = wantedIn(row, lines);
  for (const line of added.filter(({ id }) => !row.sameAmountLineIds.includes(id))) {
    row.packsNeeded = withEntry(row.packsNeeded, line.id, otherPacksFor(wanted, line));
  }
}

/**
 * The rows with the lines of newly sent requests put where the shopper meant them. `sent` holds
 * `{ request, matches }`, with a match for each line. For each item of the list, `itemLineIds` has a
 * line that stands for it in the comparison already, if one does, and `items` may say what is wanted.
 */
export function addMatchedLines(comparison, sent, { itemLineIds, items = [] }) {
  const rows = arrangeRows(comparison);
  const itemRows = itemLineIds.map((lineId) => (lineId ? rowOf(rows, lineId) : newRow([])));
  if (new Set(itemRows).size < itemRows.length) {
    throw conflict('same_request', 'Two of those items are one row of the comparison.');
  }
  const added = itemRows.map(() => []);
  for (const { request, matches } of sent) {
    matches.forEach(({ item, sameAmount }, position) => {
      const line = request.lines[position];
      added[item].push(line);
      itemRows[item].lineIds.push(line.id);
      if (sameAmount) itemRows[item].sameAmountLineIds.push(line.id);
    });
  }

  const requests = [...comparison.requests, ...sent.map(({ request }) => request)];
  itemRows.forEach((row, item) => {
    row.item = items[item] ?? row.item;
    const lines = linesOf(row, requests);
    if (lines.length > 0) notePacks(row, lines, added[item]);
  });
  return union(rows, itemRows);
}

/** The rows for other `requests`. One that repeats a request taken out inherits its places. */
export function rowsAfterSwap(comparison, requests) {
  const missingFrom = (list) => (request) => !list.some(({ id }) => id === request.id);
  const removed = comparison.requests.filter(missingFrom(requests));
  const heirs = new Map();
  for (const added of requests.filter(missingFrom(comparison.requests))) {
    const earlier = removed.find(
      (request) => request.businessId === added.businessId && haveSameLines(added, request),
    );
    earlier?.lines.forEach(({ id }, position) => heirs.set(id, added.lines[position].id));
  }
  return comparison.rows.map((row) => replaceLines(row, (lineId) => heirs.get(lineId) ?? lineId));
}
