// Filters and orders the engine's matches, and reads one page of them from the database.
import sql from 'sql-template-tag';
import { z } from 'zod/v3';
import { readCursor, toPage } from '../../plumbing/db/paging.js';
import { productIsListed } from '../catalog/listing.js';
import { checkedInTurn, opaque, WITH_PRODUCT_AND_SHOP } from '../catalog/lists/fragments.js';
import { ON_REQUEST, pricePosition } from '../catalog/lists/orders.js';
import { basisSchema, findMatches } from './engine/findMatches.js';
import { isInSight } from './engine/lookUp.js';
import { Shortlist } from './engine/shortlist.js';
import { groupLeaders } from './groupLeaders.js';
import { pricesAt } from './pricesAt.js';

/**
 * @typedef {object} Search
 * @property {string} text with none, every product matches
 * @property {import('./engine/lookUp.js').Sight} sight
 * @property {Set<object>} [shelves] the only ones to look on
 * @property {string} [deal] the id of a live deal, or 'any'
 * @property {(slot: number) => boolean} passes any other filters
 * @property {'relevance' | 'price' | '-price'} sort
 * @property {boolean} [grouped] one product for each group
 * @property {boolean} [nearFollowsFull] otherwise near matches are given only if there is no full one
 * @property {object} columns what to select of the product `p` and its shop `b`
 * @property {Date} [now] needed with a deal, and by price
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

/** A fixed, even order in which no two ids tie, so that no shop leads among equally good matches. */
function shuffled(id) {
  const mixed = Math.imul(id ^ (id >>> 16), 0x45d9f3b);
  return Math.imul(mixed ^ (mixed >>> 16), 0x45d9f3b);
}

const directionOf = (sort) => (sort === '-price' ? -1 : 1);

/** Keys rise in either direction, and a price on request comes last. */
const priceKey = (price, direction) => (price === ON_REQUEST ? price : direction * price);

/** The first `size` of `slots`, or of all products in sight, that pass the filters and follow `after`. */
function pickFirst({ products }, search, matches, { size, after }) {
  const { sight, shelves, deal, grouped, sort, now } = search;
  const { slots, scoreOf } = matches;
  const { payableVt, isOnDeal } = pricesAt(now, products);
  const byPrice = sort !== 'relevance';
  const direction = directionOf(sort);

  function passes(slot) {
    const shelf = products.shelf[slot];
    const isInPlace = isInSight(shelf, sight) && (!shelves || shelves.has(shelf));
    return isInPlace && search.passes(slot) && (!deal || isOnDeal(slot, deal));
  }

  const leaderOf = grouped && groupLeaders(products, matches, { passes, payableVt, byPrice });
  const first = new Shortlist(size, after);
  for (let at = 0, { length } = slots ?? products.id; at < length; at++) {
    const slot = slots ? slots[at] : at;
    const group = grouped && products.group[slot];
    const cardId = group ? group.id : products.id[slot];
    const key = byPrice ? priceKey(payableVt(slot), direction) : -scoreOf(slot);
    const tieBreak = byPrice ? direction * cardId : shuffled(cardId);
    if (!first.hasRoomFor(key, tieBreak) || !passes(slot)) continue;
    const leader = group ? leaderOf(group) : { slot };
    if (leader.slot === slot) first.add({ key, tieBreak, id: products.id[slot], ...leader });
  }
  return first.entries;
}

/** With no text, all products match equally. Those of a shop or a category are the fewer to go through. */
function matchAll(index, { shelves, sight: { shopId } }) {
  const chosen = shelves ?? (shopId && index.shelves.ofShop(shopId));
  const full = chosen ? [] : undefined;
  for (const shelf of chosen || []) for (const slot of shelf.slots) full.push(slot);
  return { full, near: () => [], scoreOf: () => 1, correctionsFor: () => [] };
}

/** Up to `limit + 1` entries from a position on: full matches, and then near ones. */
function pickPage(index, search, { full, near, scoreOf }, position) {
  const entries = [];
  function add(match, slots, better) {
    const size = search.limit + 1 - entries.length;
    const after = position?.match === match ? position : undefined;
    for (const entry of pickFirst(index, search, { slots, better, scoreOf }, { size, after }))
      entries.push({ match, ...entry });
  }
  if (position?.match !== 'near') add('full', full, []);
  const hasFull = entries.length > 0 || position?.match === 'full';
  if (entries.length <= search.limit && (search.nearFollowsFull || !hasFull))
    add('near', near(), full);
  return entries;
}

/** A product that was deleted or hidden a moment ago is left out. */
async function readRows(db, entries, { columns, sight }) {
  if (entries.length === 0) return [];
  const ids = `{${entries.map(({ id }) => id)}}`;
  const rows = await db.rows(
    sql`
      select ${columns}
      from unnest(${opaque(ids, 'bigint[]')}) page (product_id) ${WITH_PRODUCT_AND_SHOP}
      where ${checkedInTurn([!sight.withUnlisted && productIsListed('p')])}`,
    { prepared: true },
  );
  const byId = new Map(rows.map((row) => [Number(row.id), row]));
  return entries
    .filter(({ id }) => byId.has(id))
    .map(({ id, match, standsForGroup }) => Object.assign(byId.get(id), { match, standsForGroup }));
}

/**
 * A page of rows, each with its `match`, and the `corrections` that the first was found by.
 *
 * @param {Search} search
 */
export async function readResultPage(db, index, search) {
  const { text, sight, sort, cursor, limit } = search;
  const position = readCursor(cursor, POSITIONS[sort]);
  const matches = text
    ? findMatches(index, text, sight, { basis: position?.basis })
    : matchAll(index, search);
  const { items, nextCursor } = toPage(
    pickPage(index, search, matches, position),
    limit,
    ({ key, tieBreak, match }) => ({ sort, key, tieBreak, match, basis: matches.basis }),
  );
  const corrections = items.length > 0 ? matches.correctionsFor(items[0].slot) : [];
  return { items: await readRows(db, items, search), nextCursor, corrections };
}

/**
 * A page by price with no text. Its cursors are those of catalog/lists, so a list can pass from one
 * to the other between two pages.
 *
 * @param {Search} search
 */
export async function readPageByPrice(db, index, search) {
  const { sort, cursor, limit } = search;
  const direction = directionOf(sort);
  const last = readCursor(cursor, pricePosition);
  const after = last && { key: priceKey(last.key, direction), tieBreak: direction * last.id };
  const { full: slots, scoreOf } = matchAll(index, search);
  const { items, nextCursor } = toPage(
    pickFirst(index, search, { slots, better: [], scoreOf }, { size: limit + 1, after }),
    limit,
    ({ key, tieBreak }) => ({ key: Math.abs(key), id: String(Math.abs(tieBreak)) }),
  );
  return { items: await readRows(db, items, search), nextCursor };
}
