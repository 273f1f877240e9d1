// Which lines of a comparison's requests share a row. A row holds at most one line of each request.
import { withPackInName } from '../names/unitPacks.js';
import { fold } from '../text/fold.js';
import { namesOf } from '../text/languages.js';

/** Orders ids, which are decimal text, from the oldest. */
export const byAge = (a, b) => a.length - b.length || Number(a > b) - Number(a < b);

/** A row as it is stored. `rowShape` explains the fields. */
export const newRow = (lineIds) => ({
  item: null,
  lineIds,
  sameAmountLineIds: [],
  packsNeeded: {},
  refusedNames: {},
  unlikeLineIds: [],
  dropped: false,
});

/** The row with other lines in place of its own. `replace(lineId)` gives an id, or [] for none. */
export function replaceLines(row, replace) {
  const rekeyed = (byLineId) =>
    Object.fromEntries(
      Object.entries(byLineId).flatMap(([lineId, value]) =>
        [lineId].flatMap(replace).map((id) => [id, value]),
      ),
    );
  return {
    item: row.item,
    lineIds: row.lineIds.flatMap(replace),
    sameAmountLineIds: row.sameAmountLineIds.flatMap(replace),
    packsNeeded: rekeyed(row.packsNeeded),
    refusedNames: rekeyed(row.refusedNames),
    unlikeLineIds: row.unlikeLineIds.flatMap(replace),
    dropped: row.dropped,
  };
}

export const keepLines = (row, isKept) => replaceLines(row, (id) => (isKept(id) ? id : []));

export const requestIdsByLine = (requests) =>
  new Map(requests.flatMap(({ id, lines }) => lines.map((line) => [line.id, id])));

// A space between digits stays, since "1 1/2" is not "11/2".
const plainName = (name) =>
  fold(name)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/(?<!\d) | (?!\d)/g, '');

function placeByName(rows, lines, requestIdOf) {
  const rowOfLine = new Map(rows.flatMap((row) => row.lineIds.map((lineId) => [lineId, row])));
  const rowsByName = new Map();

  function place(line, names) {
    const hasRoom = ({ lineIds }) =>
      lineIds.every((lineId) => requestIdOf.get(lineId) !== requestIdOf.get(line.id));
    const row = names.flatMap((name) => rowsByName.get(name) ?? []).find(hasRoom) ?? newRow([]);
    if (row.lineIds.length === 0) rows.push(row);
    row.lineIds.push(line.id);
    return row;
  }

  // Placed lines go first, then those in two languages, which join an English name to a French one.
  const turn = (line) => (rowOfLine.has(line.id) ? 0 : 3 - namesOf(line).length);
  for (const line of lines.sort((a, b) => turn(a) - turn(b) || byAge(a.id, b.id))) {
    const names = namesOf(withPackInName(line)).map(plainName);
    const row = rowOfLine.get(line.id) ?? place(line, names);
    for (const name of names) {
      const namesakes = rowsByName.get(name) ?? [];
      if (!namesakes.includes(row)) rowsByName.set(name, [...namesakes, row]);
    }
  }
}

/**
 * Rows that hold each line of `requests` once. Lines stay where `rows` put them; any other joins a
 * line whose name is equal but for case, accents and spacing, or starts a row.
 */
export function arrangeRows({ requests, rows: stored }) {
  const requestIdOf = requestIdsByLine(requests);
  const rows = stored
    .map((row) => keepLines(row, (lineId) => requestIdOf.has(lineId)))
    .filter(({ lineIds }) => lineIds.length > 0);
  if (rows.flatMap(({ lineIds }) => lineIds).length === requestIdOf.size) return rows;

  const keptCount = rows.length;
  const lines = requests.flatMap((request) => request.lines);
  placeByName(rows, lines, requestIdOf);
  const started = rows.splice(keptCount);
  for (const { lineIds } of started) lineIds.sort(byAge);
  return [...rows, ...started.sort((a, b) => byAge(a.lineIds[0], b.lineIds[0]))];
}
