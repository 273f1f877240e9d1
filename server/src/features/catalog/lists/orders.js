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
 * @property {object} dealColumn where deal_prices holds it
 * @property {boolean} [variesByDeal] whether a deal gives a product another key
 * @property {boolean} [descending]
 * @property {object} positionSchema checks the `{ key, id }` of a cursor
 */

const namePosition = z.object({ key: z.string().refine(isStorable), id });
const pricePosition = z.object({ key: storedCount, id });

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
});
