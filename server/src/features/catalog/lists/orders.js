import { id, isStorable, storedCount } from '@lukluk/domain/validation/fields';
import sql, { raw } from 'sql-template-tag';
import { z } from 'zod/v3';
import { dealIsLive } from '../listing.js';
import { opaque } from './fragments.js';

/**
 * @typedef {object} Order Ties go by product id.
 * @property {object} key the sort key of the row `i` of product_index
 * @property {string} keyType
 * @property {object} column where product_index holds the key
 * @property {object} dealColumn where deal_prices and card_index hold it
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
export function byName(language) {
  const column = raw(language === 'fr' ? 'sort_name_fr' : 'sort_name_en');
  return {
    key: sql`i.${column}`,
    keyType: 'text',
    column,
    dealColumn: column,
    positionSchema: namePosition,
  };
}

/** By what shoppers pay at `now`. `sort` is 'price' or '-price'. */
export const byPrice = (sort, now) => ({
  key: sql`coalesce(
    (
      select min(payable_vt) from deal_prices dp
      where dp.product_id = i.product_id and ${dealIsLive('dp', opaque(now, 'timestamptz'))}
    ),
    i.regular_payable_vt)`,
  keyType: 'integer',
  column: sql`regular_payable_vt`,
  dealColumn: sql`payable_vt`,
  variesByDeal: true,
  descending: sort === '-price',
  positionSchema: pricePosition,
  stretchesAfter: sort === '-price' ? stretchesDownFrom : undefined,
});
