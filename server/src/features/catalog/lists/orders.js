// An order of the rows `i` of product_index. Ties go by product id. Each order has:
//   key       a row's sort key, with `positionSchema` to check the `{ key, id }` of a cursor
//   isAfter   whether a key and an id come after a cursor's position
//   walk      a shop's or all rows after a position, in order and with `sort_key`, off an index.
//             It may give a row under a key that is not its own: the reader skips those.
import { id, isStorable } from '@lukluk/domain/validation/fields';
import sql, { raw } from 'sql-template-tag';
import { z } from 'zod';
import { dealIsLive } from '../listing.js';
import { AS_WRITTEN, every, opaque, READ_IN_PART } from './fragments.js';

const namePosition = z.object({ key: z.string().refine(isStorable), id });
const pricePosition = z.object({ key: z.int32(), id });

const FILTERED_COLUMNS = sql`business_id, category_id, regular_payable_vt, visible, in_stock, words`;

/** What all orders share. `scan` is the tail of a select that reads an index from a position. */
export function ordering({ keyType, descending = false }) {
  const direction = raw(descending ? 'desc' : 'asc');
  const isAfter = (key, position) =>
    position &&
    sql`(${key}, product_id) ${raw(descending ? '<' : '>')}
      (${opaque(position.key, keyType)}, ${opaque(position.id, 'bigint')})`;
  const scan = (table, key, { shopId, position, where }) => sql`
    from ${raw(table)}
    where ${every([inShop(shopId), isAfter(key, position), where])}
    order by ${key} ${direction}, product_id ${direction} ${READ_IN_PART}`;
  return { direction, isAfter, scan };
}

export const inShop = (shopId) => shopId && sql`business_id = ${opaque(shopId, 'bigint')}`;

export function byName(language) {
  const { scan, ...order } = ordering({ keyType: 'text' });
  const key = language === 'fr' ? sql`i.sort_name_fr` : sql`i.sort_name_en`;
  return {
    ...order,
    key,
    positionSchema: namePosition,
    isIndexedByCategory: true,
    walk: (range) => sql`select i.*, ${key} as sort_key ${scan('product_index i', key, range)}`,
  };
}

/** By what shoppers pay at `now`. `sort` is 'price' or '-price'. */
export function byPrice(sort, now) {
  const { scan, ...order } = ordering({ keyType: 'integer', descending: sort === '-price' });
  const isLive = dealIsLive('dp', opaque(now, 'timestamptz'));
  return {
    ...order,
    key: sql`coalesce(
      (select min(payable_vt) from deal_prices dp where dp.product_id = i.product_id and ${isLive}),
      i.regular_payable_vt)`,
    positionSchema: pricePosition,
    // Regular prices and deal prices have an index each, and are merged as they are read.
    walk: (range) => sql`
      select distinct on (sort_key, product_id) * from (
        (
          select product_id, regular_payable_vt as sort_key, ${FILTERED_COLUMNS}
          ${scan('product_index i', sql`regular_payable_vt`, range)}
        ) union all (
          select dp.product_id, dp.payable_vt, ${FILTERED_COLUMNS}
          from (
            select product_id, payable_vt
            ${scan('deal_prices dp', sql`payable_vt`, { ...range, where: isLive })}
          ) dp,
          lateral (select * from product_index where product_id = dp.product_id ${AS_WRITTEN}) i
          order by dp.payable_vt ${order.direction}, dp.product_id ${order.direction} ${READ_IN_PART}
        )
      ) prices
      order by sort_key ${order.direction}, product_id ${order.direction}`,
  };
}
