// The products that show a deal at its best: on the Deals tab, in its picture, first on its flyer.
import keyBy from 'lodash/keyBy.js';
import sql, { raw } from 'sql-template-tag';
import { listedProductsOf } from '../catalog/dealCover.js';
import { AS_WRITTEN, opaque } from '../catalog/lists/fragments.js';
import { findListedProducts } from '../catalog/products.js';

// More are weighed than are shown, so that the variants of one group do not take every place.
const WEIGHED_FOR_EACH = 30;
const MOST_SPARES = 500;

/** As a parameter, it would have the statement planned anew each time. */
const limitOf = (count) => raw(`limit ${Number(count)}`);

const HAS_PHOTO = sql`
  image_urls <> '{}' or (
    select summary ->> 'imageUrl' from group_summaries where group_id = p.group_id) is not null`;

const selectMerits = (among) => sql`
  select id, group_id, merit_of(price_vt, offer_vt, stock, featured, ${HAS_PHOTO}) as merit
  from (${listedProductsOf('d', among)}) p`;

/** Selects the merits of a deal's first `count` products, and of a sale's picks and photos too. */
function weigh(count) {
  const among = (ids) => sql`(
    ${selectMerits(sql`(
      select * from products
      where id = any(array(${ids} and business_id = d.business_id ${limitOf(count)})) ${AS_WRITTEN})`)}
    where d.is_sale)`;
  return sql`
    (${selectMerits()} ${limitOf(count)})
    union ${among(sql`select product_id from product_index where featured`)}
    union ${among(sql`select id from products where image_urls <> '{}'`)}`;
}

/** By merit, but among those in stock that cost less, one of each group precedes its other variants. */
const bestIdsOf = (most) => sql`
  select id from (${weigh(Math.min(WEIGHED_FOR_EACH * most, most + MOST_SPARES))}) weighed
  order by merit[:2],
    row_number() over (partition by coalesce(group_id, id) order by merit[:4], id) > 1, merit, id
  ${limitOf(most)}`;

/** For each of `deals`, its `most` best listed products, priced as of `at`. */
export async function readBestProducts(db, deals, most, at) {
  const dealIds = deals.map(({ id }) => id);
  const rows = await db.rows(
    sql`
    select array(${bestIdsOf(most)}) as ids
    from unnest(${opaque(dealIds, 'bigint[]')}) with ordinality asked (id, place)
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
