// Filters and orders the engine's matches, and picks one page of them.
import { z } from 'zod/v3';
import { readCursor, toPage } from '../../plumbing/db/paging.js';
import { productIsListed } from '../catalog/listing.js';
import { ON_REQUEST, pricePosition } from '../catalog/lists/orders.js';
import { readProductRows } from '../catalog/products.js';
import { basisSchema, findMatches } from './engine/findMatches.js';
import { isInSight } from './engine/lookUp.js';
import { Shortlist } from './engine/shortlist.js';
import { groupLeaders } from './groupLeaders.js';
import { shuffled } from './index/catalogIndex.js';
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
 * @property {object} [columns] for rows: what to select of the product `p`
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

// How far rounding may take a sale's price below its exact share.
const ROUNDING_VT = 3;

const directionOf = (sort) => (sort === '-price' ? -1 : 1);

/** Keys rise in either direction, and a price on request comes last. */
const priceKey = (price, direction) => (price === ON_REQUEST ? price : direction * price);

/** No slot's key is below `scale` times its value, which rules most out before they are priced. */
function floorsOf(products, { sort, text }, { deepestSale }) {
  if (sort === 'price') return { values: products.lowestOfferedVt, scale: 1 - deepestSale() / 100 };
  if (sort === '-price') return { values: products.regularPayableVt, scale: -1 };
  return { values: text ? undefined : products.shuffle, scale: 1 };
}

function forEachHopeful(slots, { values, scale }, shortlist, visit) {
  for (let at = 0, { length } = slots ?? values; at < length; at++) {
    const slot = slots ? slots[at] : at;
    if (!values || scale * values[slot] - ROUNDING_VT <= shortlist.lastKey) visit(slot);
  }
}

/** The first `size` of `slots`, or of all products in sight, that pass the filters and follow `after`. */
function pickFirst(index, search, matches, { size, after }) {
  const { products } = index;
  const { sight, shelves, deal, grouped, sort, now } = search;
  const { slots, scoreOf, match } = matches;
  const prices = pricesAt(now, index);
  const { payableVt, isOnDeal } = prices;
  const byPrice = sort !== 'relevance';
  const direction = directionOf(sort);

  function passes(slot) {
    const shelf = products.shelf[slot];
    const isInPlace = isInSight(shelf, sight) && (!shelves || shelves.has(shelf));
    return isInPlace && search.passes(slot) && (!deal || isOnDeal(slot, deal));
  }

  const leaderOf = grouped && groupLeaders(products, matches, { passes, payableVt, byPrice });
  const first = new Shortlist(size, after);
  forEachHopeful(slots, floorsOf(products, search, prices), first, (slot) => {
    if ((!byPrice && -scoreOf(slot) > first.lastKey) || !passes(slot)) return;
    const key = byPrice ? priceKey(payableVt(slot), direction) : -scoreOf(slot);
    const id = products.id[slot];
    const group = grouped && products.group[slot];
    const cardId = group ? group.id : id;
    const tieBreak = byPrice ? direction * cardId : shuffled(cardId);
    if (!first.hasRoomFor(key, tieBreak)) return;
    const { slot: leader, standsForGroup } = group ? leaderOf(group) : { slot };
    if (leader === slot) first.add({ key, tieBreak, slot, id, match, standsForGroup });
  });
  return first.entries;
}

/** With no text, all products match in the shuffled order. A shop or a category has fewer to go through. */
function matchAll(index, { shelves, sight: { shopId } }) {
  const chosen = shelves ?? (shopId && index.shelves.ofShop(shopId));
  const full = chosen ? [] : undefined;
  for (const shelf of chosen || []) for (const slot of shelf.slots) full.push(slot);
  return {
    full,
    near: () => [],
    scoreOf: (slot) => -index.products.shuffle[slot],
    correctionsFor: () => [],
  };
}

/** Up to `limit + 1` entries from a position on: full matches, and then near ones. */
function pickPage(index, search, { full, near, scoreOf }, position) {
  const entries = [];
  function add(match, slots, better) {
    const size = search.limit + 1 - entries.length;
    const after = position?.match === match ? position : undefined;
    entries.push(...pickFirst(index, search, { match, slots, better, scoreOf }, { size, after }));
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
  const ids = entries.map(({ id }) => id);
  const rows = await readProductRows(db, ids, columns, !sight.withUnlisted && productIsListed('p'));
  const byId = new Map(rows.map((row) => [Number(row.id), row]));
  return entries
    .filter(({ id }) => byId.has(id))
    .map(({ id, match, standsForGroup }) => Object.assign(byId.get(id), { match, standsForGroup }));
}

/**
 * A page of entries, each with its `slot`, `id` and `match`, and the `corrections` that the first was found by.
 *
 * @param {Search} search
 */
export function pickResultPage(index, search) {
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
  return { items, nextCursor, corrections };
}

/** The same page as rows of the database. */
export async function readResultPage(db, index, search) {
  const page = pickResultPage(index, search);
  return { ...page, items: await readRows(db, page.items, search) };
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
