// The products that show a deal at its best: on the Deals tab, in its picture, first on its flyer.
import keyBy from 'lodash/keyBy.js';
import sql from 'sql-template-tag';
import { listedProductsOf } from '../catalog/dealCover.js';
import { findListedProducts } from '../catalog/products.js';

// A sale may cover 100,000 products, all at one percentage, so only this many are weighed.
const MOST_WEIGHED = 500;

// `share_paid` only puts them in order. What they cost is for `priceAt` to say.
const SELECT_MERITS = sql`
  select id, group_id, featured, price_vt, stock is not distinct from 0 as sold_out,
    least(price_vt, offer_vt) / nullif(price_vt, 0) as share_paid,
    image_urls <> '{}' or exists (
      select from group_summaries where group_id = p.group_id and summary ->> 'imageUrl' is not null
    ) as has_photo
  from (${listedProductsOf('d')}) p`;

/** Selects the merits of a deal's first `count` products, and of a sale's picks and photos too. */
function weigh(count) {
  const among = (ids) => sql`(
    ${SELECT_MERITS}
    where d.is_sale and id = any(array(${ids} and business_id = d.business_id limit ${count})))`;
  return sql`
    (${SELECT_MERITS} limit ${count})
    union ${among(sql`select product_id from product_index where featured`)}
    union ${among(sql`select id from products where image_urls <> '{}'`)}`;
}

/** Those in stock first, and one of each group before its other variants. Then photos and savings. */
const bestIdsOf = (most) => sql`
  select id from (${weigh(Math.max(most, MOST_WEIGHED))}) weighed
  order by sold_out, share_paid < 1 is not true,
    row_number() over (partition by coalesce(group_id, -id) order by sold_out, share_paid, id) > 1,
    has_photo desc, share_paid, featured desc, price_vt desc nulls last, id
  limit ${most}`;

/** For each of `deals`, its `most` best listed products, priced as of `at`. */
export async function readBestProducts(db, deals, most, at) {
  const rows = await db.rows(
    sql`
    select array(${bestIdsOf(most)}) as ids
    from unnest(${deals.map(({ id }) => id)}::bigint[]) with ordinality asked (id, place)
    left join deals d using (id) order by place`,
    { prepared: true },
  );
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
