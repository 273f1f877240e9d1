import { id, isStorable, storedCount } from '@lukluk/domain/validation/fields';
import sql from 'sql-template-tag';
import { z } from 'zod/v3';

/**
 * @typedef {object} Order Ties go by the card's id.
 * @property {object} column where card_index holds the sort key
 * @property {string} keyType
 * @property {boolean} [variesByDeal] whether a deal gives a product another key
 * @property {boolean} [descending]
 * @property {object} positionSchema checks the `{ key, id }` of a cursor
 * @property {Function} [stretchesAfter] where an index is not read straight through from a
 *   position, gives those to read it from in turn
 */

/** The key of a price on request, as payable_vt gives it. */
export const ON_REQUEST = 2 ** 31 - 1;

const LAST_ID = String(2n ** 63n - 1n);

/** Prices on request lie at the top of an index, and come last all the same. */
function stretchesDownFrom(position) {
  const onRequest = { key: ON_REQUEST, id: LAST_ID, staysAtKey: true };
  if (position?.key === ON_REQUEST) return [{ ...onRequest, id: position.id }];
  return [position ?? { key: ON_REQUEST, id: '0' }, onRequest];
}

const namePosition = z.object({ key: z.string().refine(isStorable), id });
export const pricePosition = z.object({ key: storedCount, id });

/** @returns {Order} */
export const byName = (language) => ({
  column: language === 'fr' ? sql`sort_name_fr` : sql`sort_name_en`,
  keyType: 'text',
  positionSchema: namePosition,
});

/** By what shoppers pay. `sort` is 'price' or '-price'. */
export const byPrice = (sort) => ({
  column: sql`payable_vt`,
  keyType: 'integer',
  variesByDeal: true,
  descending: sort === '-price',
  positionSchema: pricePosition,
  stretchesAfter: sort === '-price' ? stretchesDownFrom : undefined,
});
