// Picks one page of a search's results.
import { z } from 'zod/v3';
import { readCursor, toPage } from '../../plumbing/db/paging.js';
import { pricePosition } from '../catalog/lists/orders.js';
import { basisSchema, findMatches } from './engine/findMatches.js';
import { directionOf, pickFirstEntries, priceKey } from './firstEntries.js';

/**
 * @typedef {object} Search
 * @property {string} text with none, every product matches
 * @property {import('./engine/lookUp.js').Sight} sight
 * @property {Set<object>} [shelves] the only ones to look on
 * @property {string} [deal] the id of a live deal, or 'any'
 * @property {boolean} [inStock]
 * @property {boolean} [featured]
 * @property {Set<number>} [ids] the only products that a text may find
 * @property {'relevance' | 'price' | '-price'} sort
 * @property {boolean} [grouped] one product for each group
 * @property {boolean} [nearFollowsFull] otherwise near matches are given only if there is no full one
 * @property {Date} [now] needed with a deal, by price, and with no text
 * @property {string} [cursor]
 * @property {number} limit
 */

const positionIn = (sort) =>
  z.object({
    sort: z.literal(sort),
    key: z.number(),
    tieBreak: z.number(),
    match: z.string(),
    basis: basisSchema.optional(),
  });
const POSITIONS = {
  relevance: positionIn('relevance'),
  price: positionIn('price'),
  '-price': positionIn('-price'),
};

/** With no text, all products match, in the shuffled order. */
const EVERYTHING = { near: () => [], correctionsFor: () => [] };

/** Up to `limit + 1` entries from a position on: full matches, and then near ones. */
function pickPage(index, search, { full, near, scoreOf }, position) {
  const entries = [];
  function add(match, slots, better) {
    const size = search.limit + 1 - entries.length;
    const after = position?.match === match ? position : undefined;
    entries.push(
      ...pickFirstEntries(index, search, { match, slots, better, scoreOf }, { size, after }),
    );
  }
  if (position?.match !== 'near') add('full', full, []);
  const hasFull = entries.length > 0 || position?.match === 'full';
  if (entries.length <= search.limit && (search.nearFollowsFull || !hasFull))
    add('near', near(), full);
  return entries;
}

/**
 * A page of entries, each with its `slot` and `match`, and the `corrections` that the first was found by.
 *
 * @param {Search} search
 */
export function pickResultPage(index, search) {
  const { text, sight, sort, cursor, limit } = search;
  const position = readCursor(cursor, POSITIONS[sort]);
  const matches = text ? findMatches(index, text, sight, { basis: position?.basis }) : EVERYTHING;
  const { items, nextCursor } = toPage(
    pickPage(index, search, matches, position),
    limit,
    ({ key, tieBreak, match }) => ({ sort, key, tieBreak, match, basis: matches.basis }),
  );
  const corrections = items.length > 0 ? matches.correctionsFor(items[0].slot) : [];
  return { items, nextCursor, corrections };
}

/**
 * A page by price with no text. Its cursors are those of catalog/lists, so a list can pass from one
 * to the other between two pages.
 *
 * @param {Search} search
 */
export function pickPageByPrice(index, search) {
  const { sort, cursor, limit } = search;
  const direction = directionOf(sort);
  const last = readCursor(cursor, pricePosition);
  const after = last && { key: priceKey(last.key, direction), tieBreak: direction * last.id };
  return toPage(
    pickFirstEntries(index, search, {}, { size: limit + 1, after }),
    limit,
    ({ key, tieBreak }) => ({ key: Math.abs(key), id: String(Math.abs(tieBreak)) }),
  );
}
