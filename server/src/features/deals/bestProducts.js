// The products that show a deal at its best: on the Deals tab, in its picture, first on its flyer.
import keyBy from 'lodash/keyBy.js';
import sql from 'sql-template-tag';
import { listedProductsOf } from '../catalog/dealCover.js';
import { AS_WRITTEN } from '../catalog/lists/fragments.js';
import { findListedProducts } from '../catalog/products.js';

// A sale may cover 100,000 products, all at one percentage, so only this many are weighed.
const MOST_WEIGHED = 500;

/** Selects the `id` of a deal's first `count` products, and of a sale's picks and photos too. */
function weighedIds(count) {
  const among = (ids) => sql`(
    select id from (${listedProductsOf('d')}) listed
    where d.is_sale and id = any(array(${ids} and business_id = d.business_id limit ${count})))`;
  return sql`
    (${listedProductsOf('d')} limit ${count})
    union ${among(sql`select product_id from product_index where featured`)}
    union ${among(sql`select id from products where image_urls <> '{}'`)}`;
}

// It only puts them in order. What they cost is for `priceAt` to say.
const SHARE_PAID = sql`
  least(p.price_vt, link.set_price_vt, link.bundle_price_vt::float / link.bundle_qty)
    / nullif(p.price_vt, 0)`;

const HAS_PHOTO = sql`(p.image_urls <> '{}' or exists (
  select from group_summaries where group_id = p.group_id and summary ->> 'imageUrl' is not null))`;

/** Those in stock first, and one of each group before its other variants. Then photos and savings. */
const bestIdsOf = (most) => sql`
  select id from (
    select p.id, p.group_id, p.featured, p.price_vt, p.stock is not distinct from 0 as sold_out,
      ${HAS_PHOTO} as has_photo, ${SHARE_PAID} as share_paid
    from (${weighedIds(Math.max(most, MOST_WEIGHED))}) listed
    cross join lateral (select * from products where id = listed.id ${AS_WRITTEN}) p
    left join lateral (
      select * from deal_products where deal_id = d.id and product_id = p.id ${AS_WRITTEN}
    ) link on true
  ) weighed
  order by sold_out, share_paid < 1 is not true,
    row_number() over (partition by coalesce(group_id, -id) order by sold_out, share_paid, id) > 1,
    has_photo desc, share_paid, featured desc, price_vt desc nulls last, id
  limit ${most}`;

/** For each of `deals`, its `most` best listed products, priced as of `at`. */
export async function readBestProducts(db, deals, most, at) {
  const rows = await db.rows(sql`
    select array(${bestIdsOf(most)}) as ids
    from unnest(${deals.map(({ id }) => id)}::bigint[]) with ordinality asked (id, place)
    left join deals d using (id) order by place`);
  const products = keyBy(
    await findListedProducts(
      db,
      rows.flatMap(({ ids }) => ids),
      at,
    ),
    'id',
  );
  return rows.map(({ ids }) => ids.flatMap((id) => products[id] ?? []));
}

/** Live deals, each with up to `most` `bestProducts` if any are asked for. */
export async function withBestProducts(db, deals, most, now) {
  if (most === 0) return deals;
  const best = await readBestProducts(db, deals, most, now);
  return deals.map((deal, index) => ({ ...deal, bestProducts: best[index] }));
}
