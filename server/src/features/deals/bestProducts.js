// The products that show a deal at its best: on the Deals tab, in its picture, first on its flyer.
import { MAX_VARIANTS } from '@lukluk/domain/catalog/variants/inputs';
import { BEST_FEW } from '@lukluk/domain/deals/shapes';
import keyBy from 'lodash/keyBy.js';
import sql, { raw } from 'sql-template-tag';
import { listedProductsOf } from '../catalog/dealCover.js';
import { opaque } from '../catalog/lists/fragments.js';
import { findListedProducts } from '../catalog/products.js';

// More are weighed than are shown, so that the variants of one group do not take every place.
const USUAL_SPARES = 50;
const SPARES_FOR_LARGE_GROUPS = (BEST_FEW - 1) * MAX_VARIANTS;

// The first parts of what `merit_of` gives.
const IN_STOCK_AND_CHEAPER = sql`merit[:2]`;
const UP_TO_THE_SAVING = sql`merit[:4]`;

/** As a parameter, it would have the statement planned anew each time. */
const limitOf = (count) => raw(`limit ${Number(count)}`);

const HAS_PHOTO = sql`
  image_urls <> '{}' or (
    select summary ->> 'imageUrl' from group_summaries where group_id = p.group_id) is not null`;

const IN_STOCK = sql`select * from products where stock is distinct from 0`;
const PHOTOS_IN_STOCK = sql`${IN_STOCK} and image_urls <> '{}'`;
const PICKS_IN_STOCK = sql`
  with picks as materialized (${IN_STOCK} and id = any (array(
    select product_id from product_index where featured and business_id = d.business_id)))
  table picks`;

const selectMerits = (among) => sql`
  select id, coalesce(group_id, id) as card_id,
    merit_of(price_vt, offer_vt, stock, featured, ${HAS_PHOTO}) as merit
  from (${listedProductsOf('d', among)}) p`;

/**
 * Selects the merits of the first `count` products of a deal `d`. A sale's are in no order of merit,
 * so it adds the first of each kind that may be better.
 */
function weigh(count) {
  const ofSale = (products) =>
    sql`(${selectMerits(sql`(${products})`)} where d.is_sale ${limitOf(count)})`;
  return sql`
    (${selectMerits()} ${limitOf(count)})
    union ${ofSale(IN_STOCK)} union ${ofSale(PHOTOS_IN_STOCK)} union ${ofSale(PICKS_IN_STOCK)}`;
}

/** By merit, but among those in stock that cost less, one of each group precedes its other variants. */
const selectBest = (most, spares) => sql`
  select id, is_repeat, row_number() over (order by ${IN_STOCK_AND_CHEAPER}, is_repeat, merit, id) as place
  from (
    select *, row_number() over (partition by card_id order by ${UP_TO_THE_SAVING}, id) > 1 as is_repeat
    from (${weigh(most + spares)}) weighed
  ) marked
  order by place ${limitOf(most)}`;

/** By deal id, the `ids` of its best products, and whether that list `repeatsGroup`. */
async function readBestIds(db, dealIds, most, spares) {
  if (dealIds.length === 0) return {};
  const rows = await db.rows(
    sql`
      select d.id as deal_id, array_agg(best.id order by place) as ids, bool_or(is_repeat) as repeats_group
      from deals d, lateral (${selectBest(most, spares)}) best
      where d.id = any (${opaque(dealIds, 'bigint[]')}::bigint[]) group by d.id`,
    { prepared: true },
  );
  return keyBy(rows, 'dealId');
}

/** For each of `deals`, its `most` best listed products, priced as of `at`. */
export async function readBestProducts(db, deals, most, at) {
  const dealIds = deals.map(({ id }) => id);
  const best = await readBestIds(db, dealIds, most, USUAL_SPARES);
  const crowdedIds = dealIds.filter((id) => best[id]?.repeatsGroup);
  Object.assign(best, await readBestIds(db, crowdedIds, most, SPARES_FOR_LARGE_GROUPS));

  const idLists = dealIds.map((id) => best[id]?.ids ?? []);
  const products = keyBy(await findListedProducts(db, idLists.flat(), at), 'id');
  return idLists.map((ids) => ids.flatMap((id) => products[id] ?? []));
}

/** Live deals, each with up to `most` `bestProducts` if any are asked for. */
export async function withBestProducts(db, deals, most, now) {
  if (most === 0) return deals;
  const best = await readBestProducts(db, deals, most, now);
  return deals.map((deal, index) => ({ ...deal, bestProducts: best[index] }));
}
